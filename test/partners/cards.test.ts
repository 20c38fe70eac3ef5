import {FAILURE_REASONS} from '@contract';

import {
  awaitOutcome,
  buildMoneyRequest,
  buildStatusQuery,
  describeIfConnected,
  pollUntilFinal,
  setUpConformanceTests,
} from './conformance';
import {sandbox} from './sandbox';

setUpConformanceTests();
const cards = sandbox.partners.banking?.cards;

describeIfConnected(cards)('CardPartner', () => {
  let request;
  beforeEach(() => {
    request = {...buildMoneyRequest(), ...sandbox.origin, card: sandbox.card};
  });

  const authorizeRequest = () => awaitOutcome(cards.authorize(request));
  async function callUntilFinal(method, providerRef) {
    const query = buildStatusQuery('matm', request, providerRef);
    return (await pollUntilFinal(() => cards[method](query))).status;
  }

  test('an authorisation has providerRef and issuerResponse', async () => {
    expect(await authorizeRequest()).toMatchObject({
      status: 'authorized',
      providerRef: expect.stringMatching(/\S/),
      issuerResponse: expect.any(String),
    });
  });

  test.each([
    ['confirm', 'success'],
    ['reverse', 'reversed'],
  ])('%s is idempotent', async (method, expectedStatus) => {
    const {providerRef} = await authorizeRequest();
    expect(await callUntilFinal(method, providerRef)).toBe(expectedStatus);
    expect(await callUntilFinal(method, providerRef)).toBe(expectedStatus);
  });

  test.each(['queryStatus', 'reverse'])(
    '%s returns unknown_reference before the authorisation',
    async method => {
      expect(await callUntilFinal(method, null)).toBe('unknown_reference');
    },
  );

  test('a declined card is failed, with a listed reason', async () => {
    await sandbox.declineNextRequest('card', 'card_declined');
    const {status, reason} = await authorizeRequest();
    expect(status).toBe('failed');
    expect(FAILURE_REASONS).toContain(reason);
  });

  test('a lost response is pending, not failed', async () => {
    await sandbox.dropNextResponse('card');
    expect((await authorizeRequest()).status).toBe('pending');
  });

  test('after a lost response, the authorisation is reversed without providerRef', async () => {
    await sandbox.dropNextResponse('card');
    await authorizeRequest();
    expect(await callUntilFinal('reverse', null)).toBe('reversed');
  });
});
