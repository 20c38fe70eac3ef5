import type {LedgerEntry, Service} from '@contract';
import {Refusal} from '@server/core/refusal';
import type {Commit} from '@server/db/commit';
import {
  ledgerCollection,
  walletsCollection,
} from '@server/db/money.collections';

import {readWallet} from './wallet';

export type Posting = Pick<
  LedgerEntry,
  'user_id' | 'type' | 'amount_paise' | 'reason' | 'ref_type' | 'ref_id'
> & {
  service?: Service;
};

/** The id is derived from the posting, so the same posting cannot be written twice. */
export function getLedgerEntryId({
  user_id,
  ref_id,
  reason,
  type,
}: Posting): string {
  return [user_id, ref_id, reason, type].join('_');
}

/**
 * Appends one entry and moves the balance with it; a zero amount posts nothing.
 * Refuses with `low_balance` rather than overdraw. Await each call before the next.
 */
export async function postLedgerEntry(
  commit: Commit,
  posting: Posting,
): Promise<void> {
  const {user_id, type, amount_paise} = posting;
  if (!Number.isSafeInteger(amount_paise) || amount_paise < 0) {
    throw new RangeError(
      `amount_paise must be a non-negative integer, got ${amount_paise}`,
    );
  }
  if (amount_paise === 0) return;

  const wallet = await readWallet(commit, user_id);
  if (wallet.closure === 'closed') throw new Refusal('account_closing');
  const balancePaise =
    wallet.balance_paise + (type === 'credit' ? amount_paise : -amount_paise);
  if (balancePaise < 0)
    throw new Refusal('low_balance', {shortfall_paise: -balancePaise});

  const id = getLedgerEntryId(posting);
  const seq = wallet.last_seq + 1;
  const at = Math.max(commit.now, wallet.updated_at);
  commit.set(ledgerCollection(commit.db).doc(id), {
    ...posting,
    id,
    seq,
    service: posting.service ?? null,
    balance_after_paise: balancePaise,
    at,
  });
  commit.update(walletsCollection(commit.db).doc(user_id), {
    balance_paise: balancePaise,
    last_seq: seq,
    updated_at: at,
  });
}
