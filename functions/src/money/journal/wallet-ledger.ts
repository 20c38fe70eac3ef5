import type {JournalEntry, LedgerEntry, Wallet} from '@contract';
import type {Commit} from '@server/db/commit';
import {
  ledgerCollection,
  walletsCollection,
} from '@server/db/money.collections';

import type {Counterparty} from './counterparty';
import {addDayMovement} from './day-movements';
import {type PlannedLeg, sumAccountChange} from './legs';

const MAX_DEBT_TRANSACTION_COUNT = 3;

export function getLedgerEntryId(
  userId: string,
  journalEntryId: string,
  legIndex: number,
): string {
  return `${userId}_${journalEntryId}_${legIndex}`;
}

function getDebtFields(
  wallet: Wallet,
  entry: JournalEntry,
): Pick<Wallet, 'debt_paise' | 'debt_transaction_ids'> {
  const debtPaise =
    wallet.debt_paise -
    sumAccountChange(entry.legs, `receivable:${wallet.user_id}`);
  const transactionIds = new Set(
    debtPaise > 0 ? wallet.debt_transaction_ids : [],
  );
  if (
    entry.ref_type === 'transaction' &&
    debtPaise > Math.max(0, wallet.debt_paise)
  )
    transactionIds.add(entry.ref_id);
  return {
    debt_paise: debtPaise,
    debt_transaction_ids: [...transactionIds].slice(
      -MAX_DEBT_TRANSACTION_COUNT,
    ),
  };
}

/** Writes a ledger row for each of `legs` that moves `wallet`, and the wallet's new balance and debt. */
export function applyToWallet(
  commit: Commit,
  wallet: Wallet,
  entry: JournalEntry,
  legs: PlannedLeg[],
  counterparty: Counterparty,
): void {
  const userId = wallet.user_id;
  const at = Math.max(entry.at, wallet.updated_at);
  const changes = legs.map((leg, legIndex) => ({
    leg,
    legIndex,
    changePaise: sumAccountChange([leg], `wallet:${userId}`),
  }));
  const credits = changes.filter(({changePaise}) => changePaise > 0);
  const debits = changes.filter(({changePaise}) => changePaise < 0);

  let {balance_paise: balancePaise, last_seq: seq} = wallet;
  // Credits come first, so that no running balance is negative.
  for (const {leg, legIndex, changePaise} of [...credits, ...debits]) {
    balancePaise += changePaise;
    seq += 1;
    const id = getLedgerEntryId(userId, entry.id, legIndex);
    const fundsRetailer = changePaise < 0 && leg.reason === 'topup';
    const row: LedgerEntry = {
      id,
      user_id: userId,
      seq,
      type: changePaise > 0 ? 'credit' : 'debit',
      amount_paise: leg.amount_paise,
      reason: fundsRetailer ? 'downline' : leg.reason,
      ref_type: entry.ref_type,
      ref_id: entry.ref_id,
      service: entry.service,
      ...counterparty,
      balance_after_paise: balancePaise,
      at,
    };
    commit.create(ledgerCollection(commit.db).doc(id), row);
    addDayMovement(commit, row);
  }
  commit.update(walletsCollection(commit.db).doc(userId), {
    ...getDebtFields(wallet, entry),
    balance_paise: balancePaise,
    last_seq: seq,
    updated_at: at,
  });
}
