/** Rejects if `promise` has not settled within `timeoutMs`. */
export function awaitWithTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No result within ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Runs `processItem` on each of `items` in order, at most `concurrency` at a time. */
export async function processConcurrently<Item>(
  items: readonly Item[],
  concurrency: number,
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  const sharedIterator = items.values();
  const runWorker = async () => {
    for (const item of sharedIterator) await processItem(item);
  };
  await Promise.all(Array.from({length: concurrency}, runWorker));
}

/** Returns a function that runs the tasks of one `key` in sequence, and those of different keys concurrently. */
export function createKeyedQueue() {
  const lastTasks = new Map<string, Promise<unknown>>();
  return <Result>(key: string, runTask: () => Promise<Result>) => {
    const previousTask = lastTasks.get(key) ?? Promise.resolve();
    const task = previousTask.then(runTask, runTask);
    lastTasks.set(key, task);
    return task;
  };
}
