import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, skipToken, useQuery} from '@tanstack/react-query';
import {getCountFromServer} from 'firebase/firestore';

import {MINUTE_MS} from '@contract';

import {getQueryScope} from './query-client';
import {buildQuery, type ListSource, rethrowReadError} from './sources';
import {useLiveList} from './useLive';

async function fetchCount<Data>(source: ListSource<Data>): Promise<number> {
  const snapshot = await getCountFromServer(buildQuery(source)).catch(
    rethrowReadError,
  );
  return snapshot.data().count;
}

/**
 * The number of documents in `source`; `undefined` until loaded. Firestore has no live count, so
 * a listener follows the documents. If it reaches `listenerLimit`, the server counts instead:
 * whenever the screen gains focus or the followed documents change, and once a minute.
 */
export function useLiveCount<Data extends {id: string}>(
  source: ListSource<Data>,
  listenerLimit?: number,
): number | undefined {
  const ids = useLiveList({...source, limit: listenerLimit}).data?.map(
    ({id}) => id,
  );
  const isAtLimit = ids !== undefined && ids.length === listenerLimit;
  const {data: serverCount} = useQuery({
    queryKey: [getQueryScope(false), 'count', source, isAtLimit && ids],
    queryFn: isAtLimit ? () => fetchCount(source) : skipToken,
    placeholderData: keepPreviousData,
    refetchInterval: MINUTE_MS,
    subscribed: useIsFocused(),
  });
  return isAtLimit ? serverCount : ids?.length;
}
