import type {Payout, PayoutStatus} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {KeyedQueue} from '@server/core/keyed-queue';
import {payoutsCollection} from '@server/db/wallet.collections';
import {toStatusQuery} from '@server/partners/money.partner';

import {pollDueStatuses, reportMissingPartner} from '../payments/requery';
import {
  findTransactionPartner,
  type ServiceModule,
} from '../payments/service-module';
import type {PartnerCall} from '../payments/settle';
import {callPartnerAndSettlePayout, toEngineRecord} from './settle-payout';

const PAYOUT_MODULE: ServiceModule = {selectPartner: ({payouts}) => payouts};

/** Open payouts go first, because an agent may be waiting. */
const STATUS_GROUPS: PayoutStatus[][] = [
  ['sending'],
  ['paid', 'failed', 'reversed'],
];

/** The status query for an instant payout, to the partner that took it. */
export function createPayoutQuery(
  {partners}: ServerDependencies,
  payout: Payout,
): PartnerCall {
  const record = toEngineRecord(payout);
  const partner = findTransactionPartner(partners, PAYOUT_MODULE, record);
  return async deadline =>
    partner
      ? partner.queryStatus(toStatusQuery(record, deadline))
      : reportMissingPartner(record);
}

/** Asks for the status of an instant payout, and settles with the response. */
export function requeryPayout(
  dependencies: ServerDependencies,
  payout: Payout,
  source: 'requery' | 'admin_query' = 'requery',
): Promise<Payout> {
  return callPartnerAndSettlePayout(
    dependencies,
    payout,
    source,
    createPayoutQuery(dependencies, payout),
  );
}

export function requeryDuePayouts(
  dependencies: ServerDependencies,
): Promise<void> {
  const runDependencies = {...dependencies, commitQueue: new KeyedQueue()};
  return pollDueStatuses(
    dependencies.clock,
    STATUS_GROUPS.map(statuses =>
      payoutsCollection(dependencies.db).where('status', 'in', statuses),
    ),
    payout => requeryPayout(runDependencies, payout),
  );
}
