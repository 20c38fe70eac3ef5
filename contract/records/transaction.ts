import type {Biometric} from '../fingerprint/capture';
import type {Service} from '../services';

export const TRANSACTION_STATUSES = [
  'initiated',
  'pending',
  'success',
  'failed',
  'reversed',
] as const;
export type TransactionStatus = (typeof TRANSACTION_STATUSES)[number];

/** Why a transaction failed. Partner adapters map their own codes to these. */
export const FAILURE_REASONS = [
  'fingerprint_mismatch',
  'biometrics_locked',
  'aadhaar_not_linked',
  'customer_low_balance',
  'bank_limit',
  'bank_down',
  'account_invalid',
  'otp_rejected',
  'number_invalid',
  'amount_rejected',
  'provider_down',
  'card_pin_wrong',
  'card_declined',
  'card_interrupted',
  'documents_rejected',
  'not_received',
  'declined',
] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

/** The allow-list of `payload` keys. */
export const PAYLOAD_FIELDS = [
  'remitter_name',
  'beneficiary_name',
  'customer_name',
  'applicant_name',
  'bank_name',
  'ifsc',
  'transfer_mode',
  'card_network',
  'operator_name',
  'circle_name',
  'biller_name',
  'bill_number',
  'pan_form',
  'ack_no',
  'terminal_id',
  'bank_reference',
  'operator_reference',
  'bill_reference',
  'approval_number',
] as const;
export type PayloadField = (typeof PAYLOAD_FIELDS)[number];
export type TransactionPayload = Partial<Record<PayloadField, string>>;

/** Why a transaction is in the admin's review queue. */
export type ReviewReason =
  | 'no_answer'
  | 'refund_unclaimed'
  | 'partner_missing'
  | 'unknown_reference'
  | 'reversed_after_success'
  | 'success_after_failure';

/** The cash that has crossed the counter for one transaction. */
export interface CashRecord {
  /** Net, into the drawer: cash that was given is negative. `null` while it is unknown. */
  cash_paise: number | null;
  /** When `cash_paise` was last set. */
  cash_at: number | null;
  /** When the agent last answered for the cash; `null` if it is only the phone's report. */
  acknowledged_at: number | null;
}

/** `transactions/{uid}_{client_ref}`. */
export interface Transaction extends CashRecord {
  id: string;
  user_id: string;
  service: Service;
  amount_paise: number;
  charge_paise: number;
  /** Fixed at reserve time; credited only while `status` is `success`. */
  commission_paise: number;
  /** The tax withheld from its commission; absent if none. A reversal does not return it. */
  tax_paise?: number;
  /**
   * The part of the commission that the wallet did not keep; absent if none. In a review
   * of another status than `success`, the part that a success would not keep, as of `updated_at`.
   */
  withheld_paise?: number;
  /** The true outcome, as far as it is known. */
  status: TransactionStatus;
  /** How often a final status has been set, contradicted or confirmed. */
  transition_count: number;
  /** Last four characters of the Aadhaar, account, card or subscriber number. */
  customer_ref: string;
  /** The only partner that is asked about it. `null` in a migrated record until its first query. */
  partner_id: string | null;
  provider_ref: string | null;
  client_ref: string;
  /** The server-generated reference sent to the partner and shown on receipts. */
  reference: string;
  /** Keyed digest of the business fields; detects a reused `client_ref`. */
  request_digest: string;
  payload: TransactionPayload;
  /** `code` is the partner's raw code. */
  failure: {reason: FailureReason; code: string | null} | null;
  /** The remitter allowance that a transfer consumed. */
  allowance: {remitter_id: string; month: string} | null;
  /** Micro ATM only: the second step, recorded before it is sent to the partner. */
  card_decision: 'confirm' | 'reverse' | null;
  /** A transfer has failed, and stays `pending` because the partner holds its refund for the remitter's OTP. */
  awaits_refund_otp?: boolean;
  /** AEPS only: the customer's bank, and what was scanned. */
  bank_id?: string;
  biometric?: Biometric;
  /** AEPS only: whether `customer_ref` is the end of a Virtual ID. */
  is_virtual_id?: boolean;
  /** A fetched bill only: the partner's reference of that fetch. */
  fetch_reference?: string;
  /** The partner is never called after this time. */
  send_by: number;
  /** When the schedule next asks the partner; `null` when it never will. */
  next_check_at: number | null;
  in_review: boolean;
  /** The latest review reason. It stays set after an admin resolves the review. */
  review_reason: ReviewReason | null;
  /** The partner's contradiction that an admin overruled for the current status. A recheck does not reopen it. */
  overruled_reason?: ReviewReason | null;
  /** It is pending, or its cash is unknown or due. Stored for the query of unfinished transactions. */
  needs_follow_up: boolean;
  /** The record before the agent's last answer, which Undo restores. */
  previous_cash: CashRecord | null;
  created_at: number;
  settled_at: number | null;
  updated_at: number;
}

export function getTransactionId(userId: string, clientRef: string): string {
  return `${userId}_${clientRef}`;
}

/** Whether the partner's final answer is still outstanding. */
export function isOpenStatus(status: TransactionStatus): boolean {
  return status === 'initiated' || status === 'pending';
}

/** Whether the transaction has no result yet, or its result is in review. */
export function isUnsettled({status, in_review}: Transaction): boolean {
  return isOpenStatus(status) || in_review;
}

export function isFailedStatus(
  status: string,
): status is 'failed' | 'reversed' {
  return status === 'failed' || status === 'reversed';
}

/** A status as users and totals see it: `initiated` counts as `pending`. */
export type DisplayStatus = Exclude<TransactionStatus, 'initiated'>;

export function getDisplayStatus(status: TransactionStatus): DisplayStatus {
  return status === 'initiated' ? 'pending' : status;
}

/** The status that a customer can rely on: a result in review counts as `pending`. */
export function getConfirmedStatus({
  status,
  in_review,
}: Transaction): DisplayStatus {
  return in_review ? 'pending' : getDisplayStatus(status);
}

/** A customer's account data from AEPS. It is returned once and never stored. */
export interface CustomerAccountData {
  balance_paise: number | null;
  statement_rows: {
    /** As the bank sends it, without a year. */
    date: string;
    type: 'debit' | 'credit';
    amount_paise: number;
    narration: string;
  }[];
  /** Used by banks that send unparsed text in place of rows. */
  statement_lines: string[];
}

/** What every money callable returns. */
export interface TransactionResult {
  transaction: Transaction;
  account?: CustomerAccountData | null;
}
