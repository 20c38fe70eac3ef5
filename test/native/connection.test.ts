import NetInfo from '@react-native-community/netinfo';
import {act, screen} from '@testing-library/react-native';

import {useSessionStore} from '@store/session.store';

import {mockConnection} from './support/mock-connection';
import {mockFirebaseFetch} from './support/mock-fetch';
import {enableNetwork} from './support/mock-firestore';
import {
  closeApp,
  enterPin,
  expectText,
  fillField,
  launchApp,
  openScreen,
  pressText,
  setOffline,
  signIn,
  submitPassword,
} from './support/phone-app';

const SLOW_LOAD_MS = 6000;

async function passSlowLoadDelay(openLoadingScreen) {
  jest.useFakeTimers({advanceTimers: true});
  await openLoadingScreen();
  await screen.findAllByLabelText('Loading');
  await act(() => jest.advanceTimersByTimeAsync(SLOW_LOAD_MS));
  jest.useRealTimers();
}

beforeEach(launchApp);
afterEach(closeApp);

it('a slow load names the weak signal, and Try again sends a new request', async () => {
  await signIn('retailer');
  mockConnection.state = 'stalled';
  await passSlowLoadDelay(() => pressText('Certificate'));
  await expectText('Still loading. The signal may be weak.');

  mockConnection.state = 'connected';
  await pressText('Try again');

  await expectText('KSAMPLE0003');
});

it('a database that does not answer after the PIN offers Try again and Sign out', async () => {
  mockFirebaseFetch('retailer');
  await submitPassword();
  await expectText('Enter your PIN');
  mockConnection.state = 'database_stalled';
  await passSlowLoadDelay(enterPin);
  await expectText('Try again');

  await pressText('Sign out');

  await expectText('Forgot password');
});

it('offline, a field stays editable and only submitting is off', async () => {
  await signIn('retailer');
  await openScreen('PayoutAccount');

  await setOffline(true);
  await fillField('IFSC', 'SBIN0001234');

  expect(screen.getByLabelText('IFSC')).toHaveDisplayValue('SBIN0001234');
  expect(screen.getAllByRole('button').at(-1)).toBeDisabled();
});

it('Forgot PIN keeps its OTP step when the signal drops', async () => {
  await signIn('retailer');
  await act(async () => useSessionStore.setState({isLocked: true}));
  await pressText('Forgot PIN');
  await fillField('Password', 'sample-password');
  await pressText('Send OTP');
  await screen.findByLabelText('OTP');
  await fillField('OTP', '123456');

  await setOffline(true);
  await setOffline(false);

  expect(screen.getByLabelText('OTP')).toHaveDisplayValue('123456');
});

it('Firestore reconnects when the phone changes network, and not otherwise', async () => {
  const [reportState] = NetInfo.addEventListener.mock.calls[0];
  const report = state =>
    act(async () => reportState({isConnected: true, ...state}));
  await report({type: 'wifi', details: {ipAddress: '192.0.2.1', strength: 90}});
  enableNetwork.mockClear();

  await report({type: 'wifi', details: {ipAddress: '192.0.2.1', strength: 40}});
  await report({type: 'cellular', details: {carrier: 'Sample'}});

  expect(enableNetwork).toHaveBeenCalledTimes(1);
});
