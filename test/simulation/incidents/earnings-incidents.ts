import assert from 'node:assert/strict';

import {buildRechargeInput} from '@dev/seed/recharge.seed';
import {buildConfirmation} from '@dev/seed/wallet.seed';

import {askPartner} from '../back-office';
import {prepareRequest} from '../service-operations';
import {sendPending} from './partner-incidents';

async function createDownline(world) {
  const distributor = await world.createUser({role: 'distributor'});
  const agent = await world.createUser({
    parentId: distributor.id,
    balancePaise: 100_000,
  });
  const prepareRecharge = () =>
    prepareRequest(
      {world, agent},
      'recharge',
      'recharge',
      buildRechargeInput(agent.pin),
    );
  return {distributor, agent, prepareRecharge};
}

/** A second run on the day of a payment pays nothing, and a reversal then cancels the share that waits. */
export async function reversePaidShare({world}) {
  const {distributor, prepareRecharge} = await createDownline(world);
  const {transaction} = await prepareRecharge().invoke();
  await world.runJob('payEarnings');
  await prepareRecharge().invoke();
  await world.runJob('payEarnings');

  world.network.setStatus(transaction.reference, 'reversed');
  await askPartner(world, transaction);
  await world.runJob('sumJournal');
  const {balance_paise} = await world.readDocument(
    `earnings/${distributor.id}`,
  );
  assert.equal(balance_paise, 0);
}

/** A paid share is reversed, and the distributor sends its repayment twice at once. */
export async function repayReversedShare({world}) {
  const {distributor, prepareRecharge} = await createDownline(world);
  const readEarnings = () => world.readDocument(`earnings/${distributor.id}`);
  const {transaction} = await prepareRecharge().invoke();
  await world.runJob('payEarnings');
  world.network.setStatus(transaction.reference, 'reversed');
  await askPartner(world, transaction);
  await world.runJob('sumJournal');

  const amount_paise = -(await readEarnings()).balance_paise;
  const repayEarnings = () =>
    distributor.call('repayEarnings', {pin: distributor.pin, amount_paise});
  await Promise.all([repayEarnings(), repayEarnings()]);
  assert.equal((await readEarnings()).balance_paise, 0);
}

/** A pending recharge succeeds after its retailer has moved and its distributor is deleted. */
export async function earnAfterDeletion({world}) {
  const {distributor, agent, prepareRecharge} = await createDownline(world);
  const {reference} = await sendPending(prepareRecharge());
  const [admin] = world.admins;
  await admin.call('moveRetailer', {
    pin: admin.pin,
    user_id: agent.id,
    reason: 'Simulated',
  });
  world.model.distributorIds.delete(agent.id);
  await distributor.call('deleteAccount', buildConfirmation(distributor));
  world.model.deletedUserIds.add(distributor.id);
  world.network.setStatus(reference, 'success');
}
