import {randomUUID} from 'node:crypto';

import {DAY_MS} from '@contract';
import {buildConfirmation} from '@dev/seed/wallet.seed';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const server = setUpTestServer();
let admin;
let agent;

beforeEach(async () => {
  admin = await server.createUser({role: 'admin'});
  agent = await server.createUser();
});

const issueCoupon = (overrides = {}, issuer = admin) =>
  issuer.call('issueCoupon', {
    ...buildConfirmation(issuer),
    user_id: agent.id,
    value_paise: 10_000,
    valid_day_count: 7,
    ...overrides,
  });
const redeemCoupon = ({code}, clientRef = randomUUID()) =>
  agent.call('redeemCoupon', {client_ref: clientRef, code});

test('redemption credits the value', async () => {
  const coupon = await redeemCoupon(await issueCoupon());
  expect(await server.listLedger(agent)).toMatchObject([
    {type: 'credit', reason: 'coupon', amount_paise: 10_000, ref_id: coupon.id},
  ]);
});

test('simultaneous redemptions take effect once', async () => {
  const coupon = await issueCoupon();
  const {refusals} = await callSimultaneously(6, () => redeemCoupon(coupon));
  expect(refusals).toEqual(Array(5).fill({reason: 'coupon_redeemed'}));
  expect(await server.readBalance(agent)).toBe(10_000);
});

test('a repeated redemption returns the first result', async () => {
  const first = await redeemCoupon(await issueCoupon());
  server.clock.advance(30 * DAY_MS);
  expect(await redeemCoupon(first, first.redemption_ref)).toEqual(first);
});

test("another agent's coupon cannot be redeemed", async () => {
  const coupon = await issueCoupon({user_id: (await server.createUser()).id});
  expect((await getRefusal(redeemCoupon(coupon))).reason).toBe('not_found');
});

test('a coupon is valid to the end of its last IST day', async () => {
  const coupon = await issueCoupon();
  server.clock.set('2027-03-17T23:59:59+05:30');
  expect((await redeemCoupon(coupon)).status).toBe('redeemed');
});

test('an expired coupon is refused before the nightly job has run', async () => {
  const coupon = await issueCoupon();
  server.clock.set('2027-03-18T00:00:00+05:30');
  expect((await getRefusal(redeemCoupon(coupon))).reason).toBe(
    'coupon_expired',
  );
});

test('the nightly job expires only active coupons that are overdue', async () => {
  const coupons = [
    await issueCoupon(),
    await issueCoupon({valid_day_count: 30}),
    await redeemCoupon(await issueCoupon()),
  ];
  server.clock.advance(8 * DAY_MS);
  await server.runJob('expireCoupons');
  const stored = await Promise.all(
    coupons.map(({id}) => server.readDocument(`coupons/${id}`)),
  );
  expect(stored.map(({status}) => status)).toEqual([
    'expired',
    'active',
    'redeemed',
  ]);
});

test('a closing wallet redeems nothing', async () => {
  const coupon = await issueCoupon();
  await server.db.doc(`wallets/${agent.id}`).update({closure: 'closing'});
  expect((await getRefusal(redeemCoupon(coupon))).reason).toBe(
    'account_closing',
  );
});

test('a repeated issue returns the first coupon', async () => {
  const confirmation = buildConfirmation(admin);
  const first = await issueCoupon(confirmation);
  expect(await issueCoupon(confirmation)).toEqual(first);
});

test('an admin cannot issue a coupon to themselves', async () => {
  expect((await getRefusal(issueCoupon({user_id: admin.id}))).reason).toBe(
    'forbidden',
  );
});

test('a distributor cannot issue a coupon', async () => {
  const distributor = await server.createUser({role: 'distributor'});
  expect((await getRefusal(issueCoupon({}, distributor))).reason).toBe(
    'forbidden',
  );
});
