import type {Transaction} from '@contract';
import {createUserStore} from '@store/persisted.store';

/** The last checkout's result, for the duplicate warning. On a weak signal the live list can lag behind it. */
export const useLastResultStore = createUserStore<{
  transaction: Transaction | null;
}>('last-result', {transaction: null});

/** Stores `created_at` by the phone's clock, so the warning also works if that clock is wrong. */
export function recordLastResult(transaction: Transaction): void {
  useLastResultStore.setState({
    transaction: {...transaction, created_at: Date.now()},
  });
}
