import type {Query} from 'firebase-admin/firestore';

import {
  getAgentNetPaise,
  isPayoutRefunded,
  type LedgerEntry,
  type Transaction,
} from '@contract';
import {adjustmentsCollection} from '@server/db/admin.collections';
import {duesEntriesCollection} from '@server/db/dues.collections';
import {
  couponsCollection,
  payoutsCollection,
  topupsCollection,
} from '@server/db/wallet.collections';

import {getSignedPaise} from '../journal/day-movements';
import type {WalletAudit} from './wallet-audit';

type RecordType =
  'transaction' | 'topup' | 'payout' | 'repayment' | 'coupon' | 'adjustment';

/** A record's id, and the net change to the wallet that its status calls for. */
type ExpectedChange = [recordId: string, changePaise: number];

async function listExpectedChanges(
  {snapshot, wallet, startAt}: WalletAudit,
  transactions: Transaction[],
): Promise<Record<RecordType, ExpectedChange[]>> {
  const {db} = snapshot;
  const fetchRecords = <Data>(
    collection: Query<Data>,
    userField: keyof Data & string,
    timeField: keyof Data & string,
  ) =>
    snapshot.getAll(
      collection
        .where(userField, '==', wallet.user_id)
        .where(timeField, '>=', startAt)
        .orderBy(timeField, 'desc'),
    );
  const [ownTopups, fundedTopups, payouts, coupons, adjustments] =
    await Promise.all([
      fetchRecords(topupsCollection(db), 'user_id', 'decided_at'),
      fetchRecords(topupsCollection(db), 'approver_id', 'decided_at'),
      fetchRecords(payoutsCollection(db), 'user_id', 'created_at'),
      fetchRecords(couponsCollection(db), 'assigned_to', 'redeemed_at'),
      fetchRecords(adjustmentsCollection(db), 'user_id', 'at'),
    ]);
  const duesEntries = await Promise.all([
    fetchRecords(duesEntriesCollection(db), 'user_id', 'at'),
    fetchRecords(duesEntriesCollection(db), 'lender_id', 'at'),
  ]);
  return {
    transaction: transactions.map(transaction => [
      transaction.id,
      getAgentNetPaise(transaction, transaction.status),
    ]),
    topup: [...ownTopups, ...fundedTopups]
      .filter(({status}) => status === 'approved')
      .map(({id, user_id, amount_paise}) => [
        id,
        user_id === wallet.user_id ? amount_paise : -amount_paise,
      ]),
    payout: payouts.map(payout => [
      payout.id,
      isPayoutRefunded(payout) ? 0 : -payout.amount_paise,
    ]),
    repayment: duesEntries
      .flat()
      .filter(({kind}) => kind === 'repaid')
      .map(({id, lender_id, amount_paise}) => [
        id,
        lender_id === wallet.user_id ? amount_paise : -amount_paise,
      ]),
    coupon: coupons.map(({id, status, value_paise}) => [
      id,
      status === 'redeemed' ? value_paise : 0,
    ]),
    adjustment: adjustments
      .filter(({transaction_id}) => transaction_id === null)
      .map(adjustment => [adjustment.id, getSignedPaise(adjustment)]),
  };
}

function compareWithRows(
  {changedSince, report}: WalletAudit,
  type: RecordType,
  expectedChanges: ExpectedChange[],
  rows: LedgerEntry[],
): void {
  const expectedById = new Map(expectedChanges);
  const actualById = new Map<string, number>();
  for (const row of rows) {
    if (
      row.ref_type !== type ||
      row.reason === 'debt' ||
      row.reason === 'recovery'
    )
      continue;
    actualById.set(
      row.ref_id,
      (actualById.get(row.ref_id) ?? 0) + getSignedPaise(row),
    );
    // An older row may belong to a record from before `startAt`. A new one must have its record.
    if (row.at >= changedSince && !expectedById.has(row.ref_id))
      expectedById.set(row.ref_id, 0);
  }
  const collection = type === 'repayment' ? 'duesEntries' : `${type}s`;
  for (const [id, expectedPaise] of expectedById) {
    const actualPaise = actualById.get(id) ?? 0;
    if (actualPaise !== expectedPaise)
      report(
        `${type}_entries`,
        `${collection}/${id}`,
        expectedPaise,
        actualPaise,
      );
  }
}

/** Checks that each record's ledger rows sum to what its status calls for, and that no row lacks a record. */
export async function checkRecords(
  audit: WalletAudit,
  rows: LedgerEntry[],
  transactions: Transaction[],
): Promise<void> {
  const expectedChanges = await listExpectedChanges(audit, transactions);
  for (const type of Object.keys(expectedChanges) as RecordType[])
    compareWithRows(audit, type, expectedChanges[type], rows);
}
