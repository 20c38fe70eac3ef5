import type {Query} from 'firebase-admin/firestore';

import {partnerReferenceSchema} from '@contract';

import {consumeRateLimit} from './access/rate-limit';
import type {ServerDependencies} from './core/dependencies';
import {logError} from './core/logging';
import {parseInput} from './core/parse-input';
import {Refusal} from './core/refusal';
import {fetchAll} from './db/collection';
import {transactionsCollection} from './db/collections';
import {commitAtomically} from './db/commit-atomically';
import {payoutsCollection, topupsCollection} from './db/wallet.collections';
import {checkQrTopup} from './features/topups/check-qr';
import {requeryTransaction} from './money/payments/requery';
import {requeryPayout} from './money/payouts/requery-payouts';
import type {Partners} from './partners/partners';
import type {WebhookRequest} from './partners/webhook.partner';
import {addServiceModules} from './services';

/** Bounds the status queries that replays of one authentic request can cause. */
const HOURLY_CALLS_PER_REFERENCE = 20;

/** Several attempts at one bill can share a fetch reference. */
const MAX_MATCH_COUNT = 10;

/** Refuses with `unauthenticated` unless a current or retired adapter authenticates `request`. */
async function readAuthenticReference(
  partners: Partners,
  request: WebhookRequest,
): Promise<string> {
  const webhooks = [partners, ...(partners.retired ?? [])].flatMap(
    group => group.webhooks ?? [],
  );
  for (const webhook of webhooks) {
    const reference = await webhook
      .readReference(request)
      .catch(error => logError('webhook_unreadable', error, {}));
    if (reference) return parseInput(partnerReferenceSchema, reference);
  }
  throw new Refusal('unauthenticated');
}

async function requeryReference(
  dependencies: ServerDependencies,
  reference: string,
): Promise<void> {
  const {db} = dependencies;
  const fetchMatches = <Data>(collection: Query<Data>, field: string) =>
    fetchAll(collection.where(field, '==', reference).limit(MAX_MATCH_COUNT));
  const [transactions, billPayments, payouts, topups] = await Promise.all([
    fetchMatches(transactionsCollection(db), 'reference'),
    fetchMatches(transactionsCollection(db), 'fetch_reference'),
    fetchMatches(payoutsCollection(db), 'reference'),
    fetchMatches(topupsCollection(db), 'qr.reference'),
  ]);

  // The call that is still submitting an `initiated` transaction settles it.
  const submittedTransactions = [...transactions, ...billPayments].filter(
    ({status}) => status !== 'initiated',
  );
  await Promise.all([
    ...submittedTransactions.map(transaction =>
      requeryTransaction(addServiceModules(dependencies), transaction),
    ),
    ...payouts.map(payout => requeryPayout(dependencies, payout)),
    ...topups.map(topup => checkQrTopup(dependencies, topup)),
  ]);
}

/** Asks the partner for the status of the reference that `request` names. An unknown reference is ignored. */
export async function handleWebhook(
  dependencies: ServerDependencies,
  request: WebhookRequest,
): Promise<void> {
  const reference = await readAuthenticReference(
    dependencies.partners,
    request,
  );
  await commitAtomically(dependencies, commit =>
    consumeRateLimit(commit, dependencies.secrets, {
      operation: 'partnerWebhook',
      subject: reference,
      hourlyLimit: HOURLY_CALLS_PER_REFERENCE,
    }),
  );
  await requeryReference(dependencies, reference);
}
