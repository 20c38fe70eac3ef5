import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {Linking, NativeModules, Platform} from 'react-native';
import Config from 'react-native-config';

import {
  createFailedCapture,
  createSampleCapture,
} from '@dev/devices/sample-capture';
import {createPhoneDevices} from '@services/phone-devices';
import {setLanguage} from '@store/preferences.store';

import {answerPermissionPrompts} from './support/mock-android';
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
  recreateActivity,
  signIn,
  submitPassword,
  waitUntilLoaded,
} from './support/phone-app';
import {users} from './support/sample-records';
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

describe('a form with a photo field', () => {
  beforeEach(async () => {
    await signIn('retailer');
    await openScreen('NewTicket', {});
    await fillField('Subject', 'Scanner cable');
  });

  it('can be resumed after Android destroys only the activity', async () => {
    await recreateActivity();
    await pressText('Resume');
    expect(await screen.findByDisplayValue('Scanner cable')).toBeOnTheScreen();
  });

  it('is not offered again after the agent discards it', async () => {
    await pressBackButton();
    await pressText('Discard');
    await waitUntilLoaded();
    expect(screen.queryByText('Resume')).not.toBeOnTheScreen();
  });
});

describe('an empty form that Android stops behind the camera', () => {
  const {ImagePicker} = NativeModules;

  beforeEach(async () => {
    answerPermissionPrompts('granted');
    await signIn('retailer');
  });

  async function stopBehindCamera(route, params) {
    await openScreen(route, params);
    if (route === 'Topup') await pressText('Bank deposit');
    if (route === 'Ticket')
      await fireEventAsync.press(screen.getByLabelText('Attach a photo'));
    await pressText('Camera');
    await recreateActivity();
  }

  it.each([
    ['KycPhotos', 'Your KYC photos are not complete', undefined],
    ['Topup', 'An Add money request was not sent', undefined],
    ['NewTicket', 'A ticket was not sent', {}],
    ['Ticket', 'A reply was not sent', {ticketId: 'ticket'}],
  ])('%s is offered as "%s"', async (route, expectedTitle, params) => {
    await stopBehindCamera(route, params);
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('is not offered again after the agent resumes and leaves it', async () => {
    await stopBehindCamera('KycPhotos');
    await pressText('Resume');
    await pressText('Done');
    expect(screen.queryByText('Resume')).not.toBeOnTheScreen();
  });

  it('does not say that uploaded KYC photos expire', async () => {
    await stopBehindCamera('KycPhotos');
    await expectText('Your KYC photos are not complete');
    expect(screen.queryByText(/kept for a day/)).not.toBeOnTheScreen();
  });

  it('is not offered if the camera had closed', async () => {
    ImagePicker.launchCamera.mockImplementationOnce((_options, respond) =>
      respond({didCancel: true}),
    );
    await stopBehindCamera('KycPhotos');
    await expectText('Aadhaar cash');
    expect(screen.queryByText('Resume')).not.toBeOnTheScreen();
  });
});

describe('a shop change', () => {
  const {ImagePicker} = NativeModules;
  const retailer = users.find(({id}) => id === 'retailer');
  const approvedShopName = retailer.shop_name;
  const JPEG_BASE64 = '/9j/2Q==';

  beforeEach(async () => {
    retailer.shop_name = 'Renamed Store';
    answerPermissionPrompts('granted');
    await signIn('retailer');
    await openScreen('Certificate');
    await pressText('Send for approval');
  });
  afterEach(() => void (retailer.shop_name = approvedShopName));

  async function takePhoto() {
    ImagePicker.launchCamera.mockImplementationOnce((_options, respond) =>
      respond({assets: [{base64: JPEG_BASE64}]}),
    );
    await pressText('Camera');
    await expectText('Photo added');
  }

  it('reopens its sheet after Android stops the app behind the camera', async () => {
    await pressText('Camera');
    await recreateActivity();
    await expectText('Your shop change was not sent');
    await pressText('Resume');
    expect(await screen.findByText('Camera')).toBeOnTheScreen();
  });

  it('is resumed with its photo', async () => {
    await takePhoto();
    await recreateActivity();
    NativeModules.ReactNativeFs.readFile.mockResolvedValueOnce(JPEG_BASE64);
    await pressText('Resume');
    expect(await screen.findByText('Photo added')).toBeOnTheScreen();
  });

  it('is not offered after the agent closes its sheet', async () => {
    await takePhoto();
    await pressBackButton();
    await recreateActivity();
    await expectText('Aadhaar cash');
    expect(screen.queryByText('Resume')).not.toBeOnTheScreen();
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

  it("an iPhone opens the app's own page in the store", async () => {
    Config.APP_STORE_ID = '1234567890';
    const {openStore} = createPhoneDevices();
    const platform = jest.replaceProperty(Platform, 'OS', 'ios');
    await openStore();
    platform.restore();
    expect(Linking.openURL).toHaveBeenLastCalledWith(
      'itms-apps://apps.apple.com/app/id1234567890',
    );
  });

  it('an admin can still correct the setting', async () => {
    await signIn('admin');
    await expectText('Update Khidki');
    await pressText('Company settings');
    expect(await screen.findByDisplayValue('99.0.0')).toBeOnTheScreen();
  });
});
