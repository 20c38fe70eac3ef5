import type {CompanyEntry, JournalTotals} from '@contract';

import {defineCollection} from './collection';

export const companyEntriesCollection =
  defineCollection<CompanyEntry>('companyEntries');
export const journalMonthsCollection =
  defineCollection<JournalTotals>('journalMonths');
