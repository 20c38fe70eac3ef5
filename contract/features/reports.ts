import type {CallTable} from '../call-definition';

export const REPORTS_REFUSALS = [] as const;

export const reportsCalls = {} satisfies CallTable;
