import {
  act,
  fireEvent,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';

import {AEPS_SERVICES, describeReceipt} from '@contract';
import {SlipCapture} from '@shared/printing/SlipCapture';

import {listCallInputs} from './support/mock-fetch';
import {
  closeApp,
  enterPin,
  expectText,
  launchApp,
  openScreen,
  pressText,
  signIn,
  waitUntilLoaded,
} from './support/phone-app';
import {transaction} from './support/sample-records';
import {savedAccount} from './support/sample-saved-accounts';
import {CALL_RESULTS, COLLECTIONS} from './support/sample-server';
import {SCREEN_CASES} from './support/screen-cases';

// The test renderer has no native view to capture.
jest.mock('@services/capture/capture');

describe('the Aadhaar tile', () => {
  const [settings] = COLLECTIONS.settings;
  beforeEach(launchApp);
  afterEach(closeApp);
  afterEach(() => void (settings.paused_services = []));

  it('offers a deposit while withdrawals are paused', async () => {
    settings.paused_services = ['aeps_cw'];
    await signIn('retailer');
    await pressText('Aadhaar cash');
    await expectText('paused');
    await pressText('Deposit');
    expect(await screen.findByLabelText('Aadhaar number')).toBeOnTheScreen();
  });

  it('is locked while every Aadhaar service is paused', async () => {
    settings.paused_services = AEPS_SERVICES;
    await signIn('retailer');
    expect(screen.getByText('Aadhaar cash')).toBeDisabled();
  });
});

describe('the receipt of a bill whose customer agreed to save it', () => {
  const WARNING = /These details were not saved/;
  beforeEach(launchApp);
  afterEach(async () => {
    await pressText('Done');
    await closeApp();
  });

  async function payBill(createdAt) {
    CALL_RESULTS.payBill = {
      get transaction() {
        const [{client_ref}] = listCallInputs('payBill');
        return {
          ...transaction,
          id: 'bill',
          service: 'bill',
          client_ref,
          created_at: createdAt,
        };
      },
    };
    await signIn('retailer');
    await openScreen('BillPayment', SCREEN_CASES.BillPayment[1]);
    await pressText(/customer agrees/);
    await pressText('Pay bill');
    await enterPin();
    await pressText('Pay ₹840');
    await expectText('Next customer');
    await waitUntilLoaded();
  }

  it('warns if the saved accounts lack this payment', async () => {
    await payBill(savedAccount.last_paid_at + 1);
    expect(await screen.findByText(WARNING)).toBeOnTheScreen();
  });

  it('has no warning if the account was saved', async () => {
    await payBill(savedAccount.last_paid_at);
    expect(screen.queryByText(WARNING)).not.toBeOnTheScreen();
  });
});

it('a slip is captured only after its mark has loaded', async () => {
  const mark = {label: 'Sample mark', png_base64: '', aspect_ratio: 2};
  const receipt = describeReceipt({transaction, shopName: 'Sample'}, 'en');
  const onCapture = jest.fn();
  await renderAsync(
    <SlipCapture receipt={{...receipt, mark}} onCapture={onCapture} />,
  );
  const markImage = screen.getByLabelText(mark.label, {
    includeHiddenElements: true,
  });

  fireEvent(markImage, 'layout', {nativeEvent: {layout: {height: 400}}});
  await act(() => new Promise(requestAnimationFrame));
  expect(onCapture).not.toHaveBeenCalled();

  fireEvent(markImage, 'loadEnd');
  await waitFor(() => expect(onCapture).toHaveBeenCalledTimes(1));
  await screen.unmountAsync();
});
