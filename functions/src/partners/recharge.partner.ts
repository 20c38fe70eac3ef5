import type {MoneyPartner} from './money.partner';

export type RechargePartner = MoneyPartner;
