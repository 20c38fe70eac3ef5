import {MINUTE_MS} from '@contract';
import {addOwnPayoutAccount} from '@dev/seed/payouts.seed';
import {requestSamplePayout} from '@dev/seed/wallet.seed';
import {requeryPayout} from '@server/money/payouts/requery-payouts';
import {createAdmin} from '@test/support/admin';
import {requestScriptedPayout} from '@test/support/payouts';
import {setUpTestServer} from '@test/support/test-server';

const BALANCE_PAISE = 500_000;

const server = setUpTestServer();
let agent;

beforeEach(async () => {
  agent = await server.createUser({balancePaise: BALANCE_PAISE});
  await addOwnPayoutAccount(server.db, agent);
});

const sendPayout = outcome =>
  requestScriptedPayout(server, agent, outcome, BALANCE_PAISE);

test('a refund that the partner holds leaves the payout open, with no OTP step', async () => {
  jest
    .spyOn(server.partners.payouts, 'submit')
    .mockResolvedValue({status: 'refund_pending', providerRef: 'SAMPLE'});
  const payout = await requestSamplePayout(agent, BALANCE_PAISE);
  expect(payout.status).toBe('sending');
  expect(payout).not.toHaveProperty('awaits_refund_otp');
});

test('a denial that was requested before the partner acknowledged the payout opens no review', async () => {
  const payout = await sendPayout('pending');
  const unacknowledgedPayout = {...payout, provider_ref: null};
  jest
    .spyOn(server.partners.payouts, 'queryStatus')
    .mockResolvedValue({status: 'unknown_reference'});
  expect(
    await requeryPayout(server.dependencies, unacknowledgedPayout),
  ).toMatchObject({status: 'sending', in_review: false});
});

describe("after a decline for the company's low balance", () => {
  beforeEach(() => sendPayout('partner_low_balance'));

  test('the next payout is queued', async () => {
    expect(await sendPayout('success')).toMatchObject({
      status: 'pending',
      queue_reason: 'partner_unavailable',
    });
  });

  test('payouts are instant once an admin dismisses the alert', async () => {
    const admin = await createAdmin(server);
    await admin.call('dismissPartnerAlert', {partner_id: 'sample-payouts'});
    expect(await sendPayout('success')).toMatchObject({status: 'paid'});
  });

  test('the partner is tried again after 30 minutes', async () => {
    server.clock.advance(30 * MINUTE_MS);
    expect(await sendPayout('success')).toMatchObject({status: 'paid'});
  });
});
