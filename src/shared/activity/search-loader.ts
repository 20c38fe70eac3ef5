import {callFunction} from '@api/call';
import type {PageLoader} from '@api/follow-pages';
import {getQueryScope} from '@api/query-client';
import {compareNewestFirst, type DayRange, type Transaction} from '@contract';

import {getTransactionsByIdSource} from './search.sources';

/** Pages of `findTransactions`. The server finds the matches, and listeners follow them by id. `userId` is `null` for an admin. */
export function createSearchLoader(
  userId: string | null,
  text: string,
  range: DayRange | null,
): PageLoader<Transaction> {
  const input = {text, ...range};
  return {
    queryKey: [getQueryScope(false), 'findTransactions', input],
    async fetchPage(cursor) {
      const {transactions, next_cursor} = await callFunction(
        'findTransactions',
        {...input, cursor: cursor && [Number(cursor[0]), cursor[1]]},
      );
      return {items: transactions, nextCursor: next_cursor};
    },
    getPageSource({items}) {
      const ids = items.map(({id}) => id);
      return ids.length > 0 ? getTransactionsByIdSource(userId, ids) : null;
    },
    selectItems: transactions => [...transactions].sort(compareNewestFirst),
  };
}
