import {useSavedHistoryStore} from '@shared/activity/saved-history.store';

import {sumVisit} from './visit';

/** The running total of a visit. It falls if a pending transaction fails. */
export function useVisitTotal(transactionIds: string[] = []) {
  return sumVisit(
    transactionIds,
    useSavedHistoryStore(state => state.transactions),
  );
}
