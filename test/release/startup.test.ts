import {statSync} from 'node:fs';

import {getLanguageNames, LANGUAGES} from '@contract';

import {setUpPhone} from './phone/phone';

/** Another catalogue, Firestore, zod or Reanimated would exceed it. */
const MAX_STARTUP_BYTES = 1_500_000;
const MAX_BUNDLE_BYTES = 7_200_000;

const phone = setUpPhone();

test('the bundle is within its size budget', () => {
  const {size} = statSync(process.env.KHIDKI_RELEASE_BUNDLE);
  expect(size).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
});

test('Sign in shows before the other languages and the large libraries are evaluated', async () => {
  phone.launch();
  await phone.expectText('Forgot password');
  expect(phone.countEvaluatedBytes()).toBeLessThan(MAX_STARTUP_BYTES);
});

test.each(LANGUAGES)(
  'a phone set to %s starts in that language',
  async language => {
    phone.device.languageCodes = [language];
    phone.launch();
    await phone.expectText(getLanguageNames(language).name);
  },
);
