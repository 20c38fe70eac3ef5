import type {Firestore} from 'firebase-admin/firestore';

import {
  type EarningsSums,
  getEarningsTotalsId,
  getLabels,
  type Language,
  listServiceEarnings,
  sumEarnings,
} from '@contract';
import type {Handler} from '@server/access/handlers';
import {fetchAll} from '@server/db/collection';
import {
  earningsTotalsCollection,
  retailerEarningsCollection,
} from '@server/db/earnings.collections';
import {renderCsvFile} from '@server/documents/table-csv';

interface Table {
  /** The headers of the columns that come before the sums. */
  headers: string[];
  rows: {cells: string[]; sums: EarningsSums}[];
}

async function fetchRetailerTable(
  db: Firestore,
  userId: string,
  period: string,
  language: Language,
): Promise<Table> {
  const labels = getLabels(language).statement;
  const retailers = await fetchAll(
    retailerEarningsCollection(db)
      .where('user_id', '==', userId)
      .where('period', '==', period)
      .orderBy('share_paise', 'desc'),
  );
  return {
    headers: [labels.name, labels.retailerShop],
    rows: retailers.map(row => ({
      cells: [row.name || labels.deletedAccount, row.shop_name],
      sums: row,
    })),
  };
}

async function fetchServiceTable(
  db: Firestore,
  userId: string,
  period: string,
  language: Language,
): Promise<Table> {
  const totals = await earningsTotalsCollection(db)
    .doc(getEarningsTotalsId(userId, period))
    .get();
  return {
    headers: [getLabels(language).statement.service],
    rows: listServiceEarnings(totals.data()).map(row => ({
      cells: [getLabels(language).receipt.services[row.id]],
      sums: row,
    })),
  };
}

function listCells(
  {headers, rows}: Table,
  language: Language,
): (string | number)[][] {
  const labels = getLabels(language).statement;
  const totalRow = {
    cells: headers.map((_, index) => (index === 0 ? labels.total : '')),
    sums: sumEarnings(rows.map(({sums}) => sums)),
  };
  return [
    [...headers, labels.transactionCount, labels.amount, labels.earnings],
    ...[...rows, totalRow].map(({cells, sums}) => [
      ...cells,
      sums.count,
      sums.volume_paise / 100,
      sums.share_paise / 100,
    ]),
  ];
}

export const getEarningsCsv: Handler<'getEarningsCsv'> = async (
  {db, caller},
  {period, group_by, language},
) => {
  const fetchTable =
    group_by === 'retailer' ? fetchRetailerTable : fetchServiceTable;
  const table = await fetchTable(db, caller.id, period, language);
  return renderCsvFile(
    `earnings-by-${group_by}-${period}.csv`,
    listCells(table, language),
  );
};
