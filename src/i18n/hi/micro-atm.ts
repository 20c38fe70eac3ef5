import type {microAtm as english} from '../en/micro-atm';

export const microAtm: typeof english = {};
