import {useCallQuery} from '@api/useCall';

/** Never stale, because the fields must not change while the form is open. */
export function useBiller(billerId: string) {
  return useCallQuery(
    'getBiller',
    {biller_id: billerId},
    {staleTime: Infinity},
  );
}
