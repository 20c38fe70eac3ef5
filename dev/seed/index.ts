import {DAY_MS, MINUTE_MS} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';

import accounts from '../accounts.json';
import {createDevDependencies} from '../server/dependencies';
import {adminSeed} from './admin.seed';
import {aepsSeed} from './aeps.seed';
import {billsSeed} from './bills.seed';
import {cashSeed} from './cash.seed';
import {companySeed} from './company.seed';
import {duesSeed} from './dues.seed';
import {earningsSeed} from './earnings.seed';
import {identitySeed} from './identity.seed';
import {microAtmSeed} from './micro-atm.seed';
import {panSeed} from './pan.seed';
import {payoutsSeed} from './payouts.seed';
import {rechargeSeed} from './recharge.seed';
import {riskSeed} from './risk.seed';
import {createSampleUser} from './sample-user';
import {savedAccountsSeed} from './saved-accounts.seed';
import type {SeedContext} from './seed.types';
import {seedSlabs} from './slabs';
import {supportSeed} from './support.seed';
import {taxSeed} from './tax.seed';
import {transferSeed} from './transfer.seed';
import {walletSeed} from './wallet.seed';

const HISTORY_DAY_COUNT = 21;

/** A month, so that a bill that is paid before the history is due again. */
const ACCOUNT_AGE_MS = 31 * DAY_MS;

/** Keeps today's sample transactions outside the app's duplicate warning. */
const LATEST_HISTORY_AGE_MS = 10 * MINUTE_MS;

const FEATURE_SEEDS = [
  adminSeed,
  walletSeed,
  payoutsSeed,
  duesSeed,
  taxSeed,
  panSeed,
  microAtmSeed,
  billsSeed,
  rechargeSeed,
  savedAccountsSeed,
  transferSeed,
  aepsSeed,
  supportSeed,
  identitySeed,
  cashSeed,
  earningsSeed,
  riskSeed,
  companySeed,
];

async function seedAccounts(
  dependencies: ServerDependencies,
): Promise<SeedContext> {
  const admin = await createSampleUser(dependencies, {
    ...accounts.admin,
    role: 'admin',
    name: 'Sample Admin',
    shop_name: 'Sample Back Office',
  });
  const distributor = await createSampleUser(dependencies, {
    ...accounts.distributor,
    role: 'distributor',
    name: 'Sample Distributor',
    shop_name: 'Sample Distribution Point',
    referralCode: 'SAMPLE22',
    balancePaise: 25_000_000,
  });
  const retailer = await createSampleUser(dependencies, {
    ...accounts.retailer,
    name: 'Sample Retailer',
    parentId: distributor.id,
    balancePaise: 2_500_000,
  });
  await createSampleUser(dependencies, {
    ...accounts.retailer_zero_balance,
    name: 'Sample New Retailer',
    shop_name: 'Sample Kirana Store',
    parentId: distributor.id,
  });
  await createSampleUser(dependencies, {
    ...accounts.retailer_kyc_pending,
    name: 'Sample Applicant',
    shop_name: 'Sample Mobile Shop',
    parentId: distributor.id,
    kycStatus: 'pending',
  });
  return {dependencies, admin, distributor, retailer};
}

/** Fills empty emulators with the sample accounts, slabs and three weeks of history. */
export async function seedDevData(): Promise<void> {
  let clockLagMs = ACCOUNT_AGE_MS;
  const dependencies = createDevDependencies({
    clock: {now: () => Date.now() - clockLagMs},
  });
  await seedSlabs(dependencies.db);
  const context = await seedAccounts(dependencies);

  for (const seed of FEATURE_SEEDS) await seed.seedBeforeHistory?.(context);
  for (let dayIndex = 0; dayIndex < HISTORY_DAY_COUNT; dayIndex++) {
    clockLagMs =
      (HISTORY_DAY_COUNT - 1 - dayIndex) * DAY_MS + LATEST_HISTORY_AGE_MS;
    for (const seed of FEATURE_SEEDS) await seed.seedDay?.(context, dayIndex);
  }
  clockLagMs = 0;
  for (const seed of FEATURE_SEEDS) await seed.seedAfterHistory?.(context);
  await dependencies.db.terminate();
}
