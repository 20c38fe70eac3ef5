import assert from 'node:assert/strict';

import {buildCollectionInput} from '@dev/seed/dues.seed';

import {prepareDuesPayment, prepareFunding} from '../dues-operations';

const LOAN_PAISE = 300_000;

/** A new retailer takes a loan and moves, and a collection is undone. A collection and a repayment then compete for the last third of the dues. */
export async function clearDuesAfterMove(context) {
  // Random operations may have emptied the wallet of the world's distributor.
  const distributor = await context.world.createUser({
    role: 'distributor',
    balancePaise: LOAN_PAISE,
  });
  const world = {...context.world, distributor};
  const [admin] = world.admins;
  const agent = await world.createUser({parentId: world.distributor.id});
  const payThird = isRepayment =>
    prepareDuesPayment({world, agent}, LOAN_PAISE / 3, isRepayment)();
  await prepareFunding({world, agent}, LOAN_PAISE, 'credit')();
  await admin.call('moveRetailer', {
    pin: admin.pin,
    user_id: agent.id,
    reason: 'Simulated',
  });

  const entry = await distributor.call(
    'collectDues',
    buildCollectionInput({distributor, retailer: agent}, LOAN_PAISE),
  );
  const undoCollection = () =>
    distributor.call('undoCollection', {
      pin: distributor.pin,
      entry_id: entry.id,
    });
  await Promise.all([undoCollection(), undoCollection()]);

  await Promise.all([payThird(true), payThird(false)]);
  const outcomes = await Promise.allSettled([payThird(true), payThird(false)]);
  assert.deepEqual(outcomes.map(({status}) => status).sort(), [
    'fulfilled',
    'rejected',
  ]);
}
