import pMap from 'p-map';

import type {BatchResult, RefusalDetails} from '@contract';

import {Refusal} from './refusal';

/** Runs `processItem` on each of `items`. A refusal is reported for its item and stops no other. */
export async function runBatch<Item>(
  items: Item[],
  processItem: (item: Item) => Promise<void>,
  options: {concurrency: number},
): Promise<BatchResult> {
  const findRefusal = async (item: Item) => {
    try {
      await processItem(item);
      return null;
    } catch (error) {
      if (error instanceof Refusal) return error.details as RefusalDetails;
      throw error;
    }
  };
  return {refusals: await pMap(items, findRefusal, options)};
}
