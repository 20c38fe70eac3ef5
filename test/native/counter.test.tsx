import {
  act,
  fireEvent,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';

import {AEPS_SERVICES, describeReceipt} from '@contract';
import {addToSavedHistory} from '@shared/activity/saved-history.store';
import {saveCashReply} from '@shared/cash/cash-answers.store';
import {
  markCashReportSent,
  queueCashReport,
  useCashReportsStore,
} from '@shared/cash/cash-reports.store';
import {SlipCapture} from '@shared/printing/SlipCapture';

import {listCallInputs, rejectNextRequest} from './support/mock-fetch';
import {
  closeApp,
  enterPin,
  expectText,
  fillField,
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

  async function payBill(fields) {
    CALL_RESULTS.payBill = {
      get transaction() {
        const [{client_ref}] = listCallInputs('payBill');
        return {
          ...transaction,
          id: 'bill',
          service: 'bill',
          client_ref,
          ...fields,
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
    await payBill({created_at: savedAccount.last_paid_at + 1});
    expect(await screen.findByText(WARNING)).toBeOnTheScreen();
  });

  it('has no warning if the account was saved', async () => {
    await payBill({created_at: savedAccount.last_paid_at});
    expect(screen.queryByText(WARNING)).not.toBeOnTheScreen();
  });

  it('has no warning before the partner has replied', async () => {
    await payBill({
      created_at: savedAccount.last_paid_at + 1,
      status: 'initiated',
    });
    expect(screen.queryByText(WARNING)).not.toBeOnTheScreen();
  });
});

// The mock's listeners deliver one snapshot, as on a signal that only carries calls.
describe('Day close while the unfinished list is outdated', () => {
  const {transactions} = COLLECTIONS;
  const failedTransfer = {...transaction, status: 'failed', in_review: false};
  const report = {
    transactionId: transaction.id,
    userId: 'retailer',
    status: 'failed',
    seenAt: transaction.updated_at,
  };

  beforeEach(async () => {
    COLLECTIONS.transactions = [{...failedTransfer, cash_paise: null}];
    await launchApp();
    await signIn('retailer');
  });

  afterEach(async () => {
    await closeApp();
    COLLECTIONS.transactions = transactions;
    useCashReportsStore.setState(useCashReportsStore.getInitialState());
  });

  async function queryUnknownCashNote() {
    await openScreen('DayClose');
    await expectText('Figures as of');
    return screen.queryByText(/is not counted yet/);
  }

  it('omits cash whose answer the server has confirmed', async () => {
    await act(async () =>
      saveCashReply({
        ...failedTransfer,
        cash_paise: 0,
        updated_at: transaction.updated_at + 1,
      }),
    );
    expect(await queryUnknownCashNote()).not.toBeOnTheScreen();
  });

  it('omits cash whose report the server has received', async () => {
    await act(async () => markCashReportSent(report));
    expect(await queryUnknownCashNote()).not.toBeOnTheScreen();
  });

  it('counts a pending payment that only a call has returned', async () => {
    await act(async () =>
      addToSavedHistory({...transaction, id: 'later', status: 'pending'}),
    );
    await openScreen('DayClose');
    expect(screen.getByText('Pending payments (1)')).toBeOnTheScreen();
  });

  it('notes cash whose report is unsent', async () => {
    rejectNextRequest({status: 'UNAVAILABLE'});
    await act(async () => queueCashReport(failedTransfer));
    expect(await queryUnknownCashNote()).toBeOnTheScreen();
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

describe("a receipt's SMS", () => {
  beforeEach(async () => {
    await launchApp();
    await signIn('retailer');
    await openScreen('Receipt', {transactionId: transaction.id});
    await pressText('Share');
    await openSmsSheet();
  });
  afterEach(closeApp);

  async function openSmsSheet() {
    await pressText('Send by SMS');
    await fillField("Customer's mobile", '8123456789');
  }

  async function sendSms() {
    await pressText('Send SMS');
    await expectText('SMS sent to');
  }

  it('is retried with the same client_ref after a lost reply', async () => {
    fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
    await pressText('Send SMS');
    await screen.findByRole('button', {name: 'Send SMS', disabled: false});
    await sendSms();
    const [first, retry] = listCallInputs('sendReceiptSms');
    expect(first.client_ref).toEqual(expect.any(String));
    expect(retry.client_ref).toBe(first.client_ref);
  });

  it('has a new client_ref after a success', async () => {
    await sendSms();
    await openSmsSheet();
    await sendSms();
    const [first, second] = listCallInputs('sendReceiptSms');
    expect(second.client_ref).not.toBe(first.client_ref);
  });
});
