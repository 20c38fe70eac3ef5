import type {BooksViolation, LedgerEntry} from '@contract';
import {
  ledgerCollection,
  walletsCollection,
} from '@server/db/money.collections';

import type {Snapshot} from './snapshot';

/** Checks `seq`, the running balance and the wallet over the entries from `startAt`, passing each to `onEntry`. */
export async function checkLedger(
  snapshot: Snapshot,
  userId: string,
  startAt: number,
  onEntry: (entry: LedgerEntry) => void,
): Promise<BooksViolation[]> {
  const userEntries = ledgerCollection(snapshot.db).where(
    'user_id',
    '==',
    userId,
  );
  const violations: BooksViolation[] = [];
  let previous = (await snapshot.getFirst(
    userEntries
      .where('at', '<', startAt)
      .orderBy('at', 'desc')
      .orderBy('seq', 'desc'),
  )) ?? {seq: 0, balance_after_paise: 0};

  for await (const entry of snapshot.iterate(
    userEntries.where('at', '>=', startAt).orderBy('at').orderBy('seq'),
  )) {
    const expectedPaise =
      previous.balance_after_paise +
      (entry.type === 'credit' ? entry.amount_paise : -entry.amount_paise);
    if (
      entry.seq !== previous.seq + 1 ||
      entry.balance_after_paise !== expectedPaise ||
      expectedPaise < 0
    ) {
      violations.push({kind: 'ledger_chain', path: `ledger/${entry.id}`});
    }
    onEntry(entry);
    previous = entry;
  }

  const walletRef = walletsCollection(snapshot.db).doc(userId);
  const wallet = await snapshot.get(walletRef);
  if (
    wallet?.last_seq !== previous.seq ||
    wallet.balance_paise !== previous.balance_after_paise
  ) {
    violations.push({kind: 'wallet_balance', path: walletRef.path});
  }
  return violations;
}
