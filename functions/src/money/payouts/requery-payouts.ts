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
import {callPartnerAndSettlePayout, toEngineRecord} from './settle-payout';

const PAYOUT_MODULE: ServiceModule = {selectPartner: ({payouts}) => payouts};

/** Open payouts go first, because an agent may be waiting. */
const STATUS_GROUPS: PayoutStatus[][] = [
  ['sending'],
  ['paid', 'failed', 'reversed'],
];

/** Asks the partner that took an instant payout for its status, and settles with the response. */
export function requeryPayout(
  dependencies: ServerDependencies,
  payout: Payout,
  source: 'requery' | 'admin_query' = 'requery',
): Promise<Payout> {
  const record = toEngineRecord(payout);
  const partner = findTransactionPartner(
    dependencies.partners,
    PAYOUT_MODULE,
    record,
  );
  return callPartnerAndSettlePayout(
    dependencies,
    payout,
    source,
    async deadline =>
      partner
        ? partner.queryStatus(toStatusQuery(record, deadline))
        : reportMissingPartner(record),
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
