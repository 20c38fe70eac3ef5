import {useQueries} from '@tanstack/react-query';

import {callFunction} from '@api/call';
import {getQueryScope} from '@api/query-client';
import {PAGE_SIZE} from '@config/app.config';

/** This month's volume in paise by user id, for the ids that have loaded. It makes one call per page of `userIds`. */
export function useMonthVolumes(userIds: string[]) {
  const pages = Array.from(
    {length: Math.ceil(userIds.length / PAGE_SIZE)},
    (_, index) => userIds.slice(index * PAGE_SIZE, (index + 1) * PAGE_SIZE),
  );
  const results = useQueries({
    queries: pages.map(user_ids => ({
      queryKey: [getQueryScope(false), 'getDownlineVolumes', user_ids],
      queryFn: () => callFunction('getDownlineVolumes', {user_ids}),
    })),
  });
  return {
    paiseByUserId: new Map(
      results.flatMap(({data}) => Object.entries(data ?? {})),
    ),
    error: results.find(({error, data}) => error && !data)?.error,
  };
}
