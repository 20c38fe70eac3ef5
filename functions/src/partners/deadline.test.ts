import {runWithDeadline, SUBMIT_TIMEOUT_MS} from './deadline';

jest.useFakeTimers();

test('an adapter that stalls for six minutes finds its signal aborted', async () => {
  const send = jest.fn();
  const call = runWithDeadline(Date, SUBMIT_TIMEOUT_MS, async ({signal}) => {
    await new Promise(resolve => setTimeout(resolve, 6 * 60_000));
    if (!signal.aborted) send();
  }).catch(error => error.name);

  await jest.runAllTimersAsync();

  expect(await call).toBe('TimeoutError');
  expect(send).not.toHaveBeenCalled();
});
