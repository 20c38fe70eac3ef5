import {MINUTE_MS, utrSchema} from '@contract';

import {
  buildMoneyRequest,
  describeIfConnected,
  pollUntilFinal,
  setUpConformanceTests,
} from './conformance';
import {sandbox} from './sandbox';

setUpConformanceTests();
const {upiCollection} = sandbox.partners;

describeIfConnected(upiCollection)('UpiCollectionPartner', () => {
  let request, registration;
  beforeEach(async () => {
    request = {
      ...buildMoneyRequest(),
      upiAddress: sandbox.upiAddress,
      expiresAt: Date.now() + 30 * MINUTE_MS,
    };
    registration = await upiCollection.registerCollection(request);
  });

  const findPayment = () => upiCollection.findPayment(request.reference);
  async function payCollection() {
    await sandbox.payCollection(request.reference);
    return pollUntilFinal(findPayment);
  }

  test('upiLink is null or a UPI payment link', () => {
    expect(String(registration.upiLink)).toMatch(/^null$|^upi:\/\/pay\?/);
  });

  test('a repeated registration returns the same link', async () => {
    expect(await upiCollection.registerCollection(request)).toEqual(
      registration,
    );
  });

  test('an unpaid collection has no payment', async () => {
    expect(await findPayment()).toBeNull();
  });

  test('a payment has its amount in paise', async () => {
    expect((await payCollection()).amountPaise).toBe(request.amountPaise);
  });

  test('a payment has a valid UTR', async () => {
    expect(
      utrSchema.safeParse((await payCollection()).utr).error,
    ).toBeUndefined();
  });

  test('a repeated registration keeps the payment', async () => {
    const payment = await payCollection();
    await upiCollection.registerCollection(request);
    expect(await findPayment()).toEqual(payment);
  });
});
