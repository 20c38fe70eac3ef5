import assert from 'node:assert/strict';

import {buildPriorTaxInput} from '@dev/seed/tax.seed';

import {askPartner} from '../back-office';
import {TAX_SETTINGS} from '../model/tax';
import {SERVICE_OPERATIONS} from '../service-operations';

const BALANCE_PAISE = 20_000_000;

async function makeRecharge(context) {
  const {invoke} = await SERVICE_OPERATIONS.recharge.prepare(context);
  return (await invoke()).transaction;
}

/** A new agent's first commission passes the threshold, and is reversed. Their next one repays what was withheld from it. */
export async function reverseTaxedCommission({world, random}) {
  const [admin] = world.admins;
  const agent = await world.createUser({balancePaise: BALANCE_PAISE});
  const prior = {
    commission_paise: TAX_SETTINGS.tds_threshold_paise,
    tax_paise: 0,
  };
  await admin.call(
    'setPriorTax',
    buildPriorTaxInput(admin, agent, world.clock.now(), prior),
  );
  world.model.priorCommissions.set(agent.id, prior.commission_paise);

  const transaction = await makeRecharge({world, agent, random});
  world.network.setStatus(transaction.reference, 'reversed');
  await askPartner(world, transaction);
  assert.equal(await world.readBalance(agent), BALANCE_PAISE);
  await makeRecharge({world, agent, random});
}
