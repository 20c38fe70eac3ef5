import type {PayloadField, Transaction} from '../records/transaction';
import {DAY_MS} from '../time';

/** `debit`: the agent collects cash and the wallet pays. `credit`: the agent pays out cash and the wallet receives. */
export type WalletEffect = 'debit' | 'credit' | 'none';

export interface AmountLimits {
  minPaise: number;
  maxPaise: number;
  /** An amount is a multiple of this. */
  stepPaise: number;
}

/** What the money engine, checkout and receipts need to know about one service. */
export interface ServiceDescriptor {
  walletEffect: WalletEffect;
  requiresPin: boolean;
  /** `null` if the agent enters no amount. */
  limits: AmountLimits | null;
  /** The `payload` fields that its receipt shows, in order. */
  receiptFields: readonly PayloadField[];
  /** Whether the customer's OTP can release a refund. Otherwise `refund_pending` counts as `pending`. */
  hasOtpRefunds?: boolean;
  /** How long after a final status the partner is asked again, in ascending order. */
  listRecheckDelaysMs(transaction: Pick<Transaction, 'payload'>): number[];
  /** Whether an admin may mark an open transaction as successful. The default is yes. */
  canSucceed?(transaction: Transaction): boolean;
}

/** The references that any partner may return. */
export const PARTNER_RECEIPT_FIELDS = [
  'terminal_id',
  'bank_reference',
  'operator_reference',
  'bill_reference',
  'approval_number',
] as const;

export function listNextDayRecheck(): number[] {
  return [DAY_MS];
}
