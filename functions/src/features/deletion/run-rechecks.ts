import type {Query} from 'firebase-admin/firestore';
import pMap from 'p-map';

import type {Transaction} from '@contract';
import {fetchAll} from '@server/db/collection';
import {transactionsCollection} from '@server/db/collections';
import {payoutsCollection} from '@server/db/wallet.collections';
import {isRecentlySettled} from '@server/money/payments/check-schedule';
import {queryPartner} from '@server/money/payments/requery';
import type {EngineDependencies} from '@server/money/payments/service-module';
import {callPartnerAndSettle} from '@server/money/payments/settle';
import {requeryPayout} from '@server/money/payouts/requery-payouts';

const CONCURRENCY = 25;

export function fetchScheduledRecords<Data>(
  query: Query<Data>,
  userId: string,
): Promise<Data[]> {
  return fetchAll(
    query.where('user_id', '==', userId).where('next_check_at', '>', 0),
  );
}

/** Returns false if the partner did not reply about a recent transaction. An older one must not block deletion for ever. */
async function recheckTransaction(
  dependencies: EngineDependencies,
  transaction: Transaction,
): Promise<boolean> {
  let hasReply = false;
  await callPartnerAndSettle(
    dependencies,
    transaction,
    'requery',
    async deadline => {
      const outcome = await queryPartner(dependencies, transaction, deadline);
      hasReply = true;
      return outcome;
    },
  );
  return hasReply || !isRecentlySettled(transaction, dependencies.clock.now());
}

/** Runs each scheduled check of the user's transactions and payouts now. Returns false if one must be repeated. */
export async function runOutstandingRechecks(
  dependencies: EngineDependencies,
  userId: string,
): Promise<boolean> {
  const {db} = dependencies;
  const [transactions, payouts] = await Promise.all([
    fetchScheduledRecords(transactionsCollection(db), userId),
    fetchScheduledRecords(payoutsCollection(db), userId),
  ]);
  const [results] = await Promise.all([
    pMap(
      transactions,
      transaction => recheckTransaction(dependencies, transaction),
      {concurrency: CONCURRENCY},
    ),
    pMap(payouts, payout => requeryPayout(dependencies, payout), {
      concurrency: CONCURRENCY,
    }),
  ]);
  return results.every(Boolean);
}
