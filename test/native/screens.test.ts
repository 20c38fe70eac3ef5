import {act, screen} from '@testing-library/react-native';

import {authScreens} from '@features/auth';
import {i18n} from '@i18n/i18n';
import {SCREENS_BY_ROLE} from '@navigation/screens';

import {expectNoRawText} from './support/raw-text';
import {
  closeApp,
  getNavigation,
  launchApp,
  openScreen,
  signIn,
} from './support/phone-app';
import {SCREEN_CASES} from './support/screen-cases';

const SCREENS_BY_USER = {visitor: authScreens, ...SCREENS_BY_ROLE};

it('has one case for each registered route', () => {
  const routes = Object.values(SCREENS_BY_USER).flatMap(Object.keys);
  expect(new Set(Object.keys(SCREEN_CASES))).toEqual(new Set(routes));
});

describe.each(Object.entries(SCREENS_BY_USER))('%s', (role, screens) => {
  beforeAll(async () => {
    await launchApp();
    if (role !== 'visitor') await signIn(role);
  });
  afterEach(() =>
    act(async () => {
      if (getNavigation().getState().index > 0) getNavigation().popToTop();
    }),
  );
  afterAll(closeApp);

  it.each(Object.keys(screens))('renders %s', async route => {
    const [expectedText, params] = SCREEN_CASES[route];
    await openScreen(route, params);
    await screen.findAllByText(expectedText, {exact: false});
    expect(
      screen.queryByText(i18n.t('common.loadFailed')),
    ).not.toBeOnTheScreen();
    expectNoRawText();
  });
});
