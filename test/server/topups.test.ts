import {buildConfirmation, buildDepositInput} from '@dev/seed/wallet.seed';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const server = setUpTestServer();
let distributor;
let retailer;

beforeEach(async () => {
  distributor = await server.createUser({
    role: 'distributor',
    balancePaise: 800_000,
  });
  retailer = await server.createUser({parentId: distributor.id});
});

const requestDeposit = (overrides = {}, user = retailer) =>
  user.call('requestTopup', {...buildDepositInput(), ...overrides});
const decideTopup = (user, topup, overrides = {}) =>
  user.call('approveTopup', {
    ...buildConfirmation(user),
    topup_id: topup.id,
    decision: 'approved',
    ...overrides,
  });
const rejectTopup = topup =>
  decideTopup(distributor, topup, {
    decision: 'rejected',
    reason: 'Not received',
  });
const readBalances = () =>
  Promise.all([distributor, retailer].map(server.readBalance));
const readOpenItemCount = async () =>
  (await server.readDocument(`wallets/${retailer.id}`)).open_item_count;

describe('requestTopup', () => {
  test('a deposit goes to the distributor and credits nothing', async () => {
    expect(await requestDeposit()).toMatchObject({
      status: 'pending',
      approver_id: distributor.id,
      slip_url: null,
    });
    expect(await readBalances()).toEqual([800_000, 0]);
  });

  test('a deposit goes to the company by choice, even before it has a bank account', async () => {
    expect((await requestDeposit({payee: 'company'})).approver_id).toBeNull();
  });

  test('a deposit of an agent without a distributor goes to the company', async () => {
    expect((await requestDeposit({}, distributor)).approver_id).toBeNull();
  });

  test('a deposit to a disabled distributor is refused, not redirected', async () => {
    await server.db.doc(`users/${distributor.id}`).update({status: 'disabled'});
    expect((await getRefusal(requestDeposit())).reason).toBe(
      'distributor_unavailable',
    );
  });

  test('simultaneous repeats open one request', async () => {
    const input = buildDepositInput();
    const {results} = await callSimultaneously(4, () => requestDeposit(input));
    expect(results).toEqual(Array(4).fill(results[0]));
    expect(await readOpenItemCount()).toBe(1);
  });

  test('a client_ref with another amount is refused', async () => {
    const input = buildDepositInput();
    await requestDeposit(input);
    expect(
      (await getRefusal(requestDeposit({...input, amount_paise: 100}))).reason,
    ).toBe('reference_reused');
  });

  test('a closing wallet opens no request', async () => {
    await server.db.doc(`wallets/${retailer.id}`).update({closure: 'closing'});
    expect((await getRefusal(requestDeposit())).reason).toBe('account_closing');
  });

  test('getTopupDistributor returns contact details only', async () => {
    const {name, shop_name, mobile} = distributor;
    expect(await retailer.call('getTopupDistributor', {})).toEqual({
      distributor: {name, shop_name, mobile},
    });
  });
});

describe('UTR', () => {
  test.each([
    ['SBIN123456789012', ' sbin 1234-5678-9012 '],
    ['412345678901', '४१२३४५६७८९०१'],
    ['412345678901', 'UTR No: 4123/4567/8901'],
    ['412345678901', 'UPI 412345678901'],
    ['412345678901', 'IMPS/P2A/412345678901'],
    ['412345678901', 'TXNID412345678901'],
    ['412345678901', '00412345678901\u200e'],
  ])('%s cannot be reused by another user as "%s"', async (utr, spelling) => {
    await requestDeposit({utr});
    expect(
      await getRefusal(requestDeposit({utr: spelling}, distributor)),
    ).toEqual({reason: 'utr_used', field: 'utr'});
  });

  test.each([undefined, '', '12345', 'A'.repeat(23), '__name__'])(
    '%p is invalid for a deposit',
    async utr => {
      expect(await getRefusal(requestDeposit({utr}))).toMatchObject({
        reason: 'invalid_input',
        field: 'utr',
      });
    },
  );

  test('one of several simultaneous requests with one UTR succeeds', async () => {
    const {results} = await callSimultaneously(4, index =>
      requestDeposit({utr: '412345678901'}, index % 2 ? retailer : distributor),
    );
    expect(results).toHaveLength(1);
  });

  test('approval keeps the UTR in use', async () => {
    const {utr} = await decideTopup(distributor, await requestDeposit());
    expect((await getRefusal(requestDeposit({utr}))).reason).toBe('utr_used');
  });

  test('rejection releases the UTR', async () => {
    const {utr} = await rejectTopup(await requestDeposit());
    expect((await requestDeposit({utr})).status).toBe('pending');
  });
});

describe('approveTopup', () => {
  test("a distributor's approval leaves the sum of wallets unchanged", async () => {
    await decideTopup(distributor, await requestDeposit());
    expect(await readBalances()).toEqual([300_000, 500_000]);
  });

  test("an admin's approval debits nobody", async () => {
    const admin = await server.createUser({role: 'admin'});
    await decideTopup(admin, await requestDeposit({payee: 'company'}));
    expect(await readBalances()).toEqual([800_000, 500_000]);
  });

  test('an approval leaves one audit record', async () => {
    const topup = await decideTopup(distributor, await requestDeposit());
    const {docs} = await server.db.collection('audit').get();
    expect(docs.map(record => record.data())).toMatchObject([
      {
        action: 'approveTopup',
        actor_id: distributor.id,
        user_id: retailer.id,
        target_id: topup.id,
      },
    ]);
  });

  test('a distributor who is short is refused with the shortfall', async () => {
    const topup = await requestDeposit({amount_paise: 900_000});
    expect(await getRefusal(decideTopup(distributor, topup))).toEqual({
      reason: 'low_balance',
      balance_paise: 800_000,
      shortfall_paise: 100_000,
    });
    expect(await readBalances()).toEqual([800_000, 0]);
  });

  test('simultaneous approvals of one request take effect once', async () => {
    const topup = await requestDeposit({amount_paise: 100_000});
    const {refusals} = await callSimultaneously(5, () =>
      decideTopup(distributor, topup),
    );
    expect(refusals).toEqual(Array(4).fill({reason: 'already_decided'}));
    expect(await readBalances()).toEqual([700_000, 100_000]);
  });

  test('simultaneous approvals of two requests cannot overdraw the distributor', async () => {
    const topups = [await requestDeposit(), await requestDeposit()];
    const {refusals} = await callSimultaneously(2, index =>
      decideTopup(distributor, topups[index]),
    );
    expect(refusals).toMatchObject([{reason: 'low_balance'}]);
  });

  test('a repeat returns the first result', async () => {
    const topup = await requestDeposit();
    const confirmation = buildConfirmation(distributor);
    const first = await decideTopup(distributor, topup, confirmation);
    expect(await decideTopup(distributor, topup, confirmation)).toEqual(first);
  });

  test('a distributor cannot approve their own request', async () => {
    const topup = await requestDeposit({}, distributor);
    expect((await getRefusal(decideTopup(distributor, topup))).reason).toBe(
      'forbidden',
    );
  });

  test.each(['distributor', 'admin', 'retailer'])(
    'another %s cannot decide a request that paid the distributor',
    async role => {
      const nonApprover = await server.createUser({
        role,
        balancePaise: 800_000,
      });
      expect(
        (await getRefusal(decideTopup(nonApprover, await requestDeposit())))
          .reason,
      ).toBe('forbidden');
    },
  );

  test('a distributor cannot decide a request that paid the company', async () => {
    const topup = await requestDeposit({payee: 'company'});
    expect((await getRefusal(decideTopup(distributor, topup))).reason).toBe(
      'forbidden',
    );
  });

  test('a wrong PIN is refused', async () => {
    expect(
      (
        await getRefusal(
          decideTopup(distributor, await requestDeposit(), {pin: '0001'}),
        )
      ).reason,
    ).toBe('wrong_pin');
  });

  test('a rejection needs a reason', async () => {
    const call = decideTopup(distributor, await requestDeposit(), {
      decision: 'rejected',
      reason: ' ',
    });
    expect(await getRefusal(call)).toMatchObject({
      field: 'reason',
      code: 'required',
    });
  });

  test('a rejection moves no money and closes the wallet item', async () => {
    await rejectTopup(await requestDeposit());
    expect(await readBalances()).toEqual([800_000, 0]);
    expect(await readOpenItemCount()).toBe(0);
  });
});

describe('cancelTopup', () => {
  test('a cancelled request cannot be approved', async () => {
    const topup = await requestDeposit();
    await retailer.call('cancelTopup', {topup_id: topup.id});
    expect((await getRefusal(decideTopup(distributor, topup))).reason).toBe(
      'already_decided',
    );
  });

  test('a request to a distributor who is then disabled can be cancelled and sent to the company', async () => {
    const {id, utr} = await requestDeposit();
    await server.db.doc(`users/${distributor.id}`).update({status: 'disabled'});
    await retailer.call('cancelTopup', {topup_id: id});
    expect(await requestDeposit({utr, payee: 'company'})).toMatchObject({
      status: 'pending',
      approver_id: null,
    });
  });

  test('only the owner can cancel', async () => {
    const {id} = await requestDeposit();
    expect(
      (await getRefusal(distributor.call('cancelTopup', {topup_id: id})))
        .reason,
    ).toBe('not_found');
  });
});
