import {SECOND_MS} from '@contract';

import {awaitWithTimeout} from './async';

/** A task that hangs delays the next one by at most this. */
const MAX_WAIT_MS = 5 * SECOND_MS;

/** Runs tasks that share a key in order. It reduces contention; it is not a lock. */
export class KeyedQueue {
  private readonly lastTasks = new Map<string, Promise<unknown>>();

  async runTask<Result>(
    key: string,
    task: () => Promise<Result>,
  ): Promise<Result> {
    const previous = this.lastTasks.get(key);
    const current = previous
      ? awaitWithTimeout(previous, MAX_WAIT_MS).then(task, task)
      : task();
    this.lastTasks.set(key, current);
    try {
      return await current;
    } finally {
      if (this.lastTasks.get(key) === current) this.lastTasks.delete(key);
    }
  }
}
