import type {MoneyPartner} from './money.partner';

export type TransferPartner = MoneyPartner;
