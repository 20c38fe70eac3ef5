import type {Firestore} from 'firebase-admin/firestore';

import type {BooksViolation, Transaction} from '@contract';
import {processConcurrently} from '@server/core/async';
import {fetchPages} from '@server/db/collection';
import {
  remittersCollection,
  transactionsCollection,
} from '@server/db/collections';
import {walletsCollection} from '@server/db/money.collections';

import {checkWallet} from './check-wallet';
import {readAtSnapshot, type Snapshot} from './snapshot';

const WALLET_PAGE_SIZE = 500;
const CONCURRENCY = 16;

type Allowance = NonNullable<Transaction['allowance']>;

async function checkAllowance(
  snapshot: Snapshot,
  {remitter_id, month}: Allowance,
): Promise<BooksViolation[]> {
  const transfersQuery = transactionsCollection(snapshot.db)
    .where('allowance.remitter_id', '==', remitter_id)
    .where('allowance.month', '==', month);
  let usedPaise = 0;
  for await (const {status, amount_paise} of snapshot.iterate(transfersQuery)) {
    if (status !== 'failed' && status !== 'reversed') usedPaise += amount_paise;
  }
  const remitterRef = remittersCollection(snapshot.db).doc(remitter_id);
  const remitter = await snapshot.get(remitterRef);
  const isCorrect =
    remitter?.used_by_month[month] === usedPaise &&
    usedPaise <= remitter.monthly_limit_paise;
  return isCorrect ? [] : [{kind: 'allowance', path: remitterRef.path}];
}

/**
 * Checks every wallet that changed from `changedSince` (0 for all), with its
 * ledger, transactions, daily totals and the allowances that it used. It writes nothing.
 */
export async function checkBooks(
  db: Firestore,
  changedSince: number,
): Promise<{walletCount: number; violations: BooksViolation[]}> {
  const results: BooksViolation[][] = [];
  const allowances = new Map<string, Allowance>();
  const collectAllowance = ({allowance}: Transaction) => {
    if (allowance)
      allowances.set(`${allowance.remitter_id}/${allowance.month}`, allowance);
  };

  // Filtered here, because an index on `updated_at` would cap wallet writes at 500 a second.
  for await (const wallets of fetchPages(
    walletsCollection(db),
    WALLET_PAGE_SIZE,
  )) {
    const changedWallets = wallets.filter(
      wallet => wallet.updated_at >= changedSince,
    );
    await processConcurrently(
      changedWallets,
      CONCURRENCY,
      async ({user_id}) => {
        results.push(
          await readAtSnapshot(db, snapshot =>
            checkWallet(snapshot, user_id, changedSince, collectAllowance),
          ),
        );
      },
    );
  }
  const walletCount = results.length;

  await processConcurrently(
    [...allowances.values()],
    CONCURRENCY,
    async allowance => {
      results.push(
        await readAtSnapshot(db, snapshot =>
          checkAllowance(snapshot, allowance),
        ),
      );
    },
  );
  return {walletCount, violations: results.flat()};
}
