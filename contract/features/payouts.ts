import type {CallTable} from '../call-definition';

export const PAYOUTS_REFUSALS = [] as const;

export const payoutsCalls = {} satisfies CallTable;
