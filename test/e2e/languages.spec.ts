import {getLanguageNames, LANGUAGES} from '@contract';
import {expect, test} from '@test/support/browser-test';

function setPhoneLanguages(app, languageTags) {
  return app.page.addInitScript(
    value => Object.defineProperty(navigator, 'languages', {value}),
    languageTags,
  );
}

test("the app starts in the phone's language @languages", async ({app}) => {
  await setPhoneLanguages(app, ['ur-IN', 'hi-IN', 'en-IN']);
  await app.page.goto('/');
  await expect(app.getButton('साइन इन करें')).toBeVisible();
});

test('a language chosen before sign-in survives a restart @languages', async ({
  app,
}) => {
  await app.launch();
  await app.tap('Language: English');
  for (const language of LANGUAGES)
    await expect(
      app.getByRole('radio', getLanguageNames(language).name),
    ).toBeInViewport();
  await app.auditScreen('language-picker');
  await app.tap('हिन्दी', 'radio');
  await expect.poll(app.dumpStorage).toMatch(/language\W+hi\b/);
  await app.page.reload();
  await expect(app.getButton('साइन इन करें')).toBeVisible();
});

test('an admin on a Tamil phone gets English, and is offered Hindi only @languages', async ({
  app,
  server,
}) => {
  await setPhoneLanguages(app, ['ta-IN']);
  await app.page.goto('/');
  await app.expectText('தமிழ்');
  await app.signIn(await server.createUser({role: 'admin'}));
  await app.tap('Profile');
  await app.tap('Language: English');
  const options = app.getByRole('radiogroup', 'Language').getByRole('radio');
  await expect(options).toHaveText([/English/, /हिन्दी/]);
});
