import type {MoneyPartner} from './money.partner';

export type PanPartner = MoneyPartner;
