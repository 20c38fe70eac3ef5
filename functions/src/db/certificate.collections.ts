import type {Certificate} from '@contract';

import {defineCollection} from './collection';

export const certificatesCollection =
  defineCollection<Certificate>('certificates');

/** `certificateCounters/{year}`: server-only; the source of serial numbers. */
export const certificateCountersCollection = defineCollection<{
  issued_count: number;
}>('certificateCounters');
