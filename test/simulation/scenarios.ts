import {setTimeout as sleep} from 'node:timers/promises';

import {getTransactionId} from '@contract';
import {buildConfirmation} from '@dev/seed/wallet.seed';
import {Refusal} from '@server/core/refusal';
import {fetchAll} from '@server/db/collection';
import {slabsCollection} from '@server/db/collections';

import {SimulatedCrash} from './fault-injection';

const MAX_START_OFFSET_MS = 150;

/** Resolves with `undefined` for a refusal or a simulated crash. Any other error is a defect. */
export function ignoreExpectedFailure(promise) {
  return promise.catch(error => {
    if (!(error instanceof Refusal || error instanceof SimulatedCrash))
      throw error;
  });
}

/** Runs `tasks` concurrently, each after its own random delay. */
function runOverlapping(random, ...tasks) {
  return Promise.all(
    tasks.map(task =>
      ignoreExpectedFailure(
        sleep(random.getInteger(0, MAX_START_OFFSET_MS)).then(task),
      ),
    ),
  );
}

async function resolveReference({world, agent, clientRef}) {
  const {transaction} = await agent.call('resolveReference', {
    client_ref: clientRef,
  });
  if (!transaction)
    world.deniedTransactionIds.add(getTransactionId(agent.id, clientRef));
}

async function editSlab({world, random}) {
  const admin = random.pickItem(world.admins);
  const slab = random.pickItem(await fetchAll(slabsCollection(world.db)));
  const value =
    slab.type === 'flat'
      ? random.getInteger(1, 100)
      : random.getInteger(1, 300) / 100;
  await admin.call('saveSlab', {
    pin: admin.pin,
    slab: {...slab, value},
    replaces_min_paise: slab.min_paise,
  });
}

async function disableAndEnable({world, agent}) {
  for (const status of ['disabled', 'active'])
    await world.admins[0].call('setUserStatus', {
      user_id: agent.id,
      status,
      reason: 'Simulated',
    });
}

/** Faults in how a request is made. `send` makes the request once. */
export const SCENARIOS = {
  async repeated_call(send) {
    await send();
    await send();
  },
  simultaneous_calls: send => Promise.all([send(), send(), send()]),
  async lost_reply(send, context) {
    await send();
    await ignoreExpectedFailure(resolveReference(context));
  },
  cancellation_during_call: (send, context) =>
    runOverlapping(context.random, send, () => resolveReference(context)),
  slab_edit_during_call: (send, context) =>
    runOverlapping(context.random, send, () => editSlab(context)),
  disabling_during_call: (send, context) =>
    runOverlapping(context.random, send, () => disableAndEnable(context)),
  deletion_during_call: (send, {agent, random}) =>
    runOverlapping(random, send, () =>
      agent.call('deleteAccount', buildConfirmation(agent)),
    ),
  async card_partner_timeout(send, {world, agent, random}) {
    await world.setPartnerSwitch(
      agent,
      random.pickItem(['next_card_outcome', 'next_card_decision']),
      random.pickItem(['timeout_before', 'timeout_after']),
    );
    await send();
  },
};
