import type {
  BillAmountRule,
  BillCategory,
  Biller,
  BillerSummary,
} from '@contract';

import type {
  MoneyPartner,
  MoneyRequest,
  PartnerAgent,
  PartnerOutcome,
} from './money.partner';

/** What the bill system requires with both a fetch and a payment. */
export interface BillRequest {
  agent: PartnerAgent;
  ipAddress: string;
  billerId: string;
  /** By the biller's field names. Blank optional fields are omitted. */
  parameters: {name: string; value: string}[];
  customerMobile: string;
}

export interface PartnerBill {
  /** Opaque. It is stored, and handed back unchanged with the payment. */
  fetchReference: string;
  customerName: string | null;
  billNumber: string | null;
  /** An integer. Zero or less counts as nothing due. */
  duePaise: number;
  /** `YYYY-MM-DD`. */
  dueDate: string | null;
  /** Overrides the biller's rule, for partners that state it with each bill. */
  amountRule?: BillAmountRule;
}

export type BillFetchOutcome =
  | {status: 'due'; bill: PartnerBill}
  | {status: 'nothing_due'}
  | {status: 'unknown_account'};

export interface BillPaymentRequest extends BillRequest, MoneyRequest {
  /** `null` for a payment without a fetch. */
  fetchReference: string | null;
  customerName: string | null;
}

/** The national bill payment system. Every payment is cash at an agent's counter. */
export interface BillsPartner extends MoneyPartner {
  /**
   * Every biller of `category` that takes cash, with ids that satisfy
   * `documentIdSchema`. The server caches the list for an hour and searches it.
   */
  listBillers(category: BillCategory): Promise<BillerSummary[]>;
  /** `null` if it is unknown or delisted. Called for each fetch and payment. */
  getBiller(billerId: string): Promise<Biller | null>;
  /** Where the partner's fetch is asynchronous, the adapter polls for its result. */
  fetchBill(request: BillRequest): Promise<BillFetchOutcome>;
  /** A success carries `bill_reference` and `approval_number` in its payload. */
  submit(request: BillPaymentRequest): Promise<PartnerOutcome>;
}
