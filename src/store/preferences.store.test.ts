import {LANGUAGES} from '@contract';

jest.mock('@services/storage/storage', () => ({appStorage: {setItem() {}}}));

async function startWithPhoneLanguages(languageCodes) {
  jest.resetModules();
  const {i18n, initializeTranslations} = await import('@i18n/i18n');
  const store = await import('./preferences.store');
  initializeTranslations();
  store.initializeLanguage(languageCodes);
  return {i18n, store};
}

test("the phone's first supported language is used", async () => {
  const {i18n} = await startWithPhoneLanguages(['ur', 'hi', 'en']);
  expect(i18n.t('auth.signIn')).toBe('साइन इन करें');
});

test('a phone with no supported language gets English', async () => {
  const {i18n} = await startWithPhoneLanguages(['ur']);
  expect(i18n.language).toBe('en');
});

test("the user's choice overrides the phone's language", async () => {
  const {i18n, store} = await startWithPhoneLanguages(['hi']);
  store.setLanguage('en');
  expect(i18n.language).toBe('en');
});

test('a chosen language is replaced only while it is unavailable', async () => {
  const {i18n, store} = await startWithPhoneLanguages([]);
  store.setLanguage('hi');
  store.setAvailableLanguages(['en']);
  expect(i18n.language).toBe('en');
  store.setAvailableLanguages(LANGUAGES);
  expect(i18n.language).toBe('hi');
});
