import type {
  DailyTotals,
  JournalEntry,
  JournalTotals,
  LedgerEntry,
  Wallet,
  WalletMovements,
} from '@contract';

import {defineCollection} from './collection';

export const walletsCollection = defineCollection<Wallet>('wallets');
export const ledgerCollection = defineCollection<LedgerEntry>('ledger');
export const dailyTotalsCollection =
  defineCollection<DailyTotals>('dailyTotals');
export const journalCollection = defineCollection<JournalEntry>('journal');
export const journalTotalsCollection =
  defineCollection<JournalTotals>('journalTotals');

/** `dayBooks/{uid}_{day}`: the part of an agent's IST day that `dailyTotals`, which their distributor reads, does not hold. */
export interface DayBook {
  cash_in_paise?: number;
  cash_out_paise?: number;
  movements?: WalletMovements;
}

export const dayBooksCollection = defineCollection<DayBook>('dayBooks');
