import type {SweepRun} from '../features/sweep';
import type {Service} from '../services';
import type {JournalCause} from './journal';
import type {Party} from './party';
import {EMPTY_WALLET_TAX, type WalletTax} from './tax';

export interface PayoutRefundNotice {
  payout_id: string;
  expires_at: number;
}

/** `wallets/{uid}`. */
export interface Wallet {
  user_id: string;
  /** The stored format of this user's records. */
  format_version: number;
  balance_paise: number;
  /** The part of the balance that open reviews may take back. It cannot be spent. */
  held_paise: number;
  /** What the agent owes. It is negative if the company owes a closed account. */
  debt_paise: number;
  /** The latest transactions that added to the debt; empty without one. */
  debt_transaction_ids: string[];
  /** The sum of the dues that other agents owe this one. Absent before the first loan. */
  lent_paise?: number;
  /** Absent before the first commission. */
  tax?: WalletTax;
  /** `seq` of the newest ledger entry; 0 for an empty ledger. */
  last_seq: number;
  /** Unsettled top-ups and payouts, and transactions that are open or in review. */
  open_item_count: number;
  /** Set by an admin. It stops new transactions, payouts and payments to other wallets; open items still settle. */
  is_on_hold: boolean;
  /** The latest run of the evening sweep, which the Dashboard reports. It holds no amount, because the distributor can read it. */
  last_sweep: SweepRun | null;
  /** The latest payouts that were returned or rejected, which the Dashboard reports. Absent before the first. */
  payout_refund_notices?: PayoutRefundNotice[];
  /** Set by account deletion. A wallet with a closure opens no new item. */
  closure: 'closing' | 'closed' | null;
  /** Recent `client_ref`s that the app was told never arrived; a late arrival is refused. */
  cancelled_refs: string[];
  updated_at: number;
}

export function getWalletTax(wallet: Wallet): WalletTax {
  return wallet.tax ?? EMPTY_WALLET_TAX;
}

/** What the agent can spend or move to their bank. */
export function getSpendablePaise(wallet: Wallet): number {
  return Math.max(0, wallet.balance_paise - wallet.held_paise);
}

/** What `wallet` must receive before it can spend `amountPaise`. */
export function getShortfallPaise(wallet: Wallet, amountPaise: number): number {
  return Math.max(
    0,
    amountPaise + wallet.held_paise + wallet.debt_paise - wallet.balance_paise,
  );
}

/**
 * `debt` lends what a debit lacks, and `recovery` repays that from a later credit.
 * `deferral` credits the part of a reversed commission that the wallet had not kept, and debits it from later commission.
 */
export type LedgerReason =
  | 'txn'
  | 'commission'
  | 'earnings'
  | 'tax'
  | 'deferral'
  | 'topup'
  | 'reversal'
  | 'coupon'
  | 'payout'
  | 'downline'
  | 'repayment'
  | 'adjustment'
  | 'debt'
  | 'recovery';

/** `ledger/{id}`: one leg of a journal entry, as its wallet's statement shows it. Append-only. */
export interface LedgerEntry {
  id: string;
  user_id: string;
  /** Gapless position in this wallet's ledger, from 1. */
  seq: number;
  type: 'debit' | 'credit';
  amount_paise: number;
  reason: LedgerReason;
  /** The kind of document that `ref_id` identifies. */
  ref_type: JournalCause;
  ref_id: string;
  /** Set when `ref_type` is `transaction`. */
  service: Service | null;
  /** Both are set when the money came from or went to another agent's wallet. */
  party_id?: string;
  party?: Party | null;
  balance_after_paise: number;
  at: number;
}
