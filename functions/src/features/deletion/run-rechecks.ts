import type {Query} from 'firebase-admin/firestore';
import pMap from 'p-map';

import type {Payout, Transaction} from '@contract';
import type {Clock} from '@server/core/dependencies';
import {fetchAll} from '@server/db/collection';
import {transactionsCollection} from '@server/db/collections';
import {payoutsCollection} from '@server/db/wallet.collections';
import {isRecentlySettled} from '@server/money/payments/check-schedule';
import type {EngineRecord} from '@server/money/payments/engine-record';
import {queryPartner} from '@server/money/payments/requery';
import type {EngineDependencies} from '@server/money/payments/service-module';
import {
  callPartnerAndSettle,
  type PartnerCall,
} from '@server/money/payments/settle';
import {createPayoutQuery} from '@server/money/payouts/requery-payouts';
import {
  callPartnerAndSettlePayout,
  toEngineRecord,
} from '@server/money/payouts/settle-payout';

const CONCURRENCY = 25;

export function fetchScheduledRecords<Data>(
  query: Query<Data>,
  userId: string,
): Promise<Data[]> {
  return fetchAll(
    query.where('user_id', '==', userId).where('next_check_at', '>', 0),
  );
}

interface Recheck {
  record: EngineRecord;
  queryStatus: PartnerCall;
  callAndSettle(callPartner: PartnerCall): Promise<unknown>;
}

function createTransactionRecheck(
  dependencies: EngineDependencies,
  transaction: Transaction,
): Recheck {
  return {
    record: transaction,
    queryStatus: deadline => queryPartner(dependencies, transaction, deadline),
    callAndSettle: callPartner =>
      callPartnerAndSettle(dependencies, transaction, 'requery', callPartner),
  };
}

function createPayoutRecheck(
  dependencies: EngineDependencies,
  payout: Payout,
): Recheck {
  return {
    record: toEngineRecord(payout),
    queryStatus: createPayoutQuery(dependencies, payout),
    callAndSettle: callPartner =>
      callPartnerAndSettlePayout(dependencies, payout, 'requery', callPartner),
  };
}

/** Returns false if the partner did not reply about a recent record. An older one must not block deletion for ever. */
async function runRecheck(
  clock: Clock,
  {record, queryStatus, callAndSettle}: Recheck,
): Promise<boolean> {
  let hasReply = false;
  await callAndSettle(async deadline => {
    const outcome = await queryStatus(deadline);
    hasReply = true;
    return outcome;
  });
  return hasReply || !isRecentlySettled(record, clock.now());
}

/** Runs each scheduled check of the user's transactions and payouts now. Returns false if one must be repeated. */
export async function runOutstandingRechecks(
  dependencies: EngineDependencies,
  userId: string,
): Promise<boolean> {
  const {db, clock} = dependencies;
  const [transactions, payouts] = await Promise.all([
    fetchScheduledRecords(transactionsCollection(db), userId),
    fetchScheduledRecords(payoutsCollection(db), userId),
  ]);
  const rechecks = [
    ...transactions.map(transaction =>
      createTransactionRecheck(dependencies, transaction),
    ),
    ...payouts.map(payout => createPayoutRecheck(dependencies, payout)),
  ];
  const results = await pMap(rechecks, recheck => runRecheck(clock, recheck), {
    concurrency: CONCURRENCY,
  });
  return results.every(Boolean);
}
