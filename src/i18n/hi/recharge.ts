import type {recharge as english} from '../en/recharge';

export const recharge: typeof english = {};
