/** Drives the component that `index.js` registers. */
import {
  act,
  configure,
  fireEvent,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {AppRegistry, DeviceEventEmitter} from 'react-native';

import {queryClient} from '@api/query-client';
import {endSession} from '@api/sign-out';
import {authScreens} from '@features/auth';
import {i18n} from '@i18n/i18n';
import {SCREENS_BY_ROLE} from '@navigation/screens';

import {mockFirebaseFetch} from './mock-fetch';

configure({asyncUtilTimeout: 30_000});

// Garbage collection timers would keep Jest from exiting.
queryClient.setQueryDefaults([], {gcTime: Infinity});

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../../index');
const [registeredName, getRoot] = registerComponent.mock.lastCall;
const Root = getRoot();

export {registeredName};

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name}));
}

export async function enterPin() {
  for (const digit of '2580') await pressButton(digit);
}

export function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** The `navigation` prop of the screen at the bottom of the stack. */
export function getNavigation() {
  const firstScreen =
    screen.UNSAFE_queryByType(authScreens.SignIn) ??
    screen.UNSAFE_getByType(SCREENS_BY_ROLE.retailer.Dashboard);
  return firstScreen.props.navigation;
}

export function waitUntilLoaded() {
  return waitFor(() => {
    expect(queryClient.isFetching()).toBe(0);
    expect(screen.queryAllByLabelText(i18n.t('common.loading')).length).toBe(0);
  });
}

export async function openScreen(route, params) {
  await act(async () => getNavigation().navigate(route, params));
  await waitUntilLoaded();
}

export async function launchApp() {
  await renderAsync(<Root />);
  await screen.findByRole('button', {name: i18n.t('auth.signIn')});
}

/** Remounts the app without reloading its JavaScript, as Android does for a new activity. */
export async function recreateActivity() {
  await screen.unmountAsync();
  await renderAsync(<Root />);
}

export async function signIn(role) {
  mockFirebaseFetch(role);
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '9000000001');
  fireEvent.changeText(screen.getByLabelText('Password'), 'sample-password');
  await pressButton(i18n.t('auth.signIn'));
  await enterPin();
  await waitFor(getNavigation);
  await waitUntilLoaded();
}

export async function closeApp() {
  await act(() => endSession());
  await screen.unmountAsync();
  queryClient.clear();
}
