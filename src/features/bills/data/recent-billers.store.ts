import type {BillerSummary} from '@contract';
import {createUserStore} from '@store/persisted.store';

const MAX_RECENT_BILLER_COUNT = 3;

/** Newest first. It holds nothing about customers. */
export const useRecentBillersStore = createUserStore<{
  billers: BillerSummary[];
}>('recent-billers', {billers: []});

export function recordBillerUse({
  id,
  name,
  category,
  state,
}: BillerSummary): void {
  useRecentBillersStore.setState(({billers}) => ({
    billers: [
      {id, name, category, state},
      ...billers.filter(biller => biller.id !== id),
    ].slice(0, MAX_RECENT_BILLER_COUNT),
  }));
}
