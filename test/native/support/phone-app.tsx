/** Drives the component that `index.js` registers. */
import {onlineManager} from '@tanstack/react-query';
import {
  act,
  configure,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import ReactNative, {AppRegistry, DeviceEventEmitter} from 'react-native';

import {queryClient} from '@api/query-client';
import {endSession} from '@api/sign-out';
import {authScreens} from '@features/auth';
import {i18n} from '@i18n/i18n';
import {SCREENS_BY_ROLE} from '@navigation/screens';

import {mockConnection} from './mock-connection';
import {mockFirebaseFetch} from './mock-fetch';

configure({asyncUtilTimeout: 30_000});

// Garbage collection timers would keep Jest from exiting.
queryClient.setQueryDefaults([], {gcTime: Infinity});

const registerComponent = jest.fn(AppRegistry.registerComponent);
jest
  .spyOn(ReactNative, 'AppRegistry', 'get')
  .mockReturnValue({...AppRegistry, registerComponent});
jest.requireActual('../../../index');
const [registeredName, getRoot] = registerComponent.mock.lastCall;
const Root = getRoot();

export {registeredName};

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name}));
}

/** Presses the topmost element with `text`. It is much faster than a query by role. */
export async function pressText(text) {
  await fireEventAsync.press((await screen.findAllByText(text)).at(-1));
}

export function fillField(label, text) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

export function expectText(text) {
  return screen.findAllByText(text, {exact: false});
}

export function setOffline(isOffline) {
  mockConnection.state = isOffline ? 'unreachable' : 'connected';
  return act(async () => onlineManager.setOnline(!isOffline));
}

export async function enterPin() {
  for (const digit of '2580') await pressText(digit);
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
  await screen.findByText(i18n.t('auth.signIn'));
}

/** Remounts the app without reloading its JavaScript, as Android does for a new activity. */
export async function recreateActivity() {
  await screen.unmountAsync();
  await renderAsync(<Root />);
}

export async function submitPassword() {
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '9000000001');
  fireEvent.changeText(screen.getByLabelText('Password'), 'sample-password');
  await pressText(i18n.t('auth.signIn'));
}

export async function signIn(role) {
  mockFirebaseFetch(role);
  await submitPassword();
  await enterPin();
  await waitFor(getNavigation);
  await waitUntilLoaded();
}

export async function closeApp() {
  await setOffline(false);
  await act(() => endSession());
  await screen.unmountAsync();
  queryClient.clear();
}
