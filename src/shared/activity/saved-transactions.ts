import type {InfiniteData} from '@tanstack/react-query';

import {queryClient, SAVED_SCOPE} from '@api/query-client';
import type {Transaction} from '@contract';

type SavedList = Transaction[] | InfiniteData<{items: Transaction[]}>;

/** Every transaction in the saved lists, newest first, and when the newest list was saved. */
export function readSavedTransactions(): {
  transactions: Transaction[];
  savedAt: number;
} {
  const states = ['live', 'paged']
    .flatMap(kind =>
      queryClient
        .getQueryCache()
        .findAll({queryKey: [SAVED_SCOPE, kind, {path: 'transactions'}]}),
    )
    .map(query => query.state)
    .sort((left, right) => left.dataUpdatedAt - right.dataUpdatedAt);

  const transactionsById = new Map<string, Transaction>();
  for (const state of states) {
    const list = (state.data ?? []) as SavedList;
    const items = Array.isArray(list)
      ? list
      : list.pages.flatMap(page => page.items);
    for (const transaction of items)
      transactionsById.set(transaction.id, transaction);
  }
  return {
    transactions: [...transactionsById.values()].sort(
      (left, right) => right.created_at - left.created_at,
    ),
    savedAt: states.at(-1)?.dataUpdatedAt ?? 0,
  };
}
