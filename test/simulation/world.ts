import {randomUUID} from 'node:crypto';

import {SAMPLE_COMPANY_SETTINGS} from '@dev/seed/admin.seed';
import {addOwnPayoutAccount} from '@dev/seed/payouts.seed';
import {
  addSampleBeneficiary,
  generateRemitterMobile,
  verifySampleRemitter,
} from '@dev/seed/transfer.seed';
import {addPayoutAccount} from '@dev/seed/wallet.seed';
import {KeyedQueue} from '@server/core/keyed-queue';
import {createManualClock} from '@test/support/manual-clock';
import {createServerHelpers} from '@test/support/server-helpers';
import {createTestDependencies} from '@test/support/test-dependencies';

import {saveSlab} from './back-office';
import {batchConcurrentReads} from './batch-reads';
import {FaultyNetwork} from './faulty-network';
import {Model} from './model/model';
import {INSTANT_PAYOUT_LIMIT_PAISE} from './model/payouts';
import {INITIAL_SLABS} from './model/prices';
import {TAX_SETTINGS} from './model/tax';
import {createSimulatedPartners} from './simulated-partners';

const START_TIME = '2027-01-28T20:00:00+05:30';
export const MONTH_END_AT = Date.parse('2027-02-01T00:00:00+05:30');

/** The agents of one row share a remitter, and so compete for one allowance. Low balances lead to refusals and debts. */
const OPENING_BALANCES_PAISE = [
  [0, 20_000_000],
  [200_000, 2_000_000],
  [0, 2_000_000],
  [200_000, 20_000_000],
];

function createEmptyWorld() {
  const clock = createManualClock(START_TIME);
  const dependencies = createTestDependencies({
    projectId: `demo-${randomUUID().slice(0, 13)}`,
    clock,
  });
  batchConcurrentReads(dependencies.db);
  const network = new FaultyNetwork(clock);
  const model = new Model(clock);
  const standIns = dependencies.partners;
  let generation = 0;
  const createPartners = () =>
    createSimulatedPartners(standIns, network, ++generation);
  dependencies.partners = createPartners();
  const server = createServerHelpers(dependencies);

  return {
    ...server,
    network,
    model,
    createPartners,
    slabEditQueue: new KeyedQueue(),
    /** Repeats of the wallet operations whose reply a crash has lost. */
    pendingRepeats: [],
    advanceTime(durationMs) {
      clock.advance(durationMs);
      network.runDueEvents();
    },
    /** Makes the payouts of `agent` instant. */
    async addOwnAccount(agent) {
      await addOwnPayoutAccount(server.db, agent);
      model.payouts.ownAccountUserIds.add(agent.id);
    },
    async createUser(options = {}) {
      const user = await server.createUser(options);
      model.distributorIds.set(user.id, options.parentId);
      model.recordMovement(user.id, {
        cause: 'opening',
        from: 'company:opening',
        to: `agent:${user.id}`,
        amountPaise: options.balancePaise ?? 0,
      });
      return user;
    },
  };
}

async function setUpCompany(admin) {
  await admin.call('updateSettings', {
    pin: admin.pin,
    changes: {
      ...SAMPLE_COMPANY_SETTINGS,
      ...TAX_SETTINGS,
      instant_payout_limit_paise: INSTANT_PAYOUT_LIMIT_PAISE,
    },
  });
  for (const slab of INITIAL_SLABS) await saveSlab(admin, slab);
}

/** Creates an agent for each of `balancesPaise`, all with access to one new remitter. */
async function createAgents(world, parentId, balancesPaise) {
  const remitterMobile = generateRemitterMobile();
  const agents = [];
  for (const balancePaise of balancesPaise) {
    const agent = await world.createUser({parentId, balancePaise});
    // The first agent of each group has a doubtful holder's name, so their payouts are queued.
    if (agents.length === 0) await addPayoutAccount(world.db, agent);
    else await world.addOwnAccount(agent);
    const remitter = await verifySampleRemitter(
      world.db,
      agent,
      remitterMobile,
    );
    const beneficiary = await addSampleBeneficiary(agent, remitter.id);
    agents.push({
      ...agent,
      remitterId: remitter.id,
      beneficiaryId: beneficiary.id,
    });
  }
  return agents;
}

/**
 * A new project with two admins, a distributor and agents who are ready for every operation.
 * No random operation uses `incidentAgent`, so its balance and allowance always suffice.
 */
export async function createWorld() {
  const world = createEmptyWorld();
  const [distributor, ...admins] = await Promise.all([
    world.createUser({role: 'distributor', balancePaise: 10_000_000}),
    world.createUser({role: 'admin'}),
    world.createUser({role: 'admin'}),
  ]);
  const [, [incidentAgent], ...agentGroups] = await Promise.all([
    setUpCompany(admins[0]),
    createAgents(world, distributor.id, [20_000_000]),
    ...OPENING_BALANCES_PAISE.map(balancesPaise =>
      createAgents(world, distributor.id, balancesPaise),
    ),
  ]);
  return {
    ...world,
    admins,
    distributor,
    incidentAgent,
    agents: agentGroups.flat(),
  };
}
