import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {
  addSampleBeneficiary,
  buildTransferInput,
  verifySampleRemitter,
} from '@dev/seed/transfer.seed';

const FLAT_SLAB = {min_paise: 10_000, max_paise: 100_000, type: 'flat'};
const SLABS = [
  {
    ...FLAT_SLAB,
    service: 'dmt',
    value: 300,
    distributor_value: 100,
    partner_value: -200,
  },
  {
    ...FLAT_SLAB,
    service: 'aeps_cw',
    value: 400,
    distributor_value: 50,
    partner_value: 600,
  },
];

/**
 * A retailer with ₹5,000 sends ₹1,000, on which the company's margin is ₹4, and pays out
 * ₹1,000, on which it is ₹1.50. Both are in the journal's totals.
 */
export async function createCountedBusiness(server, admin) {
  for (const slab of SLABS)
    await admin.callWithPin('saveSlab', {
      slab,
      replaces_min_paise: slab.min_paise,
    });
  const distributor = await server.createUser({role: 'distributor'});
  const agent = await server.createUser({
    parentId: distributor.id,
    balancePaise: 500_000,
  });
  const remitter = await verifySampleRemitter(server.db, agent, '8200000001');
  const beneficiary = await addSampleBeneficiary(agent, remitter.id);
  const {transaction: transfer} = await agent.call(
    'sendTransfer',
    buildTransferInput(agent, beneficiary.id, 100_000),
  );
  await agent.call('aepsTxn', buildWithdrawalInput());
  await server.runJob('sumJournal');
  return {agent, transfer};
}
