import {screen} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';
import Config from 'react-native-config';

import {createPhoneDevices} from '@services/phone-devices';

import {
  closeApp,
  expectText,
  launchApp,
  pressText,
  signIn,
} from './support/phone-app';
import {COLLECTIONS} from './support/sample-server';

beforeEach(launchApp);
afterEach(closeApp);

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
