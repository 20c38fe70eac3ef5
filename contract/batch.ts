import {z} from 'zod';

import type {RefusalDetails} from './refusals';

/** The app sends a long list in calls of this many items, and shows its progress between them. */
export const BATCH_SIZE = 25;

export function createBatchSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.array(itemSchema).min(1).max(BATCH_SIZE);
}

export interface BatchResult {
  /** For each item, in order: why it was refused, or `null` if it is done. */
  refusals: (RefusalDetails | null)[];
}

export function splitIntoBatches<Item>(
  items: Item[],
  batchSize = BATCH_SIZE,
): Item[][] {
  return Array.from({length: Math.ceil(items.length / batchSize)}, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
