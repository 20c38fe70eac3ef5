import type {CallTable} from '../call-definition';

export const RECHARGE_REFUSALS = [] as const;

export const rechargeCalls = {} satisfies CallTable;
