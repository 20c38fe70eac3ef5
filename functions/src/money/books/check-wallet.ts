import type {Firestore, Query} from 'firebase-admin/firestore';

import {
  type BooksViolation,
  getHeldPaise,
  getIstDayStart,
  getPayoutHeldPaise,
  istDay,
} from '@contract';
import {transactionsCollection} from '@server/db/collections';
import {walletsCollection} from '@server/db/money.collections';
import {payoutsCollection} from '@server/db/wallet.collections';

import {assertMigrated} from '../journal/wallet';
import {checkAllowances} from './check-allowances';
import {checkDailyTotals} from './check-daily-totals';
import {checkDues} from './check-dues';
import {checkEarnings} from './check-earnings';
import {checkJournal} from './check-journal';
import {checkLedger} from './check-ledger';
import {checkRecords} from './check-records';
import {checkTax} from './check-tax';
import {readAtSnapshot, type ReadLimits, type Snapshot} from './snapshot';
import type {WalletAudit} from './wallet-audit';

/** The start of the first IST day with a transaction or payout that was created or settled from `changedSince`. */
async function findAuditStart(
  snapshot: Snapshot,
  userId: string,
  changedSince: number,
): Promise<number> {
  if (changedSince === 0) return 0;
  const {db} = snapshot;
  const settledRecords = await Promise.all([
    snapshot.getAll(
      transactionsCollection(db)
        .where('user_id', '==', userId)
        .where('settled_at', '>=', changedSince)
        .orderBy('settled_at'),
    ),
    snapshot.getAll(
      payoutsCollection(db)
        .where('user_id', '==', userId)
        .where('decided_at', '>=', changedSince)
        .orderBy('decided_at'),
    ),
  ]);
  const earliestAt = settledRecords
    .flat()
    .reduce(
      (earliest, {created_at}) => Math.min(earliest, created_at),
      changedSince,
    );
  return getIstDayStart(istDay(earliestAt));
}

async function checkHold({
  snapshot,
  wallet,
  report,
}: WalletAudit): Promise<void> {
  const fetchReviews = <Data>(collection: Query<Data>) =>
    snapshot.getAll(
      collection
        .where('user_id', '==', wallet.user_id)
        .where('in_review', '==', true),
    );
  const [transactions, payouts] = await Promise.all([
    fetchReviews(transactionsCollection(snapshot.db)),
    fetchReviews(payoutsCollection(snapshot.db)),
  ]);
  const heldPaise = [
    ...transactions.map(getHeldPaise),
    ...payouts.map(getPayoutHeldPaise),
  ].reduce((sum, amountPaise) => sum + amountPaise, 0);
  if (wallet.held_paise !== heldPaise)
    report(
      'wallet_hold',
      `wallets/${wallet.user_id}`,
      heldPaise,
      wallet.held_paise,
    );
}

async function auditWallet(
  snapshot: Snapshot,
  userId: string,
  changedSince: number,
): Promise<BooksViolation[]> {
  const {db} = snapshot;
  const wallet = await snapshot.get(walletsCollection(db).doc(userId));
  if (!wallet) throw new Error(`Wallet ${userId} does not exist`);
  assertMigrated(wallet);

  const violations: BooksViolation[] = [];
  const startAt = await findAuditStart(snapshot, userId, changedSince);
  const audit: WalletAudit = {
    snapshot,
    wallet,
    changedSince,
    startAt,
    report: (kind, path, expected_paise, actual_paise) =>
      violations.push({
        kind,
        user_id: userId,
        path,
        expected_paise,
        actual_paise,
      }),
  };
  const [rows, transactions] = await Promise.all([
    checkLedger(audit),
    snapshot.getAll(
      transactionsCollection(db)
        .where('user_id', '==', userId)
        .where('created_at', '>=', startAt)
        .orderBy('created_at', 'desc'),
    ),
  ]);
  await Promise.all([
    checkHold(audit),
    checkDues(audit),
    checkTax(audit, rows, transactions),
    checkJournal(audit, rows),
    checkRecords(audit, rows, transactions),
    checkDailyTotals(audit, transactions),
    checkEarnings(audit, transactions),
    checkAllowances(audit, transactions),
  ]);
  return violations;
}

/** Checks what changed in one user's books from `changedSince` (0 for everything). It writes nothing. */
export function checkWallet(
  db: Firestore,
  userId: string,
  changedSince: number,
  limits?: ReadLimits,
): Promise<BooksViolation[]> {
  return readAtSnapshot(
    db,
    snapshot => auditWallet(snapshot, userId, changedSince),
    limits,
  );
}
