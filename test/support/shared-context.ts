import {test as baseTest} from '@playwright/test';

/** Runs in the page. `page.clock` replaces `Date` in the whole context, and cannot be uninstalled. */
const hasRealClock = () => String(Date.now).includes('[native code]');

/** Replaces the pages of `context` with a blank one, and deletes what the app at `origin` stored. */
async function replacePages(context, origin) {
  const usedPages = context.pages();
  // First, because the renderer process exits with its last page.
  const page = await context.newPage();
  await Promise.all(usedPages.map(usedPage => usedPage.close()));
  await context.setOffline(false);
  const session = await context.newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'all',
  });
  await session.detach();
  return page;
}

/**
 * Each test has a new page and empty storage, in a context that the worker's tests share. The
 * renderer keeps the app's compiled code and fonts; Playwright's `reuseContext` would evict them.
 */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  workerState: [({}, provide) => provide({nextPage: null}), {scope: 'worker'}],
  async page({browser, baseURL, workerState}, provide, testInfo) {
    const page =
      workerState.nextPage ?? (await (await browser.newContext()).newPage());
    workerState.nextPage = null;
    await provide(page);

    if (testInfo.status === 'passed' && (await page.evaluate(hasRealClock)))
      workerState.nextPage = await replacePages(page.context(), baseURL);
    else await page.context().close();
  },
  context: ({page}, provide) => provide(page.context()),
});
