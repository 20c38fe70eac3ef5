import {AEPS_SERVICES, DAY_MS} from '@contract';
import {transactionsCollection} from '@server/db/collections';

import type {CallContext} from './handlers';

const MAX_IDLE_MS = 90 * DAY_MS;

/** Whether the caller has had neither an approval nor an AEPS transaction for three months. */
export async function needsAepsApproval({
  db,
  clock,
  caller,
}: CallContext): Promise<boolean> {
  const cutoffAt = clock.now() - MAX_IDLE_MS;
  const approvedAt = Math.max(
    caller.kyc_approval?.approved_at ?? 0,
    caller.aeps_approved_at ?? 0,
  );
  if (approvedAt > cutoffAt) return false;
  const recentTransactions = await transactionsCollection(db)
    .where('service', 'in', [...AEPS_SERVICES])
    .where('user_id', '==', caller.id)
    .where('created_at', '>', cutoffAt)
    .orderBy('created_at', 'desc')
    .limit(1)
    .get();
  return recentTransactions.empty;
}
