import {buildUserSearchTokens} from '@contract';
import {usersCollection} from '@server/db/collections';

import {createSampleUser, generateSamplePan} from './sample-user';
import type {FeatureSeed} from './seed.types';

export const identitySeed: FeatureSeed = {
  /** An invitation that has expired by the end of the sample history. */
  async seedBeforeHistory({distributor}) {
    await distributor.call('addRetailer', {
      name: 'Sample Invitee',
      shop_name: 'Sample Photo Studio',
      mobile: '9000000071',
      email: 'invitee@example.com',
      pan: generateSamplePan(),
      state: 'BR',
    });
  },

  /** A renamed shop that waits for the admin's approval. */
  async seedAfterHistory({dependencies}) {
    const agent = await createSampleUser(dependencies, {
      name: 'Sample Stationer',
      shop_name: 'Sample Stationery',
    });
    const shop_name = 'Sample Stationery and Xerox';
    await usersCollection(dependencies.db)
      .doc(agent.id)
      .update({
        shop_name,
        search_tokens: buildUserSearchTokens({...agent, shop_name}),
      });
    await agent.call('requestShopChange', {});
  },
};
