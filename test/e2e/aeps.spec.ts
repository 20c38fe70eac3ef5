import {SAMPLE_BIOMETRIC_MARKER} from '@dev/devices/sample-capture';
import {expect, test} from '@test/support/browser-test';

import {fillWithdrawal, submitWithdrawal} from './flows/withdrawal';

let agent;

test.beforeEach(async ({app, server}) => {
  agent = await server.createUser();
  await app.signIn(agent);
});

test('a withdrawal says to give the cash and credits amount and commission', async ({
  app,
}) => {
  await fillWithdrawal(app);
  await app.auditScreen('aeps-form');
  await app.tap('Scan finger for ₹1,000');
  await app.expectText('Give ₹1,000');
  await expect(app.getByTestId('receipt')).not.toContainText(
    /commission|wallet/i,
  );
  await app.auditScreen('aeps-success');
  await app.tap('Done');
  await expect(app.getByTestId('hero-figure')).toHaveText('₹1,004');
  await app.expectText(/^₹4$/);
  await app.auditScreen('dashboard');
});

test('the receipt is shared as a PNG', async ({app}) => {
  await submitWithdrawal(app);
  await app.tap('Share');
  const {content} = await app.download('Share picture');
  expect(content.subarray(1, 4).toString()).toBe('PNG');
});

test('Firestore, the logs and the app hold no Aadhaar number or fingerprint', async ({
  app,
  server,
}) => {
  await submitWithdrawal(app);
  await app.expectText('Give ₹1,000');
  await expect.poll(app.dumpStorage).toContain('customer_ref');
  const secretPattern = new RegExp(
    `2341.?2341.?2346|${SAMPLE_BIOMETRIC_MARKER}|PidData`,
  );
  expect(await server.dumpFirestore()).not.toMatch(secretPattern);
  expect(server.readLogs()).not.toMatch(secretPattern);
  expect(await app.dumpStorage()).not.toMatch(secretPattern);
  expect(await app.dumpStorage()).not.toContain('pin_hash');
});

test(
  'a bad Aadhaar checksum is a field error and disables the scan',
  {tag: '@check-04'},
  async ({app}) => {
    await fillWithdrawal(app);
    await app.fill('Aadhaar number', '234123412345');
    await app.expectText('not a valid Aadhaar number');
    await expect(app.getButton(/Scan finger/)).toBeDisabled();
    await app.expectText('To scan, enter a valid Aadhaar');
    await app.auditScreen('aeps-invalid');
  },
);

test.describe('a Virtual ID at its twelfth digit @counter', () => {
  test.beforeEach(async ({app}) => {
    await app.tap('Aadhaar cash');
    await app.tap('Use a 16-digit Virtual ID', 'checkbox');
  });

  test('keeps the focus though it starts with a valid Aadhaar number', async ({
    app,
  }) => {
    const field = app.getByRole('textbox', 'Virtual ID');
    await field.pressSequentially('2341234123461');
    await expect(field).toHaveValue('2341234123461');
  });

  test('shows no Aadhaar checksum error', async ({app, page}) => {
    const field = app.getByRole('textbox', 'Virtual ID');
    await field.pressSequentially('234123412341');
    await expect(field).toHaveValue('234123412341');
    await app.auditScreen('aeps-virtual-id');
    await expect(page.getByText('not a valid Aadhaar number')).toBeHidden();
  });
});

test(
  'another Aadhaar number clears the consent',
  {tag: '@cash'},
  async ({app}) => {
    await fillWithdrawal(app);
    await app.fill('Aadhaar number', '999941057058');
    await expect(
      app.getByRole('checkbox', /customer agrees/),
    ).not.toBeChecked();
    await app.expectText('To scan, tick the consent box');
    await app.auditScreen('aeps-no-consent');
  },
);

test(
  '₹1,025 is rejected as not a multiple of 50',
  {tag: '@check-05'},
  async ({app}) => {
    await fillWithdrawal(app);
    await app.fill('Amount', '1,025');
    await app.expectText('multiple of ₹50');
    await expect(app.getButton(/Scan finger/)).toBeDisabled();
  },
);

test('after a mismatch, Scan again keeps the form and asks for consent again', async ({
  app,
  server,
}) => {
  await server.setPartnerSwitch(
    agent,
    'next_aeps_outcome',
    'fingerprint_mismatch',
  );
  await submitWithdrawal(app);
  await app.expectText('Do not give cash');
  await app.expectText('try another finger');
  await app.auditScreen('aeps-failed');
  await app.tap('Scan again');
  await expect(app.getButton(/Scan finger/)).toBeDisabled();
  await app.tap(/customer agrees/, 'checkbox');
  await app.tap(/Scan finger/);
  await app.expectText('Give ₹1,000');
});

test('a lost reply is resolved without a second withdrawal', async ({
  app,
  server,
}) => {
  await app.dropNextReply('aepsTxn');
  await submitWithdrawal(app);
  await app.expectText('Give ₹1,000');
  expect(await server.listPartnerRecords(agent)).toHaveLength(1);
});

test('a lost request can be sent again', async ({app}) => {
  await app.dropNextRequest('aepsTxn');
  await submitWithdrawal(app);
  await app.expectText('It has not reached us');
  await app.auditScreen('checkout-not-received');
  await app.tap('Send again');
  await app.expectText('Give ₹1,000');
});

test('a mini statement shows the rows and the balance', async ({app}) => {
  await fillWithdrawal(app);
  await app.tap('Statement', 'tab');
  await app.tap(/^Bank:/);
  await app.fill('Search', 'uco');
  await app.auditScreen('aeps-bank-search');
  await app.tap('UCO Bank', 'radio');
  await app.tap('Scan finger');
  await expect(app.getByTestId('receipt')).toContainText(
    /₹12,450.50.*SAMPLE CREDIT.*UCO Bank/,
  );
  await app.auditScreen('aeps-statement');
});

test('refused location blocks the scan until it is allowed', async ({app}) => {
  await app.setDeviceSwitch('location', 'denied');
  await fillWithdrawal(app);
  await app.expectText('allow Location');
  await expect(app.getButton(/Scan finger/)).toBeDisabled();
  await app.auditScreen('aeps-location-denied');
  await app.setDeviceSwitch('location', 'granted');
  await app.tap('Try again');
  await expect(app.getButton(/Scan finger/)).toBeEnabled();
});

test('a weak scan can be used after a warning', async ({app}) => {
  await app.setDeviceSwitch('scanner', 'weak');
  await submitWithdrawal(app);
  await app.tap('Use it anyway');
  await app.expectText('Give ₹1,000');
});

test('offline, the form is disabled under a banner', async ({app}) => {
  await fillWithdrawal(app);
  await app.setOffline(true);
  await app.expectText('This service is off');
  await expect(app.getButton(/Scan finger/)).toBeDisabled();
  await app.expectText('To scan, connect to the internet');
  await app.auditScreen('aeps-offline');
});

test(
  'steps declared while the form is open appear in place, before the scan',
  {tag: '@cash'},
  async ({app, server}) => {
    await app.restartWithFakeClock(agent);
    await fillWithdrawal(app);
    await app.fill('Amount', '6000');
    await server.setPartnerSwitch(agent, 'partner_steps', 'all');
    const firstRequest = app.waitForCallResponse('aepsTxn');
    await app.tap('Scan finger for ₹6,000');
    await app.expectText("The customer's details are kept");
    await app.fill('Aadhaar number', '999941057058');
    await app.tap('State Bank of India', 'radio');
    await app.auditScreen('aeps-agent-verification');
    await app.tap('Scan my finger');

    await app.fill("Customer's mobile", '8123456789');
    await app.tap('Scan finger for ₹6,000');
    await app.expectText('New OTP in');
    await app.page.clock.fastForward('00:31');
    await app.tap('Send a new OTP');
    await app.expectText('New OTP in');
    await app.fill('OTP', '123456');
    await app.auditScreen('aeps-customer-otp');
    await app.tap('Scan finger');
    await app.expectText('Give ₹6,000');
    await expect(app.getByTestId('receipt')).toContainText('2346');
    expect((await firstRequest).ok()).toBe(true);
  },
);

test(
  'a step that only the refusal reveals opens in place',
  {tag: '@cash'},
  async ({app, server}) => {
    await fillWithdrawal(app);
    await server.setPartnerSwitch(
      agent,
      'partner_steps',
      'aeps_customer_mobile',
    );
    await app.dropNextRequest('getAepsSetup');
    await app.tap('Scan finger for ₹1,000');
    await app.expectText('The bank now needs this number too');
    await app.auditScreen('aeps-new-step');
    await app.fill("Customer's mobile", '8123456789');
    await app.tap('Scan finger for ₹1,000');
    await app.expectText('Give ₹1,000');
  },
);
