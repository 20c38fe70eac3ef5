import {expect, test} from '@test/support/browser-test';
import {getMidnightDelayMs} from '@test/support/ist-midnight';

/** Runs in the page. */
async function readPageState() {
  return {
    storedValue: localStorage.getItem('sample'),
    hasDatabase: (await indexedDB.databases()).some(
      ({name}) => name === 'sample',
    ),
    hasCache: await caches.has('sample'),
    isOnline: navigator.onLine,
    hasInitScript: 'sample' in window,
    isClockBehind: Date.now() < Date.parse('2020-01-01'),
    width: innerWidth,
  };
}

const CHANGES = {
  'changed storage, network and viewport': async ({page}) => {
    await page.evaluate(async () => {
      localStorage.setItem('sample', 'value');
      await new Promise(
        resolve => (indexedDB.open('sample').onsuccess = resolve),
      );
      await caches.open('sample');
    });
    await page.addInitScript('window.sample = true');
    await page.setViewportSize({width: 320, height: 640});
    await page.context().setOffline(true);
  },
  'a fake clock': ({page}) => page.clock.setSystemTime('2019-01-01'),
};

for (const [name, applyChange] of Object.entries(CHANGES)) {
  test.describe(name, () => {
    test.describe.configure({mode: 'serial'});
    let initialState;

    test('a test applies the change', async ({app}) => {
      await app.launch();
      initialState = await app.page.evaluate(readPageState);
      await applyChange(app);
      expect(await app.page.evaluate(readPageState)).not.toEqual(initialState);
    });

    test("the worker's next test starts without it", async ({app}) => {
      await app.launch();
      expect(await app.page.evaluate(readPageState)).toEqual(initialState);
    });
  });
}

test('a journey that would start just before IST midnight waits for it', () => {
  const getDelayMs = time =>
    getMidnightDelayMs(Date.parse(`2027-03-31T${time}+05:30`));
  expect(['23:58:59', '23:59:30', '00:00:00'].map(getDelayMs)).toEqual([
    0, 30_000, 0,
  ]);
});
