import {reconnectFirestore} from './firestore-connection';
import {queryClient} from './query-client';

/** Abandons the first loads that are still waiting, and starts them again on a new connection. */
export function restartStalledLoads(): void {
  reconnectFirestore();
  const stalledQueries = queryClient
    .getQueryCache()
    .findAll({type: 'active', fetchStatus: 'fetching'})
    .filter(query => query.state.data === undefined);
  // A refetch would only wait for the first request of a query that has no data.
  for (const {queryKey} of stalledQueries)
    void queryClient.resetQueries({queryKey, exact: true});
}
