import type {Firestore} from 'firebase-admin/firestore';

import type {Wallet} from '@contract';
import {Refusal} from '@server/core/refusal';
import type {Commit} from '@server/db/commit';
import {walletsCollection} from '@server/db/money.collections';

/** The stored format that this code reads and writes. `npm run migrate` converts older ones. */
export const FORMAT_VERSION = 2;

/** The wallet's location, for `commit.preload`. */
export function getWalletPath(db: Firestore, userId: string): {path: string} {
  return walletsCollection(db).doc(userId);
}

export function createWallet(commit: Commit, userId: string): void {
  commit.set(walletsCollection(commit.db).doc(userId), {
    user_id: userId,
    format_version: FORMAT_VERSION,
    balance_paise: 0,
    held_paise: 0,
    debt_paise: 0,
    debt_transaction_ids: [],
    last_seq: 0,
    open_item_count: 0,
    is_on_hold: false,
    last_sweep: null,
    closure: null,
    cancelled_refs: [],
    updated_at: commit.now,
  });
}

export function assertMigrated(wallet: Wallet): void {
  if (wallet.format_version !== FORMAT_VERSION)
    throw new Refusal('migration_required');
}

/** Every money call reads a wallet through this, so none runs on an older stored format. */
export async function readWallet(
  commit: Commit,
  userId: string,
): Promise<Wallet> {
  const wallet = await commit.getExisting(
    walletsCollection(commit.db).doc(userId),
  );
  assertMigrated(wallet);
  return wallet;
}

export function assertNotOnHold(wallet: Wallet): void {
  if (wallet.is_on_hold) throw new Refusal('account_on_hold');
}

export async function assertNoDebt(
  commit: Commit,
  userId: string,
): Promise<void> {
  const {debt_paise} = await readWallet(commit, userId);
  if (debt_paise > 0) throw new Refusal('debt_outstanding', {debt_paise});
}

/**
 * Changes fields other than the balance and the debt, which only `postJournal` changes.
 * `updated_at` never decreases, even if server clocks differ.
 */
export function updateWallet(
  commit: Commit,
  wallet: Wallet,
  changes: Partial<
    Pick<
      Wallet,
      | 'open_item_count'
      | 'held_paise'
      | 'lent_paise'
      | 'tax'
      | 'is_on_hold'
      | 'last_sweep'
      | 'payout_refund_notices'
      | 'closure'
      | 'cancelled_refs'
    >
  >,
): void {
  commit.update(walletsCollection(commit.db).doc(wallet.user_id), {
    ...changes,
    updated_at: Math.max(commit.now, wallet.updated_at),
  });
}

/** What one record adds to its wallet's `open_item_count` and `held_paise`. */
export interface WalletItemShare {
  isOpen: boolean;
  heldPaise: number;
}

export function updateWalletCounters(
  commit: Commit,
  wallet: Wallet,
  previous: WalletItemShare,
  next: WalletItemShare,
): void {
  const itemCountChange = Number(next.isOpen) - Number(previous.isOpen);
  const heldChangePaise = next.heldPaise - previous.heldPaise;
  if (itemCountChange === 0 && heldChangePaise === 0) return;
  updateWallet(commit, wallet, {
    open_item_count: wallet.open_item_count + itemCountChange,
    held_paise: wallet.held_paise + heldChangePaise,
  });
}

/** Counts a new unsettled item. It refuses on a closing wallet, so deletion cannot race a credit. */
export async function openWalletItem(
  commit: Commit,
  userId: string,
): Promise<void> {
  const wallet = await readWallet(commit, userId);
  if (wallet.closure !== null) throw new Refusal('account_closing');
  updateWallet(commit, wallet, {open_item_count: wallet.open_item_count + 1});
}

export async function closeWalletItem(
  commit: Commit,
  userId: string,
): Promise<void> {
  const wallet = await readWallet(commit, userId);
  updateWallet(commit, wallet, {open_item_count: wallet.open_item_count - 1});
}
