import {fireEventAsync, screen} from '@testing-library/react-native';
import {NativeModules} from 'react-native';

import {answerPermissionPrompts} from './support/mock-android';
import {
  closeApp,
  expectText,
  fillField,
  launchApp,
  openScreen,
  pressBackButton,
  pressText,
  recreateActivity,
  signIn,
  waitUntilLoaded,
} from './support/phone-app';
import {users} from './support/sample-records';

beforeEach(launchApp);
afterEach(closeApp);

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
