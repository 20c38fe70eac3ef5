import type {DailyTotals, LedgerEntry, Wallet} from '@contract';

import {defineCollection} from './collection';

export const walletsCollection = defineCollection<Wallet>('wallets');
export const ledgerCollection = defineCollection<LedgerEntry>('ledger');
export const dailyTotalsCollection =
  defineCollection<DailyTotals>('dailyTotals');
