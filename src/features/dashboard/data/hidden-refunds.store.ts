import {createUserStore} from '@store/persisted.store';

/** The refunded payouts whose notice the agent has hidden. */
export const useHiddenRefundsStore = createUserStore<{payoutIds: string[]}>(
  'hidden-payout-refunds',
  {payoutIds: []},
);
