import type {LedgerEntry} from '@contract';

import {defineCollection} from './collection';

/** `adjustments/{id}`: an admin's change to a wallet. Its reason is in the audit log. */
export interface WalletAdjustment {
  /** The `ref_id` of its ledger entry. */
  id: string;
  user_id: string;
  type: LedgerEntry['type'];
  amount_paise: number;
  /** Set only in a migrated correction, whose ledger entry belongs to this transaction. */
  transaction_id: string | null;
  at: number;
}

export const adjustmentsCollection =
  defineCollection<WalletAdjustment>('adjustments');

/** `slabLocks/{service}`: every edit of a service's slabs writes it, which serialises the edits. */
export const slabLocksCollection = defineCollection<{updated_at: number}>(
  'slabLocks',
);

/** `referralCodes/{code}`: makes a code unique. It is never deleted, so no code is reissued. */
export const referralCodesCollection = defineCollection<{user_id: string}>(
  'referralCodes',
);
