import type {InfiniteData} from '@tanstack/react-query';
import type {PersistedClient} from '@tanstack/react-query-persist-client';

import type {Transaction} from '@contract';
import {appStorage} from '@services/storage/storage';
import {mergeTransactions} from '@shared/activity/merge-transactions';
import type {SavedHistory} from '@shared/activity/saved-history.store';

import {migrateSavedRecord} from './migrate-saved-record';

/** Format 1 has no such key. */
const FORMAT_KEY = 'format';
const CURRENT_FORMAT = '2';

type Format1List = Transaction[] | InfiniteData<{items: Transaction[]}>;

/** Format 1 kept transactions only in the saved queries of the lists that showed them. */
function extractHistory({clientState}: PersistedClient): SavedHistory {
  const states = clientState.queries
    .filter(
      ({queryKey}) =>
        (queryKey[2] as {path?: string} | null)?.path === 'transactions',
    )
    .map(({state}) => state);
  const transactions = states.flatMap(({data}) => {
    const list = data as Format1List;
    return Array.isArray(list) ? list : list.pages.flatMap(page => page.items);
  });
  return {
    transactions: mergeTransactions([], transactions),
    syncedUntil: null,
    savedAt: Math.max(0, ...states.map(state => state.dataUpdatedAt)),
  };
}

/** Format 1 kept at most one PAN draft, without an id. */
async function migratePanDraft(): Promise<void> {
  const savedStore = await appStorage.getItem('user.pan-draft');
  if (!savedStore) return;
  const {draft}: {draft: object | null} = JSON.parse(savedStore).state;
  const drafts = draft ? [{...draft, id: 'format-1'}] : [];
  await appStorage.setItem(
    'user.pan-drafts',
    JSON.stringify({state: {drafts}, version: 1}),
  );
  await appStorage.removeItem('user.pan-draft');
}

async function migrateSavedQueries(): Promise<void> {
  const savedQueries = await appStorage.getItem('user.queries');
  if (!savedQueries) return;
  const client: PersistedClient = JSON.parse(savedQueries, migrateSavedRecord);
  await appStorage.setItem('user.queries', JSON.stringify(client));
  const state = extractHistory(client);
  await appStorage.setItem('user.history', JSON.stringify({state, version: 1}));
}

/** They are copies of server data, so corrupt JSON must not block every launch. */
async function discardUnreadableQueries(error: unknown): Promise<void> {
  if (!(error instanceof SyntaxError)) throw error;
  await appStorage.removeItem('user.queries');
}

/** Takes the phone's saved data to the current format. It can be interrupted and repeated. */
export async function migrateSavedData(): Promise<void> {
  if ((await appStorage.getItem(FORMAT_KEY)) === CURRENT_FORMAT) return;
  await migrateSavedQueries().catch(discardUnreadableQueries);
  const lastResult = await appStorage.getItem('user.last-result');
  if (lastResult)
    await appStorage.setItem(
      'user.last-result',
      JSON.stringify(JSON.parse(lastResult, migrateSavedRecord)),
    );
  await migratePanDraft();
  await appStorage.setItem(FORMAT_KEY, CURRENT_FORMAT);
}
