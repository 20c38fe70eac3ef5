import {KeyedQueue} from './keyed-queue';

let queue;

beforeEach(() => {
  jest.useFakeTimers({now: 0});
  queue = new KeyedQueue();
});

afterEach(() => jest.useRealTimers());

const sleep = durationMs =>
  new Promise(resolve => setTimeout(resolve, durationMs));

/** Queues a task under `key` and returns the time at which it starts. */
async function getStartTime(key) {
  const startTime = queue.runTask(key, async () => Date.now());
  await jest.runAllTimersAsync();
  return startTime;
}

test('a task starts after the earlier tasks with its key', async () => {
  void queue.runTask('wallet', () => sleep(100));
  void queue.runTask('wallet', () => sleep(100));
  expect(await getStartTime('wallet')).toBe(200);
});

test('a task does not wait for another key', async () => {
  void queue.runTask('wallet', () => sleep(100));
  expect(await getStartTime('other wallet')).toBe(0);
});

test('a failed task rejects for its own caller only', async () => {
  const outcomes = await Promise.allSettled([
    queue.runTask('wallet', () => Promise.reject(new Error('Sample failure'))),
    queue.runTask('wallet', async () => null),
  ]);
  expect(outcomes.map(({status}) => status)).toEqual(['rejected', 'fulfilled']);
});

test('a task that hangs delays the next by five seconds', async () => {
  void queue.runTask('wallet', () => new Promise(() => {}));
  expect(await getStartTime('wallet')).toBe(5000);
});
