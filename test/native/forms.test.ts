import {act, screen} from '@testing-library/react-native';
import {Linking, NativeModules} from 'react-native';

import {
  createFailedCapture,
  createSampleCapture,
} from '@dev/devices/sample-capture';
import {setLanguage} from '@store/preferences.store';

import {mockFirebaseFetch, rejectNextRequest} from './support/mock-fetch';
import {
  closeApp,
  expectText,
  fillField,
  launchApp,
  openScreen,
  pressBackButton,
  pressText,
  signIn,
  submitPassword,
} from './support/phone-app';
import {COLLECTIONS} from './support/sample-server';

beforeEach(launchApp);
afterEach(closeApp);

describe('signed out', () => {
  afterEach(() => act(async () => setLanguage('en')));

  it('leaving a filled registration asks first', async () => {
    await openScreen('Register');
    await fillField('Full name', 'Sample Newcomer');
    await pressBackButton();
    await pressText('Discard');
    await expectText('Forgot password');
  });

  it('the language can be switched', async () => {
    await pressText('English');
    await pressText('हिन्दी');
    await expectText('साइन इन करें');
  });

  it('a wrong password is a field error', async () => {
    mockFirebaseFetch('retailer');
    rejectNextRequest({code: 400, message: 'INVALID_LOGIN_CREDENTIALS'});
    await submitPassword();
    await expectText('Wrong mobile number or password');
  });
});

describe('a scan that fails shows how to fix it', () => {
  const {FingerprintService, PermissionsAndroid} = NativeModules;

  async function submitWithdrawal() {
    PermissionsAndroid.requestMultiplePermissions.mockImplementation(
      async names => Object.fromEntries(names.map(name => [name, 'granted'])),
    );
    await signIn('retailer');
    await openScreen('Aeps');
    await fillField('Aadhaar number', '2341 2341 2346');
    for (const text of [
      'Sample Bank',
      '₹1,000',
      /customer agrees/,
      /Scan finger/,
    ])
      await pressText(text);
  }

  it('without a vendor app', async () => {
    FingerprintService.listServices.mockResolvedValueOnce([]);
    await submitWithdrawal();
    await expectText('RD Service app');
  });

  it.each([
    [/Plug it in.*Scanner code DNC/, {DNC: ''}],
    [/USB.*Scanner code 720/, {PID_DATA: createFailedCapture('720', '')}],
    [/too faint/, {PID_DATA: createSampleCapture(12)}],
  ])('%s', async (expectedAdvice, extras) => {
    FingerprintService.startForResult.mockResolvedValueOnce(extras);
    await submitWithdrawal();
    await expectText(expectedAdvice);
  });
});

describe('below the minimum version', () => {
  const [settings] = COLLECTIONS.settings;
  beforeEach(() => void (settings.min_app_version = '99.0.0'));
  afterEach(() => void (settings.min_app_version = null));

  it('an agent is offered the store in place of the services', async () => {
    await signIn('retailer');
    await pressText('Get the update');
    expect(screen.queryByText('Aadhaar cash')).not.toBeOnTheScreen();
    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringContaining('play.google.com'),
    );
  });

  it('an admin can still correct the setting', async () => {
    await signIn('admin');
    await expectText('Update Khidki');
    await pressText('Company settings');
    expect(await screen.findByDisplayValue('99.0.0')).toBeOnTheScreen();
  });
});
