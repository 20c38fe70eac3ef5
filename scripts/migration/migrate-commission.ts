import type {Firestore} from 'firebase-admin/firestore';

import {
  EMPTY_WALLET_TAX,
  type LedgerEntry,
  type Transaction,
  type WalletTax,
} from '@contract';
import {fetchPages} from '@server/db/collection';
import {transactionsCollection} from '@server/db/collections';
import {ledgerCollection} from '@server/db/money.collections';
import {getSignedPaise} from '@server/money/journal/day-movements';
import {addCommission, updateTaxMonth} from '@server/money/tax/tax-sums';

const PAGE_SIZE = 500;

function countRow(
  tax: WalletTax,
  row: LedgerEntry,
  transaction: Transaction,
): WalletTax {
  if (row.reason === 'commission')
    return addCommission(tax, getSignedPaise(row), transaction, row.at);

  // Format 1 corrected a transaction by one adjustment, which included its commission.
  const {status, commission_paise} = transaction;
  const changePaise =
    status === 'success' ? commission_paise : -commission_paise;
  return updateTaxMonth(
    addCommission(tax, changePaise, transaction, row.at),
    row.at,
    ({adjusted_paise = 0}) => ({adjusted_paise: adjusted_paise + changePaise}),
  );
}

/** The tax sums of the commission that format 1 paid to the user. It withheld none. */
export async function fetchCommissionSums(
  db: Firestore,
  userId: string,
): Promise<WalletTax> {
  const query = ledgerCollection(db)
    .where('user_id', '==', userId)
    .where('reason', 'in', ['commission', 'adjustment']);
  let tax = EMPTY_WALLET_TAX;
  for await (const page of fetchPages(query, PAGE_SIZE)) {
    const rows = page.filter(row => row.ref_type === 'transaction');
    if (rows.length === 0) continue;
    const snapshots = await db.getAll(
      ...rows.map(row => transactionsCollection(db).doc(row.ref_id)),
    );
    for (const [index, row] of rows.entries())
      tax = countRow(tax, row, snapshots[index]?.data() as Transaction);
  }
  return tax;
}
