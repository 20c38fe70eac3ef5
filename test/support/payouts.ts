import {MINUTE_MS} from '@contract';
import {requestSamplePayout} from '@dev/seed/wallet.seed';
import {requeryPayout} from '@server/money/payouts/requery-payouts';

import {createAdmin} from './admin';

/** An instant payout to which the partner responds with `outcome`. */
export async function requestScriptedPayout(
  server,
  agent,
  outcome,
  amountPaise,
) {
  await server.setPartnerSwitch(agent, 'next_payout_outcome', outcome);
  return requestSamplePayout(agent, amountPaise);
}

/** An instant payout that is in review because the partner left it pending for 30 minutes. */
export async function createStuckPayout(server, agent, amountPaise) {
  const payout = await requestScriptedPayout(
    server,
    agent,
    'pending',
    amountPaise,
  );
  const clock = {now: () => payout.sent_at + 30 * MINUTE_MS};
  return requeryPayout({...server.dependencies, clock}, payout);
}

/** Ends the review of a payout as a new admin. */
export async function resolvePayoutReview(server, {id, status}, resolution) {
  const admin = await createAdmin(server);
  await admin.callWithPin('resolvePayoutReview', {
    payout_id: id,
    expected_status: status,
    resolution,
    reason: 'Sample reason',
  });
}
