import {useState} from 'react';

import {useCallQuery} from '@api/useCall';
import type {TopupPayee} from '@contract';
import {useProfile} from '@providers/profile.context';

/** Whom a bank deposit is paid to: the agent's distributor, unless there is none or they choose the company. */
export function useDepositPayee(initialPayee: TopupPayee) {
  const hasParent = useProfile().parent_id !== null;
  const distributorQuery = useCallQuery(
    'getTopupDistributor',
    hasParent ? {} : null,
  );
  const [chosenPayee, choosePayee] = useState(initialPayee);
  const canChoose = hasParent && distributorQuery.data?.distributor !== null;
  const payee: TopupPayee = canChoose ? chosenPayee : 'company';
  return {payee, canChoose, choosePayee, distributorQuery};
}
