import {buildSendInput, buildTermsRequestInput} from '@dev/seed/dues.seed';
import {buildConfirmation, buildDepositInput} from '@dev/seed/wallet.seed';
import {createNetwork} from '@test/support/network';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const server = setUpTestServer();
let network, distributor, retailer;

beforeEach(async () => {
  network = await createNetwork(server);
  ({distributor, retailer} = network);
});

const sendMoney = input => distributor.call('sendToRetailer', input);
const sendCash = amountPaise =>
  sendMoney(buildSendInput(network, amountPaise, 'cash'));
const readBalances = () =>
  Promise.all([distributor, retailer].map(server.readBalance));
const readDues = () =>
  server.readDocument(`dues/${distributor.id}_${retailer.id}`);

describe('sendToRetailer', () => {
  test('for cash moves the amount and records no dues', async () => {
    await sendCash(300_000);
    expect(await readBalances()).toEqual([700_000, 300_000]);
    expect(await readDues()).toBeUndefined();
  });

  test('on credit pays and lends once for simultaneous repeats', async () => {
    const input = buildSendInput(network, 300_000, 'credit');
    const {refusals} = await callSimultaneously(3, () => sendMoney(input));
    expect(refusals).toEqual([]);
    expect(await readBalances()).toEqual([700_000, 300_000]);
    expect((await readDues()).due_paise).toBe(300_000);
  });

  test('refuses a client_ref that is reused for another retailer', async () => {
    const other = await server.createUser({parentId: distributor.id});
    const input = buildSendInput(network, 300_000, 'cash');
    await sendMoney(input);
    expect(await getRefusal(sendMoney({...input, user_id: other.id}))).toEqual({
      reason: 'reference_reused',
    });
  });

  test('never overdraws the wallet in simultaneous calls', async () => {
    const {refusals} = await callSimultaneously(2, () => sendCash(600_000));
    expect(refusals).toMatchObject([{reason: 'low_balance'}]);
  });

  test.each([{status: 'disabled'}, {kyc_status: 'pending'}])(
    'refuses a retailer with %j',
    async changes => {
      await server.db.doc(`users/${retailer.id}`).update(changes);
      expect(await getRefusal(sendCash(100))).toEqual({
        reason: 'retailer_unavailable',
      });
    },
  );

  test('refuses a distributor who is on hold', async () => {
    await server.db.doc(`wallets/${distributor.id}`).update({is_on_hold: true});
    expect(await getRefusal(sendCash(100))).toEqual({
      reason: 'account_on_hold',
    });
  });

  test('names the other party on both ledger rows', async () => {
    await sendCash(300_000);
    expect((await server.listLedger(distributor)).at(-1)).toMatchObject({
      reason: 'downline',
      party: {name: 'Sample Retailer'},
    });
    expect(await server.listLedger(retailer)).toMatchObject([
      {reason: 'topup', party: {name: 'Sample Distributor'}},
    ]);
  });
});

describe('a request without a UTR', () => {
  const requestTopup = (terms, changes = {}, agent = retailer) =>
    agent.call('requestTopup', {
      ...buildTermsRequestInput(200_000, terms),
      ...changes,
    });
  const decideTopup = ({id}, decision) =>
    distributor.call('approveTopup', {
      ...buildConfirmation(distributor),
      topup_id: id,
      decision,
      reason: 'Sample reason',
    });

  test.each([
    ['credit', 'approved', 200_000],
    ['credit', 'rejected', undefined],
    ['cash', 'approved', undefined],
  ])(
    'for %s that is %s leaves dues of %p',
    async (terms, decision, expectedPaise) => {
      await decideTopup(await requestTopup(terms), decision);
      expect((await readDues())?.due_paise).toBe(expectedPaise);
    },
  );

  test.each([
    [{terms: null}, 'required'],
    [{payee: 'company'}, 'terms_conflict'],
    [{utr: '412345678901'}, 'terms_conflict'],
  ])('with %j is refused as %s', async (changes, code) => {
    expect(await getRefusal(requestTopup('cash', changes))).toMatchObject({
      reason: 'invalid_input',
      code,
    });
  });

  test('never goes to the company', async () => {
    expect(await getRefusal(requestTopup('credit', {}, distributor))).toEqual({
      reason: 'distributor_unavailable',
    });
  });

  test('refuses a client_ref that is reused with other terms', async () => {
    const {client_ref} = buildDepositInput();
    await requestTopup('cash', {client_ref});
    expect(await getRefusal(requestTopup('credit', {client_ref}))).toEqual({
      reason: 'reference_reused',
    });
  });
});
