import type {MoneyPartner, MoneyRequest, PartnerOutcome} from './money.partner';
import type {BankAccount} from './transfer.partner';

export interface PayoutRequest extends MoneyRequest {
  /** The agent's own account. `holderName` is as the bank reported it. */
  account: BankAccount & {holderName: string};
}

/** Pays agents from the company's funds at the partner. */
export interface PayoutPartner extends MoneyPartner {
  /** If true, a sweep leaves the paise in the wallet, and a request with paise waits for an admin. */
  requiresWholeRupees?: boolean;
  /** A success, here or from `queryStatus`, has the bank's UTR in `payload.bank_reference`. */
  submit(request: PayoutRequest): Promise<PartnerOutcome>;
}
