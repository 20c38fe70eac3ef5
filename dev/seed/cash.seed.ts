import {fetchAll} from '@server/db/collection';
import {transactionsCollection} from '@server/db/collections';

import type {FeatureSeed, SeedContext} from './seed.types';

/** Reports each new transaction's cash, as the phone does once it has shown the receipt. */
async function reportNewCash({dependencies, retailer}: SeedContext) {
  const transactions = await fetchAll(
    transactionsCollection(dependencies.db)
      .where('user_id', '==', retailer.id)
      .where('cash_paise', '==', null),
  );
  await Promise.all(
    transactions.map(({id, status}) =>
      retailer.call('reportCash', {transaction_id: id, status}),
    ),
  );
}

/** It must run after every seed that makes transactions. */
export const cashSeed: FeatureSeed = {
  seedDay: reportNewCash,
  seedAfterHistory: reportNewCash,
};
