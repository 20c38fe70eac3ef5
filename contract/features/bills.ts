import type {CallTable} from '../call-definition';

export const BILLS_REFUSALS = [] as const;

export const billsCalls = {} satisfies CallTable;
