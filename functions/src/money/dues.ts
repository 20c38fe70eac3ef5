import {
  type DuesEntry,
  getDuesChangePaise,
  getDuesId,
  toParty,
} from '@contract';
import {Refusal} from '@server/core/refusal';
import {countDocuments} from '@server/db/collection';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {
  duesCollection,
  duesEntriesCollection,
} from '@server/db/dues.collections';

import {getWalletPath, readWallet, updateWallet} from './journal/wallet';

export type DuesChange = Omit<DuesEntry, 'seq' | 'due_after_paise' | 'at'>;

/** Appends `change` to its pair's dues, and updates the lender's total. It moves no money. */
export async function addDuesEntry(
  commit: Commit,
  change: DuesChange,
): Promise<DuesEntry> {
  const {db, now} = commit;
  const {lender_id, user_id} = change;
  const duesRef = duesCollection(db).doc(getDuesId(change));
  const lenderRef = usersCollection(db).doc(lender_id);
  const borrowerRef = usersCollection(db).doc(user_id);
  await commit.preload(
    duesRef,
    lenderRef,
    borrowerRef,
    getWalletPath(db, lender_id),
  );

  const dues = await commit.get(duesRef);
  if (!dues && change.kind !== 'lent') throw new Refusal('not_found');
  const {due_paise = 0, last_seq = 0} = dues ?? {};
  const changePaise = getDuesChangePaise(change);
  if (due_paise + changePaise < 0)
    throw new Refusal('exceeds_dues', {due_paise});

  const lenderWallet = await readWallet(commit, lender_id);
  if (changePaise > 0 && lenderWallet.closure !== null)
    throw new Refusal('account_closing');
  updateWallet(commit, lenderWallet, {
    lent_paise: (lenderWallet.lent_paise ?? 0) + changePaise,
  });

  const entry: DuesEntry = {
    ...change,
    seq: last_seq + 1,
    due_after_paise: due_paise + changePaise,
    at: now,
  };
  commit.set(duesEntriesCollection(db).doc(entry.id), entry);
  commit.set(duesRef, {
    id: duesRef.id,
    lender_id,
    user_id,
    lender: toParty(await commit.getExisting(lenderRef)),
    borrower: toParty(await commit.getExisting(borrowerRef)),
    due_paise: entry.due_after_paise,
    last_seq: entry.seq,
    updated_at: now,
  });
  return entry;
}

/** Whether the user owes dues or is owed any. Each increase writes both wallets, so the wallet's precondition detects a concurrent one. */
export async function hasOpenDues(
  commit: Commit,
  userId: string,
): Promise<boolean> {
  const {lent_paise = 0} = await readWallet(commit, userId);
  const owedQuery = duesCollection(commit.db)
    .where('user_id', '==', userId)
    .where('due_paise', '>', 0)
    .orderBy('due_paise', 'desc');
  return lent_paise > 0 || (await countDocuments(owedQuery)) > 0;
}
