import type {CallTable} from '../call-definition';

export const MICRO_ATM_REFUSALS = [] as const;

export const microAtmCalls = {} satisfies CallTable;
