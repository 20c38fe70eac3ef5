import {randomUUID} from 'node:crypto';

import {DAY_MS, HOUR_MS, MINUTE_MS} from '@contract';
import {buildConfirmation, buildDepositInput} from '@dev/seed/wallet.seed';
import {ensureCompanyUpiAddress} from '@test/support/company-upi';
import {listRiskAlerts} from '@test/support/risk-alerts';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const AMOUNT_PAISE = 100_050;

const server = setUpTestServer();
let agent;

beforeEach(async () => {
  await ensureCompanyUpiAddress(server.db);
  agent = await server.createUser();
});

const requestQr = (user = agent) =>
  user.call('requestTopup', {
    client_ref: randomUUID(),
    mode: 'online',
    amount_paise: AMOUNT_PAISE,
    utr: null,
  });
const requestDeposit = utr =>
  agent.call('requestTopup', {...buildDepositInput(AMOUNT_PAISE), utr});
const checkTopup = topup => agent.call('checkTopup', {topup_id: topup.id});
const readTopup = topup => server.readDocument(`topups/${topup.id}`);

/** Marks the QR as paid at the stand-in partner and returns the payment's UTR. */
async function payQr({qr}) {
  await server.setPartnerStatus(qr, 'success');
  return (await server.readDocument(`devPartnerRecords/${qr.reference}`))
    .provider_ref;
}

async function runJobAfter(durationMs) {
  server.clock.advance(durationMs);
  await server.runJob('checkQrTopups');
}

async function approveAsAdmin(topup, utr) {
  const admin = await server.createUser({role: 'admin'});
  return admin.call('approveTopup', {
    ...buildConfirmation(admin),
    topup_id: topup.id,
    decision: 'approved',
    utr,
  });
}

test('the UPI link escapes the company name and carries the exact amount', async () => {
  await server.db
    .doc('settings/business')
    .update({company_name: 'Sample & Co am=1'});
  const {qr} = await requestQr();
  expect(qr.upi_link).toBe(
    `upi://pay?pa=sample.khidki@example&pn=Sample%20%26%20Co%20am%3D1&am=1000.50&tr=${qr.reference}&cu=INR`,
  );
});

test("a retailer's QR pays the company, not the distributor", async () => {
  const distributor = await server.createUser({role: 'distributor'});
  const retailer = await server.createUser({parentId: distributor.id});
  expect((await requestQr(retailer)).approver_id).toBeNull();
});

test('a QR is refused while the company has no UPI address', async () => {
  await server.db.doc('settings/business').delete();
  expect((await getRefusal(requestQr())).reason).toBe('upi_not_configured');
});

test('checking an unpaid QR credits nothing', async () => {
  expect((await checkTopup(await requestQr())).status).toBe('pending');
  expect(await server.readBalance(agent)).toBe(0);
});

test('the schedule credits a paid QR', async () => {
  const topup = await requestQr();
  const utr = await payQr(topup);
  await runJobAfter(MINUTE_MS);
  expect(await readTopup(topup)).toMatchObject({
    status: 'approved',
    utr,
    next_check_at: null,
  });
  expect(await server.readBalance(agent)).toBe(AMOUNT_PAISE);
});

test('simultaneous checks credit once', async () => {
  const topup = await requestQr();
  await payQr(topup);
  await callSimultaneously(5, () => checkTopup(topup));
  expect(await server.readBalance(agent)).toBe(AMOUNT_PAISE);
});

test('the amount received is credited, not the amount requested', async () => {
  const topup = await requestQr();
  await server.db
    .doc(`devPartnerRecords/${topup.qr.reference}`)
    .update({status: 'success', amount_paise: 100});
  await checkTopup(topup);
  expect(await server.readBalance(agent)).toBe(100);
});

test('an unpaid QR expires and closes its wallet item', async () => {
  const topup = await requestQr();
  await runJobAfter(30 * MINUTE_MS);
  expect(await readTopup(topup)).toMatchObject({
    status: 'rejected',
    closed_as: 'expired',
  });
  expect(
    (await server.readDocument(`wallets/${agent.id}`)).open_item_count,
  ).toBe(0);
});

test('a payment after expiry is still credited', async () => {
  const topup = await requestQr();
  await runJobAfter(30 * MINUTE_MS);
  await payQr(topup);
  await runJobAfter(4 * HOUR_MS);
  expect(await server.readDocument(`wallets/${agent.id}`)).toMatchObject({
    balance_paise: AMOUNT_PAISE,
    open_item_count: 0,
  });
});

test('the schedule stops checking a day after expiry', async () => {
  const topup = await requestQr();
  await runJobAfter(DAY_MS + HOUR_MS);
  expect((await readTopup(topup)).next_check_at).toBeNull();
});

test('a partner error does not expire the request', async () => {
  const topup = await requestQr();
  jest
    .spyOn(server.partners.upiCollection, 'findPayment')
    .mockRejectedValue(new Error('Partner timeout'));
  await runJobAfter(HOUR_MS);
  expect(await readTopup(topup)).toMatchObject({
    status: 'pending',
    next_check_at: server.clock.now() + MINUTE_MS,
  });
});

test('a partner error does not queue a request that was credited meanwhile', async () => {
  const topup = await requestQr();
  await payQr(topup);
  const {upiCollection} = server.partners;
  const {findPayment} = upiCollection;
  const findPaymentSpy = jest.spyOn(upiCollection, 'findPayment');
  findPaymentSpy.mockImplementation(async reference => {
    if (reference !== topup.qr.reference) return findPayment(reference);
    findPaymentSpy.mockRestore();
    await checkTopup(topup);
    throw new Error('Partner timeout');
  });
  await runJobAfter(MINUTE_MS);
  expect(await readTopup(topup)).toMatchObject({
    status: 'approved',
    next_check_at: null,
  });
});

test('another user cannot check a QR', async () => {
  const topup = await requestQr(await server.createUser());
  expect((await getRefusal(checkTopup(topup))).reason).toBe('not_found');
});

describe('one payment is credited once', () => {
  test('the UTR of a confirmed QR cannot be sent as a deposit', async () => {
    const topup = await requestQr();
    const utr = await payQr(topup);
    await checkTopup(topup);
    expect((await getRefusal(requestDeposit(utr))).reason).toBe('utr_used');
  });

  test('confirmation closes a pending deposit with the same UTR', async () => {
    const topup = await requestQr();
    const deposit = await requestDeposit(await payQr(topup));
    expect((await checkTopup(topup)).status).toBe('approved');
    expect((await readTopup(deposit)).closed_as).toBe('duplicate');
  });

  test('a QR whose UTR was approved as a deposit is not credited', async () => {
    const topup = await requestQr();
    await approveAsAdmin(await requestDeposit(await payQr(topup)));
    expect((await checkTopup(topup)).closed_as).toBe('duplicate');
    expect(await server.readBalance(agent)).toBe(AMOUNT_PAISE);
  });
});

test('a QR is not approved without its UTR', async () => {
  expect(await getRefusal(approveAsAdmin(await requestQr()))).toEqual({
    reason: 'invalid_input',
    field: 'utr',
    code: 'required',
  });
});

describe("the partner's report after an admin's approval", () => {
  const OTHER_UTR = '412345678901';
  let topup;

  beforeEach(async () => {
    topup = await requestQr();
  });

  test('changes nothing if it agrees', async () => {
    await approveAsAdmin(topup, await payQr(topup));
    await runJobAfter(MINUTE_MS);
    expect(await listRiskAlerts(server)).toEqual([]);
    expect(await server.readBalance(agent)).toBe(AMOUNT_PAISE);
  });

  test('with another UTR records that UTR and raises an alert', async () => {
    await approveAsAdmin(topup, OTHER_UTR);
    const utr = await payQr(topup);
    await runJobAfter(MINUTE_MS);
    expect((await readTopup(topup)).utr).toBe(utr);
    expect(await listRiskAlerts(server)).toMatchObject([
      {
        kind: 'qr_contradicted',
        facts: {approved_utr: OTHER_UTR, paid_utr: utr},
      },
    ]);
  });

  test('with another amount raises an alert', async () => {
    await approveAsAdmin(topup, await payQr(topup));
    await server.db
      .doc(`devPartnerRecords/${topup.qr.reference}`)
      .update({amount_paise: 100});
    await runJobAfter(MINUTE_MS);
    expect(await listRiskAlerts(server)).toMatchObject([
      {
        kind: 'qr_contradicted',
        facts: {approved_paise: AMOUNT_PAISE, paid_paise: 100},
      },
    ]);
  });

  test('of no payment raises an alert at the last check', async () => {
    await approveAsAdmin(topup, OTHER_UTR);
    await runJobAfter(HOUR_MS);
    expect(await listRiskAlerts(server)).toEqual([]);
    await runJobAfter(DAY_MS);
    expect(await listRiskAlerts(server)).toMatchObject([{kind: 'qr_unpaid'}]);
  });
});

describe('without a collection partner', () => {
  beforeEach(() => {
    delete server.partners.upiCollection;
  });

  test('an admin can confirm the QR two days later', async () => {
    const topup = await requestQr();
    await runJobAfter(2 * DAY_MS);
    await approveAsAdmin(topup, '412345678901');
    expect(await server.readBalance(agent)).toBe(AMOUNT_PAISE);
  });

  test('the UTR that the admin records cannot be sent as a deposit', async () => {
    await approveAsAdmin(await requestQr(), '412345678901');
    expect((await getRefusal(requestDeposit('412345678901'))).reason).toBe(
      'utr_used',
    );
  });

  test('the QR expires after three days', async () => {
    const topup = await requestQr();
    await runJobAfter(3 * DAY_MS);
    expect(await readTopup(topup)).toMatchObject({
      closed_as: 'expired',
      next_check_at: null,
    });
  });
});

test("the QR holds the collection partner's own link, if it issues one", async () => {
  const upiLink = 'upi://pay?pa=sample@example&am=1000.50&tr=GATEWAY1&cu=INR';
  server.partners.upiCollection.registerCollection = async () => ({upiLink});
  expect((await requestQr()).qr.upi_link).toBe(upiLink);
});
