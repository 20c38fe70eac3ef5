import assert from 'node:assert/strict';

import {HOUR_MS} from '@contract';

import {runWithFault} from '../fault-injection';
import {formatDay} from '../model/calendar';
import {INSTANT_PAYOUT_LIMIT_PAISE} from '../model/payouts';
import {SERVICE_OPERATIONS} from '../service-operations';
import {preparePayout} from '../wallet-operations';

const BALANCE_PAISE = 2_000_000;
const SWEEP_HOUR = 20;

/** `context` with a new agent whose payouts are instant. */
async function createInstantContext({world, random}) {
  const agent = await world.createUser({balancePaise: BALANCE_PAISE});
  await world.addOwnAccount(agent);
  return {world, agent, random};
}

/** The partner returns a paid payout, and pays one that it had declined. The recheck must find both. */
export async function contradictPayouts(incidentContext) {
  const context = await createInstantContext(incidentContext);
  const {network} = context.world;
  const paid = await preparePayout(context, 100_000).invoke();
  const declined = await runWithFault(
    {isDeclined: true},
    preparePayout(context, 200_000).invoke,
  );
  network.setStatus(paid.reference, 'reversed');
  network.setStatus(declined.reference, 'success');
}

/** Three simultaneous payouts, any two of which exceed the daily limit. */
export async function raceForPayoutLimit(incidentContext) {
  const context = await createInstantContext(incidentContext);
  const amountPaise = INSTANT_PAYOUT_LIMIT_PAISE / 2 + 100;
  await Promise.all(
    Array.from({length: 3}, () => preparePayout(context, amountPaise).invoke()),
  );
}

/** An agent is put on hold with a payout pending, which must still settle. */
export async function holdAgent(incidentContext) {
  const context = await createInstantContext(incidentContext);
  const {world, agent} = context;
  const [admin] = world.admins;
  const payout = await runWithFault(
    {kind: 'partner_stays_pending'},
    preparePayout(context, 100_000).invoke,
  );
  await admin.call('setAgentHold', {
    pin: admin.pin,
    user_id: agent.id,
    is_on_hold: true,
    reason: 'Simulated',
  });
  world.network.setStatus(payout.reference, 'success');

  const requests = [
    preparePayout(context, 100_000),
    await SERVICE_OPERATIONS.recharge.prepare(context),
  ];
  for (const {invoke} of requests)
    await assert.rejects(invoke, {reason: 'account_on_hold'});
}

/** Runs overlap at the sweep's hour, and the agent then moves it to a later hour of that day. */
export async function overlapSweeps(incidentContext) {
  const {world, agent, random} = await createInstantContext(incidentContext);
  const setSweep = rule => agent.call('setSweep', {pin: agent.pin, rule});
  const surplusPaise = random.getInteger(100, 4000) * 100;
  const keep_paise = BALANCE_PAISE - surplusPaise;
  await setSweep({hour: SWEEP_HOUR, keep_paise});

  const {next_check_at} = await world.readDocument(`sweeps/${agent.id}`);
  world.advanceTime(next_check_at - world.clock.now());
  world.model.payouts.addRequest(
    agent.id,
    `sweep-${formatDay(next_check_at)}`,
    surplusPaise,
  );
  await Promise.all(Array.from({length: 3}, () => world.runJob('runSweeps')));

  await setSweep({hour: SWEEP_HOUR + 1, keep_paise: 0});
  world.advanceTime(HOUR_MS);
  await world.runJob('runSweeps');
  assert.equal(await world.readBalance(agent), keep_paise);
}
