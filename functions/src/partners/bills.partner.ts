import type {MoneyPartner} from './money.partner';

export type BillsPartner = MoneyPartner;
