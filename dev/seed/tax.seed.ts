import {getFinancialYear, type TaxSums} from '@contract';

import accounts from '../accounts.json';
import {buildRechargeInput} from './recharge.seed';
import {createSampleUser, type SampleUser} from './sample-user';
import type {FeatureSeed} from './seed.types';

/** Above the default threshold, with its 2% already withheld. */
const SAMPLE_PRIOR_SUMS: TaxSums = {
  commission_paise: 2_500_000,
  tax_paise: 50_000,
};

/** A valid `setPriorTax` for the financial year of `time`. By default, 2% of the agent's further commission is withheld. */
export function buildPriorTaxInput(
  admin: SampleUser,
  agent: SampleUser,
  time: number,
  sums = SAMPLE_PRIOR_SUMS,
) {
  return {
    ...sums,
    pin: admin.pin,
    user_id: agent.id,
    year: getFinancialYear(time),
    reason: 'Sample figures from an earlier provider',
  };
}

export const taxSeed: FeatureSeed = {
  async seedAfterHistory({dependencies, admin}) {
    const agent = await createSampleUser(dependencies, {
      ...accounts.retailer_with_tds,
      name: 'Sample High Earner',
      shop_name: 'Sample Busy Counter',
      balancePaise: 500_000,
    });
    await admin.call(
      'setPriorTax',
      buildPriorTaxInput(admin, agent, dependencies.clock.now()),
    );
    await agent.call('recharge', buildRechargeInput(agent.pin));
  },
};
