import {
  getShortfallPaise,
  istDay,
  type JournalCause,
  type JournalEntry,
  type JournalSale,
  type Service,
  type Wallet,
} from '@contract';
import {Refusal} from '@server/core/refusal';
import type {Commit} from '@server/db/commit';
import {journalCollection} from '@server/db/money.collections';

import {readCounterparty} from './counterparty';
import {findDebtLeg} from './debt';
import {getWalletOwnerId, type PlannedLeg, sumAccountChange} from './legs';
import {assertNotOnHold, getWalletPath, readWallet} from './wallet';
import {applyToWallet} from './wallet-ledger';

export interface Posting {
  refType: JournalCause;
  refId: string;
  /** Tells apart the postings of a record that posts more than once. */
  transitionCount?: number;
  service?: Service;
  legs: PlannedLeg[];
  sale?: JournalSale;
  /** It records something that has already happened, so it is never refused: what a wallet lacks becomes debt. */
  isMandatory?: boolean;
  /** What the commit's next entry takes from the wallet. It stays there, and repays no debt. */
  reservedPaise?: number;
}

export function getJournalEntryId({
  refType,
  refId,
  transitionCount = 0,
}: Omit<Posting, 'legs'>): string {
  return `${refType}_${refId}_${transitionCount}`;
}

function listWalletOwnerIds(legs: PlannedLeg[]): string[] {
  const accounts = legs.flatMap(leg => [leg.debit_account, leg.credit_account]);
  return [
    ...new Set(accounts.flatMap(account => getWalletOwnerId(account) ?? [])),
  ];
}

function paysAnotherWallet({user_id}: Wallet, legs: PlannedLeg[]): boolean {
  return legs.some(
    leg =>
      getWalletOwnerId(leg.debit_account) === user_id &&
      getWalletOwnerId(leg.credit_account) !== null,
  );
}

function assertChangeAllowed(wallet: Wallet, changePaise: number): void {
  if (wallet.closure === 'closed') throw new Refusal('account_closing');
  const shortfall_paise =
    changePaise < 0 ? getShortfallPaise(wallet, -changePaise) : 0;
  if (shortfall_paise === 0) return;
  const {balance_paise} = wallet;
  if (balance_paise + changePaise < 0)
    throw new Refusal('low_balance', {balance_paise, shortfall_paise});
  throw new Refusal('amount_held', {
    held_paise: wallet.held_paise,
    shortfall_paise,
  });
}

/**
 * The only way that money moves. It appends one journal entry, and writes the ledger rows and
 * balances that follow from its legs. Posting the same cause twice throws. Await each call before the next.
 */
export async function postJournal(
  commit: Commit,
  posting: Posting,
): Promise<void> {
  const legs = posting.legs.filter(leg => leg.amount_paise > 0);
  if (legs.length === 0) return;

  const userIds = listWalletOwnerIds(legs);
  await commit.preload(
    ...userIds.map(userId => getWalletPath(commit.db, userId)),
  );
  const wallets = await Promise.all(
    userIds.map(userId => readWallet(commit, userId)),
  );
  for (const wallet of wallets) {
    const changePaise = sumAccountChange(legs, `wallet:${wallet.user_id}`);
    if (!posting.isMandatory) {
      if (paysAnotherWallet(wallet, legs)) assertNotOnHold(wallet);
      assertChangeAllowed(wallet, changePaise);
    }
    const debtLeg = findDebtLeg(
      wallet,
      changePaise - (posting.reservedPaise ?? 0),
    );
    if (debtLeg) legs.push(debtLeg);
  }

  const entry: JournalEntry = {
    id: getJournalEntryId(posting),
    ref_type: posting.refType,
    ref_id: posting.refId,
    service: posting.service ?? null,
    legs: legs.map(({reason, ...leg}) => leg),
    ...(posting.sale && {sale: posting.sale}),
    user_ids: userIds,
    is_counted: false,
    day: istDay(commit.now),
    at: commit.now,
  };
  commit.create(journalCollection(commit.db).doc(entry.id), entry);
  for (const wallet of wallets) {
    const partyId = userIds.find(userId => userId !== wallet.user_id);
    const counterparty = await readCounterparty(commit, partyId);
    applyToWallet(commit, wallet, entry, legs, counterparty);
  }
}
