import {hasAllValues, narrowToValue} from '@api/fetch-page';
import {type LiveResult, useLiveList} from '@api/useLive';
import {useProfile} from '@providers/profile.context';
import {
  getUserSearchSource,
  parseUserSearch,
} from '@shared/users/users.sources';

import {matchesQueueSearch, type QueueItemFacts} from './queue-search';

/** A shorter word would read a large part of all users. */
const MIN_WORD_LENGTH = 3;

/** The items of `queue` that match `searchText`; all of them until it has a word of three characters. */
export function useQueueSearch<Item>(
  queue: LiveResult<Item[]>,
  searchText: string,
  getFacts: (item: Item) => QueueItemFacts,
): LiveResult<Item[]> {
  const {id, role} = useProfile();
  const [longestWord] = parseUserSearch(searchText)
    .filter(word => word.length >= MIN_WORD_LENGTH)
    .sort((left, right) => right.length - left.length);
  const source = getUserSearchSource({
    parentId: role === 'admin' ? undefined : id,
    searchText,
  });
  const agents = useLiveList(
    longestWord ? narrowToValue(source, longestWord) : null,
  );
  if (!longestWord) return queue;
  if (!agents.data) return {...agents, data: undefined};

  const agentIds = new Set(
    agents.data
      .filter(agent => hasAllValues(source, agent))
      .map(agent => agent.id),
  );
  return {
    ...queue,
    data: queue.data?.filter(item =>
      matchesQueueSearch(getFacts(item), searchText, agentIds),
    ),
  };
}
