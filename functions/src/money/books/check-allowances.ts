import pMap from 'p-map';

import {isFailedStatus, type Transaction} from '@contract';
import {
  remittersCollection,
  transactionsCollection,
} from '@server/db/collections';

import type {WalletAudit} from './wallet-audit';

const CONCURRENCY = 8;

async function checkAllowance(
  {snapshot, report}: WalletAudit,
  {remitter_id, month}: NonNullable<Transaction['allowance']>,
): Promise<void> {
  const remitterRef = remittersCollection(snapshot.db).doc(remitter_id);
  const [remitter, transactions] = await Promise.all([
    snapshot.get(remitterRef),
    snapshot.getAll(
      transactionsCollection(snapshot.db)
        .where('allowance.remitter_id', '==', remitter_id)
        .where('allowance.month', '==', month),
    ),
  ]);
  const expectedPaise = transactions
    .filter(({status}) => !isFailedStatus(status))
    .reduce((sum, {amount_paise}) => sum + amount_paise, 0);
  const actualPaise = remitter?.used_by_month[month] ?? 0;
  if (actualPaise !== expectedPaise)
    report('allowance', remitterRef.path, expectedPaise, actualPaise);
}

/** Recounts each monthly allowance that `transactions` used, across all shops. */
export async function checkAllowances(
  audit: WalletAudit,
  transactions: Transaction[],
): Promise<void> {
  const allowances = transactions.flatMap(({allowance}) => allowance ?? []);
  const distinctAllowances = new Map(
    allowances.map(allowance => [
      `${allowance.remitter_id}/${allowance.month}`,
      allowance,
    ]),
  );
  await pMap(
    distinctAllowances.values(),
    allowance => checkAllowance(audit, allowance),
    {concurrency: CONCURRENCY},
  );
}
