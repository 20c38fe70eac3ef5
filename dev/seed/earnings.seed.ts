import {istDay} from '@contract';
import {payEarnings} from '@server/money/earnings/pay-earnings';
import {sumJournal} from '@server/money/journal/totals';

import type {FeatureSeed} from './seed.types';

export const earningsSeed: FeatureSeed = {
  seedBeforeHistory: ({admin}) =>
    admin.call('saveSlab', {
      pin: admin.pin,
      slab: {
        service: 'recharge',
        operator_id: 'bsnl',
        min_paise: 1000,
        max_paise: 4_999_900,
        type: 'percent',
        value: 3.5,
        distributor_value: 0.4,
        partner_value: 4.4,
      },
    }),
  async seedDay({dependencies}) {
    // Today's payment is left for the dev panel, which runs every job.
    if (istDay(dependencies.clock.now()) < istDay(Date.now()))
      await payEarnings(dependencies);
  },
  seedAfterHistory: ({dependencies}) => sumJournal(dependencies),
};
