import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {AppState, DeviceEventEmitter, NativeModules} from 'react-native';

import {IDLE_LOCK_MS} from '@config/app.config';
import {MINUTE_MS} from '@contract';
import {VolumeChart} from '@shared/charts/VolumeChart';
import {useSessionStore} from '@store/session.store';
import {colors} from '@theme/tokens';

import {name as appName} from '../../app.json';
import {listCallInputs} from './support/mock-fetch';
import {expectNoRawText} from './support/raw-text';
import {
  closeApp,
  enterPin,
  getNavigation,
  launchApp,
  openScreen,
  pressBackButton,
  pressButton,
  recreateActivity,
  registeredName,
  signIn,
  waitUntilLoaded,
} from './support/phone-app';
import {SCREEN_CASES} from './support/screen-cases';

function getRouteName() {
  return getNavigation().getState().routes.at(-1).name;
}

beforeEach(launchApp);
afterEach(closeApp);

describe('index.js', () => {
  it('registers the component that the native apps start', () => {
    expect(registeredName).toBe(appName);
  });

  it('converts class names to native styles', () => {
    expect(screen.getByRole('button', {name: 'Sign in'})).toHaveStyle({
      minHeight: 56,
      flexDirection: 'row',
    });
  });

  it('merges class names with an inline style', () => {
    expect(screen.getByLabelText('Mobile number')).toHaveStyle({
      paddingRight: 12,
      color: colors.ink,
    });
  });

  it('saves the Firebase session in the Keystore', async () => {
    await signIn('retailer');
    expect(
      NativeModules.RNKeychainManager.setGenericPasswordForOptions,
    ).toHaveBeenLastCalledWith(
      expect.objectContaining({storage: 'KeystoreAESGCM_NoAuth'}),
      'firebase:authUser:sample-key:[DEFAULT]',
      expect.stringContaining('sample-refresh-token'),
    );
  });
});

// No layout event fires under Jest, so a sheet never starts its opening animation.
describe('a sheet', () => {
  beforeEach(async () => {
    await openScreen('Register');
    await pressButton(/^State/);
    await screen.findByRole('radio', {name: 'Bihar'});
  });

  it('has no text outside Text', expectNoRawText);

  it('is removed when it closes before its opening animation', async () => {
    await fireEventAsync.press(screen.getByRole('radio', {name: 'Bihar'}));
    expect(screen.queryByRole('radio', {name: 'Bihar'})).not.toBeOnTheScreen();
  });

  it('receives the back button before the navigator', async () => {
    await pressBackButton();
    expect(screen.queryByRole('radio', {name: 'Bihar'})).not.toBeOnTheScreen();
    expect(getRouteName()).toBe('Register');
  });

  it('can scroll its last row above the keyboard', async () => {
    await act(async () =>
      DeviceEventEmitter.emit('keyboardDidShow', {
        endCoordinates: {screenY: 500, height: 300},
      }),
    );
    expect(
      screen.UNSAFE_getByProps({role: 'dialog'}).props.style.paddingBottom,
    ).toBeGreaterThan(300);
  });
});

describe('the idle lock', () => {
  function returnFromOtherApp(absenceMs) {
    return act(async () => {
      useSessionStore.setState({lastActiveAt: Date.now() - absenceMs});
      for (const [, listener] of AppState.addEventListener.mock.calls)
        listener('active');
    });
  }

  beforeEach(async () => {
    await signIn('retailer');
    await openScreen('Transfer');
    fireEvent.changeText(screen.getByLabelText(/mobile/i), '90000');
  });

  it('stays open after a minute in the scanner or camera app', async () => {
    await returnFromOtherApp(MINUTE_MS);
    expect(screen.queryByTestId('lock')).not.toBeOnTheScreen();
  });

  it('is postponed by typing', async () => {
    await returnFromOtherApp(4 * MINUTE_MS);
    const typedAt = Date.now();
    await fireEventAsync.changeText(screen.getByLabelText(/mobile/i), '900001');
    expect(useSessionStore.getState().lastActiveAt).toBeGreaterThanOrEqual(
      typedAt,
    );
  });

  it.each([
    ['input', true],
    ["the page's own", false],
  ])(
    'after the chat message "%s", is postponed: %s',
    async (data, expected) => {
      await openScreen('Messaging', {url: 'https://example.com/chat'});
      await returnFromOtherApp(4 * MINUTE_MS);
      const sentAt = Date.now();
      await fireEventAsync(screen.UNSAFE_getByType('RNCWebView'), 'message', {
        nativeEvent: {data},
      });
      expect(useSessionStore.getState().lastActiveAt >= sentAt).toBe(expected);
    },
  );

  it('has no text outside Text', async () => {
    await returnFromOtherApp(IDLE_LOCK_MS);
    expect(screen.getByTestId('lock')).toBeOnTheScreen();
    expectNoRawText();
  });

  it('asks before signing out', async () => {
    await returnFromOtherApp(IDLE_LOCK_MS);
    await fireEventAsync.press(screen.getByText('Sign out'));
    expect(screen.getByText('Sign out anyway')).toBeOnTheScreen();
  });

  it('returns to the keypad when signing out is cancelled', async () => {
    await returnFromOtherApp(IDLE_LOCK_MS);
    await fireEventAsync.press(screen.getByText('Sign out'));
    await fireEventAsync.press(screen.getByText('Cancel'));
    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });

  it('keeps touches from the screen below', async () => {
    const backButton = screen.getByRole('button', {name: 'Back'});
    await returnFromOtherApp(IDLE_LOCK_MS);
    await fireEventAsync.press(backButton);
    expect(getRouteName()).toBe('Transfer');
  });

  it('passes the back button to Android instead of the navigator', async () => {
    await returnFromOtherApp(IDLE_LOCK_MS);
    await pressBackButton();
    expect(
      NativeModules.DeviceEventManager.invokeDefaultBackPressHandler,
    ).toHaveBeenCalledTimes(1);
    expect(getRouteName()).toBe('Transfer');
  });

  it('covers a recreated activity at once', async () => {
    await act(async () =>
      useSessionStore.setState({lastActiveAt: Date.now() - IDLE_LOCK_MS}),
    );
    await recreateActivity();
    expect(screen.getByTestId('lock')).toBeOnTheScreen();
  });

  it('returns to the typed text after the PIN', async () => {
    await returnFromOtherApp(IDLE_LOCK_MS);
    await enterPin();
    expect(await screen.findByDisplayValue('90000')).toBeOnTheScreen();
  });
});

describe('the report', () => {
  it('draws its chart once the width is measured', async () => {
    await signIn('retailer');
    await openScreen('Reports');
    await fireEventAsync.press(screen.getByText('Last 7 days'));
    await waitUntilLoaded();
    const chart = screen.UNSAFE_getByType(VolumeChart);
    await fireEventAsync(
      chart.find(({props}) => props.onLayout),
      'layout',
      {nativeEvent: {layout: {width: 288}}},
    );
    expect(within(chart).getByText('₹500')).toBeOnTheScreen();
  });
});

describe('the checkout', () => {
  beforeEach(async () => {
    await signIn('retailer');
    await openScreen('TransferAmount', SCREEN_CASES.TransferAmount[1]);
    fireEvent.changeText(screen.getByPlaceholderText('0'), '900');
    await pressButton('Continue');
    await enterPin();
  });

  it('has no text outside Text', expectNoRawText);

  it('sends once and replaces its sheet with the receipt', async () => {
    await pressButton('Pay ₹910');
    await waitFor(() => expect(getRouteName()).toBe('Receipt'));
    await waitFor(() =>
      expect(screen.queryByText('Pay ₹910')).not.toBeOnTheScreen(),
    );
    expect(listCallInputs('sendTransfer')).toMatchObject([
      {amount_paise: 90_000, client_ref: expect.any(String)},
    ]);
  });
});
