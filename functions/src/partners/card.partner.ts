import type {MoneyPartner} from './money.partner';

export type CardPartner = MoneyPartner;
