import type {CallTable} from '../call-definition';

export const SUPPORT_REFUSALS = [] as const;

export const supportCalls = {} satisfies CallTable;
