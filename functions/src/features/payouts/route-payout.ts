import {
  getIstDayStart,
  isPayoutRefunded,
  istDay,
  type Payout,
  type User,
} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {fetchAll} from '@server/db/collection';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {fetchBusinessSettings} from '@server/db/settings';
import {
  type PayoutDestination,
  payoutsCollection,
} from '@server/db/wallet.collections';
import {readWallet, updateWallet} from '@server/money/journal/wallet';
import {REQUERY_INTERVAL_MS} from '@server/money/payments/check-schedule';
import {createSubmitCall} from '@server/money/payments/execute';
import {readIsBalanceLow} from '@server/money/payments/partner-alerts';
import {generateReference} from '@server/money/payments/reserve';
import {
  callPartnerAndSettlePayout,
  toEngineRecord,
} from '@server/money/payouts/settle-payout';
import {requirePartner} from '@server/partners/lookup';
import type {Partners} from '@server/partners/partners';

import {readNameStatus} from './holder-name';
import {findQueueReason, type PayoutFacts} from './instant-rule';

type PayoutRoute = Pick<
  Payout,
  | 'status'
  | 'queue_reason'
  | 'partner_id'
  | 'reference'
  | 'sent_at'
  | 'next_check_at'
>;

/** A payout whose route a commit has just fixed, with what its partner needs. */
export interface RoutedPayout {
  payout: Payout;
  agent: User;
  destination: PayoutDestination;
}

async function fetchInstantLeftPaise(
  {db, now}: Commit,
  userId: string,
): Promise<number> {
  const [settings, payouts] = await Promise.all([
    fetchBusinessSettings(db),
    fetchAll(
      payoutsCollection(db)
        .where('user_id', '==', userId)
        .where('sent_at', '>=', getIstDayStart(istDay(now)))
        .orderBy('sent_at'),
    ),
  ]);
  const usedPaise = payouts
    .filter(payout => !isPayoutRefunded(payout))
    .reduce((sum, {amount_paise}) => sum + amount_paise, 0);
  return Math.max(0, settings.instant_payout_limit_paise - usedPaise);
}

/** The wallet is read before today's payouts, so its precondition detects one that is sent meanwhile. */
export async function readPayoutFacts(
  partners: Partners,
  commit: Commit,
  destination: PayoutDestination,
): Promise<PayoutFacts> {
  const userId = destination.user_id;
  const partnerId = partners.payouts?.id ?? null;
  return {
    wallet: await readWallet(commit, userId),
    agent: await commit.getExisting(usersCollection(commit.db).doc(userId)),
    nameStatus: await readNameStatus(commit, destination),
    partnerId,
    isPartnerBalanceLow:
      partnerId !== null && (await readIsBalanceLow(commit, partnerId)),
    requiresWholeRupees: partners.payouts?.requiresWholeRupees ?? false,
    instantLeftPaise: await fetchInstantLeftPaise(commit, userId),
    now: commit.now,
  };
}

/** Chooses the partner or the queue. It writes the agent and the wallet, on which that choice rests. */
export function routePayout(
  commit: Commit,
  facts: PayoutFacts,
  amountPaise: number,
): PayoutRoute {
  commit.update(usersCollection(commit.db).doc(facts.agent.id), {});
  updateWallet(commit, facts.wallet, {});
  const queue_reason = findQueueReason(facts, amountPaise);
  if (queue_reason !== null) {
    return {
      status: 'pending',
      queue_reason,
      partner_id: null,
      reference: null,
      sent_at: null,
      next_check_at: null,
    };
  }
  return {
    status: 'sending',
    queue_reason,
    partner_id: facts.partnerId,
    reference: generateReference(),
    sent_at: commit.now,
    next_check_at: commit.now + REQUERY_INTERVAL_MS,
  };
}

/** Submits a payout that was routed to the partner; a queued one is returned as it is. Only the routing call may run this. */
export async function sendRoutedPayout(
  dependencies: ServerDependencies,
  {payout, agent, destination}: RoutedPayout,
): Promise<Payout> {
  if (payout.status !== 'sending') return payout;
  const partner = requirePartner(dependencies.partners.payouts);
  const account = {
    accountNo: destination.account_no,
    ifsc: destination.ifsc,
    holderName: destination.holder_name,
  };
  return callPartnerAndSettlePayout(
    dependencies,
    payout,
    'call',
    createSubmitCall(
      dependencies.clock,
      toEngineRecord(payout),
      agent,
      request => partner.submit({...request, account}),
    ),
  );
}
