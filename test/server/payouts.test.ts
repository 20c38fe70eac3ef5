import {HOUR_MS} from '@contract';
import {
  addPayoutAccount,
  buildConfirmation,
  buildDepositInput,
  requestSamplePayout,
  SAMPLE_PAYOUT_ACCOUNT,
} from '@dev/seed/wallet.seed';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const OTHER_ACCOUNT = {account_no: '000011119876', ifsc: 'HDFC0001234'};
const PAID = {decision: 'paid', utr: '412345678901'};
const REJECTED = {decision: 'rejected', reason: 'Account is frozen'};

const server = setUpTestServer();
let agent;

beforeEach(async () => {
  agent = await server.createUser({balancePaise: 500_000});
  await addPayoutAccount(server.db, agent);
});

const getReason = async call => (await getRefusal(call)).reason;
const readWallet = () => server.readDocument(`wallets/${agent.id}`);

describe('payout account', () => {
  const verifyOtherAccount = () =>
    agent.call('verifyPayoutAccount', OTHER_ACCOUNT);

  test('the agent gets only the last four digits back', async () => {
    expect(await agent.call('getPayoutAccount', {})).toEqual({
      account: {
        bank_name: 'State Bank of India',
        ifsc: 'SBIN0001234',
        account_last4: '4321',
      },
    });
  });

  test('a change with a wrong OTP is refused', async () => {
    const {holder_name} = await verifyOtherAccount();
    const otp =
      (await server.readOtp(agent.mobile)) === '000000' ? '000001' : '000000';
    expect(
      await getReason(
        agent.call('savePayoutAccount', {...OTHER_ACCOUNT, holder_name, otp}),
      ),
    ).toBe('otp_wrong');
  });

  test.each([{account_no: '000011115555'}, {holder_name: 'Sample Agent'}])(
    'the OTP does not authorise %p',
    async change => {
      const {holder_name} = await verifyOtherAccount();
      const otp = await server.readOtp(agent.mobile);
      expect(
        await getReason(
          agent.call('savePayoutAccount', {
            ...OTHER_ACCOUNT,
            holder_name,
            otp,
            ...change,
          }),
        ),
      ).toBe('otp_expired');
    },
  );

  test('an account in an unrelated name is refused', async () => {
    await server.db
      .doc(`users/${agent.id}`)
      .update({name: 'Example Agent', shop_name: 'Example Store'});
    expect(await getReason(verifyOtherAccount())).toBe(
      'payout_account_not_own',
    );
  });

  test('an account whose bank gives no name is refused', async () => {
    await server.setPartnerSwitch(agent, 'next_name_check', 'unsupported');
    expect(await getReason(verifyOtherAccount())).toBe(
      'payout_account_unverifiable',
    );
  });

  test('an applicant with an empty wallet gets no name check', async () => {
    const applicant = await server.createUser({kycStatus: 'pending'});
    expect(
      await getReason(applicant.call('verifyPayoutAccount', OTHER_ACCOUNT)),
    ).toBe('kyc_required');
  });
});

describe('requestPayout', () => {
  test('the amount is debited at once', async () => {
    await requestSamplePayout(agent, 200_000);
    expect(await readWallet()).toMatchObject({
      balance_paise: 300_000,
      open_item_count: 1,
    });
  });

  test('the readable record holds no full account number', async () => {
    const {id} = await requestSamplePayout(agent, 200_000);
    expect(
      JSON.stringify(await server.readDocument(`payouts/${id}`)),
    ).not.toContain(SAMPLE_PAYOUT_ACCOUNT.account_no);
  });

  test('simultaneous repeats debit once and all return the request', async () => {
    const input = {...buildConfirmation(agent), amount_paise: 500_000};
    const {results} = await callSimultaneously(4, () =>
      agent.call('requestPayout', input),
    );
    expect(results).toEqual(Array(4).fill(results[0]));
    expect(await readWallet()).toMatchObject({
      balance_paise: 0,
      open_item_count: 1,
    });
  });

  test('simultaneous requests cannot overdraw', async () => {
    const {refusals} = await callSimultaneously(2, () =>
      requestSamplePayout(agent, 300_000),
    );
    expect(refusals).toEqual([
      {reason: 'low_balance', balance_paise: 200_000, shortfall_paise: 100_000},
    ]);
  });

  test('a wrong PIN is refused', async () => {
    expect(
      await getReason(requestSamplePayout({...agent, pin: '0001'}, 100)),
    ).toBe('wrong_pin');
  });

  test('a request without an account is refused', async () => {
    const newAgent = await server.createUser({balancePaise: 100});
    expect(await getReason(requestSamplePayout(newAgent, 100))).toBe(
      'payout_account_required',
    );
  });

  test('an agent whose KYC was rejected can withdraw every paisa', async () => {
    const rejectedAgent = await server.createUser({
      kycStatus: 'rejected',
      balancePaise: 75,
    });
    await addPayoutAccount(server.db, rejectedAgent);
    await requestSamplePayout(rejectedAgent, 75);
    expect(await server.readBalance(rejectedAgent)).toBe(0);
  });
});

describe('back office', () => {
  let admin;
  let otherAdmin;
  let payout_id;

  beforeEach(async () => {
    admin = await server.createUser({role: 'admin'});
    otherAdmin = await server.createUser({role: 'admin'});
    payout_id = (await requestSamplePayout(agent, 200_000)).id;
    await admin.call('claimPayout', {payout_id});
  });

  const finishPayout = (user, outcome) =>
    user.call('finishPayout', {
      ...buildConfirmation(user),
      payout_id,
      ...outcome,
    });
  const takeOverPayout = () =>
    otherAdmin.call('claimPayout', {payout_id, is_takeover: true});

  test('the claimer sees the account of the request, even after the agent changes it', async () => {
    await addPayoutAccount(server.db, agent, OTHER_ACCOUNT);
    expect(await admin.call('getPayoutDestination', {payout_id})).toEqual({
      account_no: SAMPLE_PAYOUT_ACCOUNT.account_no,
      holder_name: 'SAMPLE HOLDER 21',
      is_same_name: false,
    });
  });

  test('another admin cannot see the account', async () => {
    expect(
      await getReason(otherAdmin.call('getPayoutDestination', {payout_id})),
    ).toBe('payout_not_claimed');
  });

  test.each([PAID, REJECTED])(
    'another admin cannot finish it as $decision',
    async outcome => {
      expect(await getReason(finishPayout(otherAdmin, outcome))).toBe(
        'payout_not_claimed',
      );
    },
  );

  test('one of two simultaneous claims of a released payout succeeds', async () => {
    await admin.call('releasePayout', {payout_id});
    const {refusals} = await callSimultaneously(2, index =>
      [admin, otherAdmin][index].call('claimPayout', {payout_id}),
    );
    expect(refusals).toMatchObject([{reason: 'payout_claimed'}]);
  });

  test('a recent claim cannot be taken over', async () => {
    expect(await getReason(takeOverPayout())).toBe('payout_claimed');
  });

  test('a stale claim does not lapse by itself', async () => {
    server.clock.advance(2 * HOUR_MS);
    expect(await getReason(otherAdmin.call('claimPayout', {payout_id}))).toBe(
      'payout_claimed',
    );
  });

  test('after the takeover of a stale claim, the first claimer cannot finish', async () => {
    server.clock.advance(2 * HOUR_MS);
    await takeOverPayout();
    expect(await getReason(finishPayout(admin, PAID))).toBe(
      'payout_not_claimed',
    );
  });

  test("a disabled admin's claim can be taken over at once", async () => {
    await server.db.doc(`users/${admin.id}`).update({status: 'disabled'});
    await takeOverPayout();
    expect(await server.readDocument(`payouts/${payout_id}`)).toMatchObject({
      claimed_by: otherAdmin.id,
      was_taken_over: true,
    });
  });

  test('payment records the UTR and closes the wallet item', async () => {
    expect(await finishPayout(admin, PAID)).toMatchObject({
      status: 'paid',
      utr: PAID.utr,
    });
    expect(await readWallet()).toMatchObject({
      balance_paise: 300_000,
      open_item_count: 0,
    });
  });

  test('finishing deletes the copy of the full account', async () => {
    await finishPayout(admin, PAID);
    expect(
      await server.readDocument(`payoutDestinations/${payout_id}`),
    ).toBeUndefined();
  });

  test('the UTR of a payout cannot be sent as a deposit', async () => {
    await finishPayout(admin, PAID);
    expect(
      await getReason(
        agent.call('requestTopup', {...buildDepositInput(), utr: PAID.utr}),
      ),
    ).toBe('utr_used');
  });

  test('simultaneous rejections reverse the debit once', async () => {
    const {results} = await callSimultaneously(3, () =>
      finishPayout(admin, REJECTED),
    );
    expect(results).toHaveLength(1);
    expect(await readWallet()).toMatchObject({
      balance_paise: 500_000,
      open_item_count: 0,
    });
  });

  test('a repeated finish returns the first result', async () => {
    const outcome = {...PAID, ...buildConfirmation(admin)};
    const first = await finishPayout(admin, outcome);
    expect(await finishPayout(admin, outcome)).toEqual(first);
  });

  test('a paid payout cannot be rejected', async () => {
    await finishPayout(admin, PAID);
    expect(await getReason(finishPayout(admin, REJECTED))).toBe(
      'already_decided',
    );
  });
});
