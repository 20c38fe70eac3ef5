import type {Service} from '../money/services';

/** `wallets/{uid}`. */
export interface Wallet {
  user_id: string;
  balance_paise: number;
  /** `seq` of the newest ledger entry; 0 for an empty ledger. */
  last_seq: number;
  /** Unsettled transactions, top-ups and payouts. */
  open_item_count: number;
  /** Set by account deletion. A wallet with a closure opens no new item. */
  closure: 'closing' | 'closed' | null;
  /** Recent `client_ref`s that the app was told never arrived; a late arrival is refused. */
  cancelled_refs: string[];
  updated_at: number;
}

export type LedgerReason =
  | 'txn'
  | 'commission'
  | 'topup'
  | 'reversal'
  | 'coupon'
  | 'payout'
  | 'downline'
  | 'adjustment';

/** `ledger/{id}`: append-only. */
export interface LedgerEntry {
  id: string;
  user_id: string;
  /** Gapless position in this wallet's ledger, from 1. */
  seq: number;
  type: 'debit' | 'credit';
  amount_paise: number;
  reason: LedgerReason;
  /** The kind of document that `ref_id` identifies. */
  ref_type: 'transaction' | 'topup' | 'coupon' | 'payout' | 'adjustment';
  ref_id: string;
  /** Set when `ref_type` is `transaction`. */
  service: Service | null;
  balance_after_paise: number;
  at: number;
}
