import {buildConfirmation} from '@dev/seed/wallet.seed';

import {saveSlab} from './back-office';
import {ignoreExpectedFailure} from './fault-injection';

/** Returns `undefined` if the call was refused. */
async function resolveReference({agent, order}) {
  const result = await ignoreExpectedFailure(
    agent.call('resolveReference', {client_ref: order.clientRef}),
  );
  if (result?.transaction === null) order.wasReportedUnsent = true;
  return result;
}

/**
 * Faults in how the app makes a request. `send` makes it once, and returns whether
 * it was accepted. Each returns whether it took effect.
 */
export const CLIENT_FAULTS = {
  async repeated_call(send) {
    const wasAccepted = await send();
    await send();
    return wasAccepted;
  },

  async simultaneous_calls(send) {
    return (await Promise.all([send(), send(), send()])).includes(true);
  },

  async lost_reply(send, context) {
    await send();
    return Boolean((await resolveReference(context))?.transaction);
  },
};

/** Other calls that run between the reads and the write of one of a request's commits. Each returns whether it took effect. */
export const INTERFERENCES = {
  async cancellation_during_call(context) {
    await resolveReference(context);
    return context.order.wasReportedUnsent;
  },

  slab_edit_during_call: ({world, order, random}) =>
    world.slabEditQueue.runTask(order.service, async () => {
      const slab = world.model.findSlab(order);
      if (!slab) return false;
      await world.model.replaceSlab(
        slab,
        {
          ...slab,
          rate: random.getInteger(1, 300),
          shareRate: random.getInteger(0, 50),
          partnerRate: random.getInteger(0, 400) - 100,
        },
        next => saveSlab(random.pickItem(world.admins), next),
      );
      return order.commissions.size > 1;
    }),

  async disabling_during_call({world, agent}) {
    for (const status of ['disabled', 'active'])
      await world.admins[0].call('setUserStatus', {
        user_id: agent.id,
        status,
        reason: 'Simulated',
      });
    // Disabling ended the agent's session, so later calls need a new one.
    const {pin_epoch} = await world.readDocument(`users/${agent.id}`);
    agent.claims.pin_epoch = Math.max(agent.claims.pin_epoch, pin_epoch);
    return true;
  },

  async deletion_during_call({world, agent}) {
    const result = await ignoreExpectedFailure(
      agent.call('deleteAccount', buildConfirmation(agent)),
    );
    if (result?.status !== 'deleted') return false;
    world.model.deletedUserIds.add(agent.id);
    return true;
  },
};
