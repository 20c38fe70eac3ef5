import type {Transaction} from '@contract';
import {createUserStore} from '@store/persisted.store';

import {mergeTransactions} from './merge-transactions';

export interface SavedHistory {
  /** Newest first. */
  transactions: Transaction[];
  /** The latest `updated_at` that the sync has received; `null` if the list must be read whole. */
  syncedUntil: number | null;
  /** When the server last confirmed the list, by the phone's clock; 0 if it never has. */
  savedAt: number;
}

export const useSavedHistoryStore = createUserStore<SavedHistory>('history', {
  transactions: [],
  syncedUntil: null,
  savedAt: 0,
});

/** Saves a callable's result, which the sync may not receive before the signal drops. */
export function addToSavedHistory(transaction: Transaction): void {
  useSavedHistoryStore.setState(({transactions, savedAt}) => ({
    savedAt: savedAt || Date.now(),
    transactions: mergeTransactions(transactions, [transaction]),
  }));
}
