import type {
  DailyTotals,
  JournalEntry,
  JournalTotals,
  LedgerEntry,
  Wallet,
} from '@contract';

import {defineCollection} from './collection';

export const walletsCollection = defineCollection<Wallet>('wallets');
export const ledgerCollection = defineCollection<LedgerEntry>('ledger');
export const dailyTotalsCollection =
  defineCollection<DailyTotals>('dailyTotals');
export const journalCollection = defineCollection<JournalEntry>('journal');
export const journalTotalsCollection =
  defineCollection<JournalTotals>('journalTotals');
