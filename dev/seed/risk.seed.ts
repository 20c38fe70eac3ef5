import {scanAepsTransactions} from '@server/features/risk/scan-aeps';

import {buildWithdrawalInput} from './aeps.seed';
import {createSampleUser} from './sample-user';
import type {FeatureSeed} from './seed.types';

const SPLIT_WITHDRAWAL_COUNT = 3;
const DISTANT_LOCATION = {latitude: 19.08, longitude: 72.88};

/** An agent who splits a withdrawal, and then works in another city. */
export const riskSeed: FeatureSeed = {
  async seedAfterHistory({dependencies}) {
    const agent = await createSampleUser(dependencies, {
      name: 'Sample Flagged Agent',
      shop_name: 'Sample Travelling Counter',
    });
    for (let index = 0; index < SPLIT_WITHDRAWAL_COUNT; index++)
      await agent.call('aepsTxn', buildWithdrawalInput(300_000));
    await agent.call('aepsTxn', {
      ...buildWithdrawalInput(),
      bank_id: '607027',
      location: DISTANT_LOCATION,
    });
    await scanAepsTransactions(dependencies);
  },
};
