import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';

import {MENUS} from '@test/support/menu-screens';

import {mockConnection} from './support/mock-connection';
import {
  closeApp,
  expectText,
  launchApp,
  pressBackButton,
  pressText,
  setOffline,
  signIn,
} from './support/phone-app';

const countSkeletons = () => screen.queryAllByLabelText('Loading').length;

const STATES = {
  loading: {
    skipsPreloaded: true,
    setNetwork: () => (mockConnection.state = 'stalled'),
    expectState: () => screen.findAllByLabelText('Loading'),
  },
  failed: {
    skipsPreloaded: true,
    setNetwork: () => (mockConnection.state = 'unreachable'),
    async expectState() {
      expect((await screen.findAllByText('Try again'))[0]).toBeEnabled();
      await waitFor(() => expect(countSkeletons()).toBe(0));
    },
  },
  offline: {
    setNetwork: () => setOffline(true),
    async expectState() {
      await expectText('No internet');
      expect(countSkeletons()).toBe(0);
      expect(screen.queryAllByText('Try again').length).toBe(0);
    },
  },
};

/** A link in the header is an icon, which has a label and no text. */
function pressLink(name) {
  const icon = screen.queryByLabelText(name);
  return icon ? fireEventAsync.press(icon) : pressText(name);
}

async function openMenu({role, link}) {
  await launchApp();
  // This retailer has no transactions, so History has no saved rows to show while it loads.
  await signIn(role === 'retailer' ? 'newRetailer' : role);
  if (link) await pressText(link);
}

describe.each(MENUS)('a screen of the $name', menu => {
  describe.each(Object.entries(STATES))(
    'shows its %s state',
    (_name, state) => {
      const screens = menu.screens.filter(
        ({isPreloaded}) => !(isPreloaded && state.skipsPreloaded),
      );

      beforeAll(async () => {
        await openMenu(menu);
        await state.setNetwork();
      });
      afterEach(pressBackButton);
      afterAll(closeApp);

      it.each(screens)('$link', async ({link}) => {
        await pressLink(link);
        await state.expectState();
      });
    },
  );
});
