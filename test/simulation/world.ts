import {randomUUID} from 'node:crypto';

import {createStandInPartners} from '@dev/partners';
import {SAMPLE_COMPANY_SETTINGS} from '@dev/seed/admin.seed';
import {
  addSampleBeneficiary,
  verifySampleRemitter,
} from '@dev/seed/transfer.seed';
import {addPayoutAccount} from '@dev/seed/wallet.seed';
import {createManualClock} from '@test/support/manual-clock';
import {createServerHelpers} from '@test/support/server-helpers';
import {createTestDependencies} from '@test/support/test-dependencies';

import {createFaultyNetwork} from './faulty-network';

/** From empty to ample, so that some operations meet a low balance. */
const OPENING_BALANCES_PAISE = [0, 200_000, 2_000_000, 20_000_000];
const AGENT_COUNT = 12;

/** Fewer than the agents, so that agents compete for one allowance. */
const REMITTER_COUNT = 4;

/** A new project with two admins, a distributor and agents who are ready for every operation. */
export async function createWorld() {
  const clock = createManualClock('2027-01-31T20:00:00+05:30');
  const dependencies = createTestDependencies({
    projectId: `demo-${randomUUID().slice(0, 13)}`,
    clock,
  });
  const network = createFaultyNetwork(dependencies.db, clock);
  dependencies.partners = createStandInPartners(
    dependencies.db,
    clock,
    network,
  );
  const server = createServerHelpers(dependencies);

  const openingBalances = new Map();
  const createUser = async (options = {}) => {
    const user = await server.createUser(options);
    openingBalances.set(user.id, options.balancePaise ?? 0);
    return user;
  };

  await server.seedSlabs();
  const admins = [
    await createUser({role: 'admin'}),
    await createUser({role: 'admin'}),
  ];
  await admins[0].call('updateSettings', {
    pin: admins[0].pin,
    changes: SAMPLE_COMPANY_SETTINGS,
  });
  const distributor = await createUser({
    role: 'distributor',
    balancePaise: 10_000_000,
  });

  const agents = [];
  for (let index = 0; index < AGENT_COUNT; index++) {
    const agent = await createUser({
      parentId: distributor.id,
      balancePaise:
        OPENING_BALANCES_PAISE[index % OPENING_BALANCES_PAISE.length],
    });
    await addPayoutAccount(server.db, agent);
    const remitterMobile = `812345670${Math.floor((index * REMITTER_COUNT) / AGENT_COUNT)}`;
    const remitter = await verifySampleRemitter(
      server.db,
      agent,
      remitterMobile,
    );
    agents.push({
      ...agent,
      beneficiaryId: (await addSampleBeneficiary(agent, remitter.id)).id,
    });
  }

  return {
    ...server,
    network,
    admins,
    distributor,
    agents,
    openingBalances,
    createUser,
    /** Ids of the transactions that a client was told do not exist. */
    deniedTransactionIds: new Set(),
  };
}
