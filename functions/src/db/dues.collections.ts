import type {Dues, DuesEntry} from '@contract';

import {defineCollection} from './collection';

export const duesCollection = defineCollection<Dues>('dues');
export const duesEntriesCollection = defineCollection<DuesEntry>('duesEntries');
