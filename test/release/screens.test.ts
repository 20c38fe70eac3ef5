import {HOUR_MS} from '@contract';
import {DEV_PROJECT_ID} from '@dev/environment';
import {
  createAgentRecords,
  createFixtureRecords,
  createFixtureUsers,
} from '@test/support/calls/call-fixture';
import {createManualClock} from '@test/support/manual-clock';
import {buildRouteParams} from '@test/support/route-params';

import {setUpPhone} from './phone/phone';
import {setUpReleaseServer} from './release-server';

/** A dotted name that is not part of an email address or URL, or an unfilled placeholder. */
const RAW_KEY = /(?<![\w@/.])[a-z][A-Za-z]+(\.[A-Za-z_]+)+(?![\w@])|\{\{/g;

const LANGUAGES = [
  {
    code: 'en',
    name: 'English',
    script: /[A-Za-z]/,
    loading: 'Loading',
    loadFailed: 'Could not load',
    forgotPin: 'Forgot PIN',
    sendOtp: 'Send OTP',
    update: 'Update Khidki',
  },
  {
    code: 'hi',
    name: 'हिन्दी',
    script: /\p{Script=Devanagari}/u,
    loading: 'लोड हो रहा है',
    loadFailed: 'लोड नहीं हो सका',
    forgotPin: 'PIN भूल गए',
    sendOtp: 'OTP भेजें',
    update: 'खिड़की अपडेट करें',
  },
];

const clock = createManualClock(new Date(Date.now() - HOUR_MS).toISOString());
const server = {...setUpReleaseServer({clock}), projectId: DEV_PROJECT_ID};
const phone = setUpPhone();
let users, routeParamsByUser;

async function createRecordsUntilNow(createRecords, owner) {
  // `createRecords` advances the clock by an hour.
  clock.set(new Date(Date.now() - HOUR_MS).toISOString());
  return {owner, ...(await createRecords(server, {...users, owner}))};
}

beforeAll(async () => {
  users = await createFixtureUsers(server);
  const fixture = {
    server,
    ...users,
    ...(await createRecordsUntilNow(createFixtureRecords, users.owner)),
  };
  const retailerParams = await buildRouteParams(fixture);
  const distributorParams = await buildRouteParams({
    ...fixture,
    ...(await createRecordsUntilNow(createAgentRecords, users.distributor)),
  });
  const {DuesDetails, DuesPayment, Retailer, SendAmount, TopupReview} =
    retailerParams;
  routeParamsByUser = {
    owner: retailerParams,
    admin: retailerParams,
    distributor: {
      ...distributorParams,
      DuesDetails,
      DuesPayment,
      Retailer,
      SendAmount,
      TopupReview,
    },
  };
});

async function chooseLanguage(language) {
  await phone.tap('Language: English');
  await phone.tap(language.name, 'radio');
}

function expectScreenTranslated(language, screenName) {
  const text = phone.readScreen();
  expect({screenName, rawKeys: text.match(RAW_KEY)}).toEqual({
    screenName,
    rawKeys: null,
  });
  expect(text).toMatch(language.script);
  expect(text).not.toContain(language.loadFailed);
}

async function expectEveryScreenTranslated(language, routeParams) {
  const navigation = phone.getNavigation();
  const {routeNames, routes} = navigation.getState();
  for (const route of routeNames) {
    navigation.navigate(route, routeParams[route]);
    await phone.waitUntil(
      `route ${route}`,
      () => phone.getRouteName() === route,
    );
    await phone.expectNoText(language.loading);
    expectScreenTranslated(language, route);
    navigation.popTo(routes[0].name);
    await phone.waitUntil(
      'the first screen',
      () => phone.getRouteName() === routes[0].name,
    );
  }
}

describe.each(LANGUAGES)('in $name, no raw key is on any screen', language => {
  test('before sign-in', async () => {
    phone.launch();
    await chooseLanguage(language);
    await expectEveryScreenTranslated(language, routeParamsByUser.owner);
  });

  test.each([
    ['a retailer', 'owner'],
    ['a distributor', 'distributor'],
    ['an admin', 'admin'],
  ])('of %s', async (_role, userKey) => {
    await phone.signIn(users[userKey]);
    await phone.tap('Profile');
    await chooseLanguage(language);
    await expectEveryScreenTranslated(language, routeParamsByUser[userKey]);
  });
});

describe.each(LANGUAGES)(
  'in $name, no raw key is on a screen that has no route:',
  language => {
    /** Restarts the app on a phone that is set to `language`, and waits for the PIN pad. */
    async function restartInLanguage() {
      phone.device.languageCodes = [language.code];
      phone.launch();
      await phone.expectText(language.forgotPin);
    }

    test('the PIN after the password', async () => {
      await phone.submitPassword(users.owner);
      await phone.expectText('Forgot PIN');
      await restartInLanguage();
      expectScreenTranslated(language, 'PIN');
    });

    test('the lock', async () => {
      await phone.signIn(users.owner);
      await restartInLanguage();
      expectScreenTranslated(language, 'lock');
    });

    test('Forgot PIN', async () => {
      await phone.signIn(users.owner);
      await restartInLanguage();
      await phone.tap(language.forgotPin);
      await phone.expectText(language.sendOtp);
      expectScreenTranslated(language, 'Forgot PIN');
    });

    test('Update', async () => {
      // Other test files share the settings, and their app's version is above this minimum.
      await server.db
        .doc('settings/business')
        .set({min_app_version: '1.0.0'}, {merge: true});
      await phone.signIn(users.owner);
      phone.device.appVersion = '0.9.0';
      await restartInLanguage();
      await phone.enterPin(users.owner.pin);
      await phone.expectText(language.update);
      await phone.expectNoText(language.forgotPin);
      expectScreenTranslated(language, 'Update');
    });
  },
);
