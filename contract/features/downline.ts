import type {CallTable} from '../call-definition';

export const DOWNLINE_REFUSALS = [] as const;

export const downlineCalls = {} satisfies CallTable;
