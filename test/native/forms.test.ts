import {act, screen} from '@testing-library/react-native';
import {NativeModules} from 'react-native';

import {
  createFailedCapture,
  createSampleCapture,
} from '@dev/devices/sample-capture';
import {setLanguage} from '@store/preferences.store';

import {
  listCallInputs,
  mockFirebaseFetch,
  rejectNextRequest,
} from './support/mock-fetch';
import {
  closeApp,
  enterPin,
  expectText,
  fillField,
  launchApp,
  openScreen,
  pressBackButton,
  pressText,
  signIn,
  submitPassword,
} from './support/phone-app';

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

describe("an admin's change to a user is sent after its form and the PIN", () => {
  async function submitChange(title, fields) {
    await signIn('admin');
    await openScreen('AdminUser', {userId: 'retailer'});
    await pressText(title);
    await screen.findByLabelText('Reason');
    for (const [label, text] of Object.entries(fields))
      await fillField(label, text);
    await pressText('Continue');
    await enterPin();
    fetch.mockResolvedValueOnce(Response.json({result: {}}));
    await pressText(title);
  }

  const COMMON_INPUT = {
    user_id: 'retailer',
    reason: 'Asked by phone',
    pin: '2580',
  };

  it('a new mobile', async () => {
    await submitChange('Change mobile number', {
      'New mobile number': '9000000009',
      Reason: COMMON_INPUT.reason,
    });
    await expectText('The number was changed.');
    expect(listCallInputs('changeMobile')).toEqual([
      {...COMMON_INPUT, mobile: '9000000009'},
    ]);
  });

  it('a move to the company', async () => {
    await submitChange('Change distributor', {Reason: COMMON_INPUT.reason});
    await expectText('The distributor was changed.');
    expect(listCallInputs('moveRetailer')).toMatchObject([COMMON_INPUT]);
  });
});
