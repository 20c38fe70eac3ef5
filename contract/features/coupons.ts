import type {CallTable} from '../call-definition';

export const COUPONS_REFUSALS = [] as const;

export const couponsCalls = {} satisfies CallTable;
