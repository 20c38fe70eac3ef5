import type {LiveResult} from '@api/useLive';
import type {Transaction} from '@contract';
import {useLiveTransaction} from '@shared/activity/useActivity';

import {applyCashReport} from './cash-reports.store';
import {useLocalCash} from './useLocalCash';

/**
 * The later of the live transaction and `knownCopy`, with this phone's cash report and answer applied.
 * A `null` `transactionId` starts no listener.
 * `shownResult` is a checkout's result that is on screen. It counts as reported before its report is queued.
 */
export function useCurrentTransaction(
  transactionId: string | null,
  knownCopy: Transaction | undefined,
  shownResult?: Transaction,
): LiveResult<Transaction | null> {
  const live = useLiveTransaction(transactionId);
  const applyLocalCash = useLocalCash();
  const isLiveStale =
    knownCopy && (live.data?.updated_at ?? 0) < knownCopy.updated_at;
  const latest = isLiveStale ? knownCopy : live.data;
  const report = shownResult && {
    status: shownResult.status,
    seenAt: shownResult.updated_at,
  };
  // The report is applied first, so that it cannot overwrite a failed answer's `cash_paise: null`.
  return {
    ...live,
    data: latest && applyLocalCash(applyCashReport(latest, report)),
  };
}
