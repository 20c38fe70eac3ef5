import pTimeout from 'p-timeout';

import {SECOND_MS} from '@contract';

/** A task that hangs delays the next one by at most this. */
const MAX_TURN_MS = 5 * SECOND_MS;

/** Runs tasks that share a key in order. It reduces contention; it is not a lock. */
export class KeyedQueue {
  private readonly lastTurns = new Map<string, Promise<unknown>>();

  runTask<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const previousTurn = this.lastTurns.get(key) ?? Promise.resolve();
    const result = previousTurn.then(task);
    const turn: Promise<unknown> = previousTurn
      .then(() => pTimeout(result, {milliseconds: MAX_TURN_MS}))
      // The task's own caller receives its error.
      .catch(() => undefined)
      .finally(() => {
        if (this.lastTurns.get(key) === turn) this.lastTurns.delete(key);
      });
    this.lastTurns.set(key, turn);
    return result;
  }
}
