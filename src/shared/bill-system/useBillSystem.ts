import {useCallQuery} from '@api/useCall';
import {HOUR_MS} from '@contract';

/** The bill system's marks and whether it takes complaints; `undefined` until it has loaded once. */
export function useBillSystem(isEnabled = true) {
  return useCallQuery('getBillSystem', isEnabled ? {} : null, {
    isSaved: true,
    staleTime: HOUR_MS,
  }).data;
}
