import {MINUTE_MS, type PartnerAlert} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {logError} from '@server/core/logging';
import {defineCollection} from '@server/db/collection';
import type {Commit} from '@server/db/commit';

const LOW_BALANCE_DURATION_MS = 30 * MINUTE_MS;

export const partnerAlertsCollection =
  defineCollection<PartnerAlert>('partnerAlerts');

/**
 * Tells the admins that the company's balance at `partnerId` is low. The alert is shared by
 * all agents, so it is written outside their commits, once a minute, and never rejects.
 */
export async function reportLowBalance(
  {db, clock}: ServerDependencies,
  partnerId: string,
): Promise<void> {
  const logFields = {partner_id: partnerId};
  logError('partner_low_balance', null, logFields);
  const ref = partnerAlertsCollection(db).doc(partnerId);
  try {
    const alert = (await ref.get()).data();
    if (!alert || clock.now() >= alert.declined_at + MINUTE_MS)
      await ref.set({id: partnerId, declined_at: clock.now()});
  } catch (error) {
    logError('partner_alert_failed', error, logFields);
  }
}

/** Whether `partnerId` recently declined for the company's low balance, and no admin has dismissed the alert. */
export async function readIsBalanceLow(
  commit: Commit,
  partnerId: string,
): Promise<boolean> {
  const alert = await commit.get(
    partnerAlertsCollection(commit.db).doc(partnerId),
  );
  return (
    alert !== undefined &&
    commit.now < alert.declined_at + LOW_BALANCE_DURATION_MS
  );
}
