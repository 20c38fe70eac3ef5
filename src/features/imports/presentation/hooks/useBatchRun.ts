import {useState} from 'react';

import type {BatchResult, RefusalDetails} from '@contract';

export interface BatchRun {
  totalCount: number;
  doneCount: number;
  refusals: RefusalDetails[];
  isRunning: boolean;
  /** What stopped the run before its last batch. */
  error: unknown;
}

/** Sends batches one after another and tracks their progress. `onFinish` also runs after an error. */
export function useBatchRun(onFinish: () => void) {
  const [run, setRun] = useState<BatchRun | null>(null);

  /** Settles with the first batch, so that the PIN sheet shows a wrong PIN and then closes. */
  async function startRun<Item>(
    batches: Item[][],
    sendBatch: (batch: Item[]) => Promise<BatchResult>,
  ): Promise<void> {
    const [firstBatch = [], ...laterBatches] = batches;
    const totalCount = batches.flat().length;
    const outcomes = (await sendBatch(firstBatch)).refusals;

    const reportProgress = (isRunning: boolean, error: unknown = null) =>
      setRun({
        totalCount,
        doneCount: outcomes.filter(refusal => refusal === null).length,
        refusals: outcomes.filter(refusal => refusal !== null),
        isRunning,
        error,
      });

    async function sendLaterBatches(): Promise<void> {
      try {
        for (const batch of laterBatches) {
          reportProgress(true);
          outcomes.push(...(await sendBatch(batch)).refusals);
        }
        reportProgress(false);
      } catch (error) {
        reportProgress(false, error);
      }
      onFinish();
    }
    void sendLaterBatches();
  }

  return {run, startRun};
}
