import {useCallQuery} from '@api/useCall';
import {MINUTE_MS} from '@contract';

/** What the connected partners offer and require; `undefined` until it has loaded once. */
export function useCapabilities() {
  return useCallQuery(
    'getCapabilities',
    {},
    {
      isSaved: true,
      staleTime: 10 * MINUTE_MS,
      reloadOnRefusal: 'enrolment_required',
    },
  ).data;
}
