import {useCallQuery} from '@api/useCall';
import type {Payout} from '@contract';

/** For admins: the name on the account of `payout`, and whether it is accepted as the agent's. */
export function usePayoutHolder({id, queue_reason}: Payout) {
  return useCallQuery(
    'getPayoutHolder',
    {payout_id: id},
    {revision: queue_reason},
  );
}
