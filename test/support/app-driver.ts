import {readFile} from 'node:fs/promises';

import {expect} from '@playwright/test';

import {getFunctionName, isDedicatedFunction} from '@contract';
import {getFunctionsUrl} from '@dev/send-dev-command';

import {TEST_PORTS} from './ports';
import {auditScreen, loadScreenshotFonts} from './screen-audit';

/** Runs in the page: every value in localStorage and in the app's IndexedDB databases. */
async function dumpBrowserStorage() {
  const awaitRequest = request =>
    new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
  const values = Object.values(localStorage);
  for (const {name} of await indexedDB.databases()) {
    const database = await awaitRequest(indexedDB.open(name));
    for (const storeName of database.objectStoreNames) {
      values.push(
        await awaitRequest(
          database.transaction(storeName).objectStore(storeName).getAll(),
        ),
      );
    }
    database.close();
  }
  return JSON.stringify(values);
}

function isCallRequest(request, name) {
  return (
    request.url().endsWith(`/${getFunctionName(name)}`) &&
    (isDedicatedFunction(name) || request.postDataJSON()?.data.name === name)
  );
}

/** Drives the app as a user does. A string name must match exactly; use a RegExp for a part. */
export function createAppDriver(
  page,
  functionsUrl = getFunctionsUrl(TEST_PORTS),
) {
  const phone = page.locator('#phone');
  // A sheet or the lock is rendered after the screen that it covers.
  const getTopmost = locator => locator.filter({visible: true}).last();
  const getByRole = (role, name) =>
    getTopmost(phone.getByRole(role, {name, exact: true}));

  const app = {
    page,
    getByRole,
    getButton: name => getByRole('button', name),
    getField: label => getTopmost(phone.getByLabel(label, {exact: true})),
    /** Visible text that contains `text`. */
    getText: text => getTopmost(phone.getByText(text)),
    getByTestId: testId => getTopmost(phone.getByTestId(testId)),
    tap: (name, role = 'button') => getByRole(role, name).click(),
    fill: (label, text) => app.getField(label).fill(text),
    expectText: text => expect(app.getText(text)).toBeVisible(),
    expectNoText: text => expect(app.getText(text)).toBeHidden(),
    async select(fieldLabel, optionLabel) {
      await app.tap(new RegExp(`^${fieldLabel}:`));
      await phone
        .getByRole('dialog', {name: fieldLabel, exact: true})
        .getByRole('radio', {name: optionLabel, exact: true})
        .click();
      await expect(
        phone.getByRole('dialog', {name: fieldLabel, exact: true}),
      ).toBeHidden();
    },
    async enterPin(pin) {
      for (const digit of pin) await app.tap(digit);
    },
    async launch() {
      await page.goto('/');
      await app.expectText('Khidki');
    },
    /** Signs in without the form, and waits for the Dashboard. It also switches accounts. */
    async signIn({mobile, password, pin, name}) {
      if (page.url() === 'about:blank') await app.launch();
      await page.evaluate(login => window.khidkiDev.switchAccount(login), {
        mobile,
        password,
        pin,
      });
      await app.expectDashboard({name});
    },
    async expectDashboard({name}) {
      await app.expectText(`Namaste, ${name}`);
      // The emulator can miss a write that arrives while it is adding a listener.
      await expect(phone.locator('[role=progressbar]')).toHaveCount(0);
    },
    async restartAndUnlock({pin}) {
      await page.reload();
      await app.enterPin(pin);
      await app.getByTestId('lock').waitFor({state: 'hidden'});
    },
    /** Restarts the app under `page.clock`. A running app could see the clock at zero, and lock itself. */
    async restartWithFakeClock(user) {
      await page.clock.install();
      await app.restartAndUnlock(user);
    },
    setDeviceSwitch: (name, value) =>
      page.evaluate(pair => window.khidkiDev.setSwitch(...pair), [name, value]),
    async setOffline(isOffline) {
      if (isOffline) await loadScreenshotFonts(page);
      await page.context().setOffline(isOffline);
    },
    /** Passes the next request to callable `name` to a Playwright route handler. */
    interceptNextCall(name, handleRoute) {
      let isIntercepted = false;
      return page.route(`${functionsUrl}/${getFunctionName(name)}`, route => {
        if (isIntercepted || !isCallRequest(route.request(), name))
          return route.fallback();
        isIntercepted = true;
        return handleRoute(route);
      });
    },
    waitForCallResponse: name =>
      page.waitForResponse(response => isCallRequest(response.request(), name)),
    dropNextRequest: name =>
      app.interceptNextCall(name, route => route.abort()),
    dropNextReply: name =>
      app.interceptNextCall(name, async route => {
        await route.fetch();
        await route.abort();
      }),
    /** Taps a button that saves or shares a file, and returns the file. */
    async download(buttonName) {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        app.tap(buttonName),
      ]);
      return {
        name: download.suggestedFilename(),
        content: await readFile(await download.path()),
      };
    },
    /** Picks `file` (`{name, mimeType, buffer}`) from the gallery for the photo field `label`. */
    async pickPhoto(label, file) {
      const galleryButton = getByRole('group', label).getByRole('button', {
        name: 'Gallery',
      });
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        galleryButton.click(),
      ]);
      await chooser.setFiles(file);
    },
    dumpStorage: () => page.evaluate(dumpBrowserStorage),
    auditScreen: name => auditScreen(page, name),
  };
  return app;
}
