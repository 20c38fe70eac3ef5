import type {Firestore} from 'firebase-admin/firestore';

import {
  addDays,
  getIstDayStart,
  isFailedStatus,
  type PartnerReportRow,
  type ReportedTransaction,
  type Transaction,
} from '@contract';
import {fetchPages} from '@server/db/collection';
import {transactionsCollection} from '@server/db/collections';

import {fetchByField} from '../fetch-by-field';
import {groupByKey} from '../group-by';

const PAGE_SIZE = 2000;

export function toReportedTransaction(
  transaction: Transaction,
): ReportedTransaction {
  const {id, reference, service, status, amount_paise, created_at} =
    transaction;
  return {id, reference, service, status, amount_paise, created_at};
}

async function fetchGrouped(
  db: Firestore,
  field: 'reference' | 'provider_ref',
  rows: PartnerReportRow[],
): Promise<Map<string, Transaction[]>> {
  const values = rows.map(row => row[field]);
  return groupByKey(
    await fetchByField(transactionsCollection(db), field, values),
    transaction => transaction[field],
  );
}

/** Returns a lookup of each row's transaction: by Khidki's reference or, in a row without one, by the partner's. */
export async function fetchRowTransactions(
  db: Firestore,
  rows: PartnerReportRow[],
): Promise<(row: PartnerReportRow) => Transaction | null> {
  const [byReference, byProviderRef] = await Promise.all([
    fetchGrouped(db, 'reference', rows),
    fetchGrouped(
      db,
      'provider_ref',
      rows.filter(row => !row.reference),
    ),
  ]);
  return row => {
    const [transaction, otherTransaction] =
      (row.reference
        ? byReference.get(row.reference)
        : byProviderRef.get(row.provider_ref)) ?? [];
    // Two partners can use one `provider_ref`.
    return transaction && !otherTransaction ? transaction : null;
  };
}

/**
 * The transactions that moved money or still may, and that the report omits. It is taken to
 * cover its own days, for each partner and service of the `listed` transactions.
 */
export async function fetchUnlistedTransactions(
  db: Firestore,
  listed: Transaction[],
  {first_day, last_day}: {first_day: string; last_day: string},
): Promise<ReportedTransaction[]> {
  const listedIds = new Set(listed.map(({id}) => id));
  const scopes = new Map(
    listed.map(({partner_id, service}) => [
      `${partner_id},${service}`,
      {partner_id, service},
    ]),
  );
  const isOmitted = ({id, status, amount_paise}: Transaction) =>
    !listedIds.has(id) && !isFailedStatus(status) && amount_paise > 0;

  const unlisted: ReportedTransaction[] = [];
  for (const {partner_id, service} of scopes.values()) {
    const query = transactionsCollection(db)
      .where('partner_id', '==', partner_id)
      .where('service', '==', service)
      .where('created_at', '>=', getIstDayStart(first_day))
      .where('created_at', '<', getIstDayStart(addDays(last_day, 1)))
      .orderBy('created_at');
    for await (const page of fetchPages(query, PAGE_SIZE))
      unlisted.push(...page.filter(isOmitted).map(toReportedTransaction));
  }
  return unlisted;
}
