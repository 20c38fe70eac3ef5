import jsQR from 'jsqr';
import {PNG} from 'pngjs';

import {buildConfirmation, buildDepositInput} from '@dev/seed/wallet.seed';
import {fetchAll} from '@server/db/collection';
import {topupsCollection} from '@server/db/wallet.collections';
import {expect, test} from '@test/support/browser-test';
import {ensureCompanyUpiAddress} from '@test/support/company-upi';
import {createNoisePhoto} from '@test/support/noise-photo';

import {fillManualTopup, requestManualTopup} from './flows/topup';

let distributor;
let retailer;
let deposit;

test.beforeEach(async ({app, server}) => {
  distributor = await server.createUser({
    role: 'distributor',
    name: 'Sample Distributor',
    shop_name: 'Sample Distribution Point',
    balancePaise: 1_000_000,
  });
  retailer = await server.createUser({parentId: distributor.id});
  deposit = {amount: '5,000', utr: buildDepositInput().utr};
  await app.signIn(retailer);
});

const listTopups = server =>
  fetchAll(topupsCollection(server.db).where('user_id', '==', retailer.id));

function decodeQr(pngBuffer) {
  const {data, width, height} = PNG.sync.read(pngBuffer);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

async function showQr(app, server) {
  await ensureCompanyUpiAddress(server.db);
  await app.tap('Wallet');
  await app.tap('Add money');
  await app.tap('UPI QR', 'tab');
  await app.fill('Amount', 'Rs. 1,000.5');
  await app.auditScreen('topup-form-qr');
  await app.tap('Show QR');
  await app.expectText('Pay once');
  const [{qr}] = await listTopups(server);
  return qr;
}

async function decideTopup(server, decision) {
  const [{id}] = await listTopups(server);
  await distributor.call('approveTopup', {
    ...buildConfirmation(distributor),
    topup_id: id,
    ...decision,
  });
}

test('the QR decodes to the UPI link, on screen and when shared', async ({
  app,
  server,
}) => {
  const qr = await showQr(app, server);
  const link = decodeQr(await app.getByRole('img', /UPI QR code/).screenshot());
  expect(link).toContain(`upi://pay?pa=${qr.upi_address}&pn=`);
  expect(link).toContain(`&am=1000.50&tr=${qr.reference}&cu=INR`);
  expect(decodeQr((await app.download('Share')).content)).toBe(link);
  await app.auditScreen('topup-qr');
});

test('a QR is credited only once the partner reports its payment', async ({
  app,
  server,
}) => {
  const qr = await showQr(app, server);
  await app.tap('Open in a UPI app');
  await expect(app.page.getByTestId('device-event')).toContainText(qr.upi_link);
  await app.tap('Check payment');
  await app.expectText('No payment has arrived');
  await server.setPartnerStatus(qr, 'success');
  await app.expectText('was added to the wallet');
  await app.auditScreen('topup-approved');
  await app.tap('Back');
  await app.expectText('Bal. ₹1,000.50');
});

test('a deposit names its payee, and its ledger entry opens it once approved', async ({
  app,
  server,
}) => {
  await requestManualTopup(app, {...deposit, slip: createNoisePhoto()});
  await app.expectText('Sample Distribution Point');
  await expect(app.getButton('Enlarge: Slip photo')).toBeVisible();
  await app.auditScreen('topup-pending');
  await app.tap('Back');
  await app.expectText('No entries yet');
  await decideTopup(server, {decision: 'approved'});
  await app.tap(/^Top-up.*\+₹5,000/);
  await app.expectText(deposit.utr);
});

test("the distributor's debit opens the retailer's request", async ({
  app,
  server,
}) => {
  await retailer.call('requestTopup', buildDepositInput());
  await decideTopup(server, {decision: 'approved'});
  await app.signIn(distributor);
  await app.tap('Wallet');
  await app.tap(/^Given to retailer/);
  await app.expectText(retailer.mobile);
  await app.auditScreen('topup-distributor');
});

test('a rejected deposit shows the reason', async ({app, server}) => {
  await retailer.call('requestTopup', buildDepositInput());
  await decideTopup(server, {
    decision: 'rejected',
    reason: 'Not in my statement',
  });
  await app.tap('Wallet');
  await app.tap('Top-ups', 'tab');
  await app.expectText('Rejected');
  await app.auditScreen('wallet-topups');
  await app.tap(/^Bank deposit/);
  await app.expectText('Reason: Not in my statement');
});

test('a deposit to the company can be taken back', async ({app, server}) => {
  await requestManualTopup(app, {...deposit, payee: 'The company'});
  await app.tap('Take back this request');
  await app.tap('Yes, take it back');
  await app.expectText('You took this request back');
  expect(await listTopups(server)).toMatchObject([
    {approver_id: null, status: 'rejected'},
  ]);
});

test('a deposit that waits for a disabled distributor leads to support', async ({
  app,
  server,
}) => {
  await retailer.call('requestTopup', buildDepositInput());
  await server.db.doc(`users/${distributor.id}`).update({status: 'disabled'});
  await app.tap('Wallet');
  await app.tap('Top-ups', 'tab');
  await app.tap(/^Bank deposit/);
  await app.expectText('Your distributor cannot approve this now');
  await app.auditScreen('topup-approver-unavailable');
  await app.tap('Ask support');
  await expect(app.getButton('Send ticket')).toBeVisible();
});

test('an oversized or non-image slip is refused and the form keeps its contents', async ({
  app,
}) => {
  await fillManualTopup(app, deposit);
  await app.auditScreen('topup-form-manual');
  await app.pickPhoto('Slip photo', createNoisePhoto(1400));
  await app.expectText('over 700 KB');
  await app.pickPhoto('Slip photo', {
    name: 'slip.png',
    mimeType: 'image/png',
    buffer: Buffer.from('%PDF-1.7'),
  });
  await app.expectText('not a JPEG or PNG');
  await expect(app.getField('Amount')).toHaveValue(deposit.amount);
  await expect(app.getField('UTR')).toHaveValue(deposit.utr);
});

test('with the camera refused, the typed details are enough', async ({app}) => {
  await app.setDeviceSwitch('camera', 'denied');
  await fillManualTopup(app, deposit);
  await app.tap('Camera');
  await app.expectText('not allowed to use the camera');
  await app.tap('Send request');
  await app.expectText('Request sent');
});

test('a reused UTR is an error at its field', async ({app}) => {
  await retailer.call('requestTopup', {
    ...buildDepositInput(),
    utr: deposit.utr,
  });
  await fillManualTopup(app, {...deposit, utr: deposit.utr.toLowerCase()});
  await app.tap('Send request');
  await app.expectText('This UTR is already used');
  await expect(app.getField('UTR')).toBeFocused();
});

test('a pasted line shows the UTR in it, and asks which of two', async ({
  app,
}) => {
  await fillManualTopup(app, {...deposit, utr: 'UPI/CR/412345678901/Payment'});
  await app.expectText('The UTR in this is 412345678901');
  await app.fill('UTR', '412345678901 refund of 498765432109');
  await app.expectText('Choose the UTR of this payment');
  await app.auditScreen('topup-two-references');
  await app.tap('498765432109', 'radio');
  await expect(app.getField('UTR')).toHaveValue('498765432109');
});

test(
  'a lost request can be changed and resent, and opens although its reply is lost',
  {tag: '@cash'},
  async ({app, server}) => {
    await fillManualTopup(app, deposit);
    await app.dropNextRequest('requestTopup');
    await app.tap('Send request');
    await app.expectText('It has not reached us');
    await app.auditScreen('topup-not-received');
    await app.fill('Amount', '6000');
    await app.dropNextReply('requestTopup');
    await app.tap('Send request');
    await app.expectText('Request sent');
    expect(await listTopups(server)).toMatchObject([{amount_paise: 600_000}]);
  },
);
