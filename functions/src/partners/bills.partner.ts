import type {
  BillAmountRule,
  BillCategory,
  BillComplaintStatus,
  BillComplaintType,
  Biller,
  BillerSummary,
  BillSystemMarks,
} from '@contract';

import type {
  MoneyPartner,
  MoneyRequest,
  PartnerAgent,
  PartnerOutcome,
  StatusQuery,
} from './money.partner';

/** What the bill system requires with both a fetch and a payment. */
export interface BillRequest {
  agent: PartnerAgent;
  ipAddress: string;
  billerId: string;
  category: BillCategory;
  /** By each field's `parameter_name`, or else its `name`. Blank optional fields are omitted. */
  parameters: {name: string; value: string}[];
  customerMobile: string;
  /** Set if the biller has `requires_payer_name`. */
  payerName: string | null;
}

export interface PartnerBill {
  /** An opaque id without personal data. The payment and its status queries carry it unchanged. */
  fetchReference: string;
  /** Whether a failed payment uses up `fetchReference`, so that a retry needs a new fetch. */
  isSingleUse?: boolean;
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
  /** The convenience fee that the customer paid on top of `amountPaise`. */
  feePaise: number;
}

export interface BillStatusQuery extends StatusQuery {
  /** `null` for a payment without a fetch. */
  fetchReference: string | null;
}

export interface DisputedPayment extends Pick<
  BillStatusQuery,
  'reference' | 'providerRef' | 'fetchReference' | 'agentId'
> {
  /** The bill system's reference; `null` unless the payment returned one. */
  billReference: string | null;
}

export interface BillComplaints {
  /** If the partner already has an open complaint about the payment, it must return that one. */
  raiseComplaint(
    request: DisputedPayment & {type: BillComplaintType; description: string},
  ): Promise<{complaintId: string}>;
  queryComplaint(query: DisputedPayment & {complaintId: string}): Promise<{
    status: BillComplaintStatus;
    assignedTo: string | null;
    remarks: string | null;
  }>;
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
  queryStatus(query: BillStatusQuery): Promise<PartnerOutcome>;
  /** Whether the partner sends the customer's confirmation SMS. Otherwise `SmsPartner` does. */
  sendsConfirmationSms?: boolean;
  /** The operator's copies of the bill system's marks. It should not use the network. */
  getMarks?(): Promise<BillSystemMarks | null>;
  /** Without it, a receipt offers only a support ticket. */
  complaints?: BillComplaints;
}
