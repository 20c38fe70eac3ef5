import {DAY_MS, HOUR_MS, MINUTE_MS} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {buildBillAccount, prepareBillPayment} from '@dev/seed/bills.seed';
import {buildCardWithdrawalInput} from '@dev/seed/micro-atm.seed';
import {buildPanInput} from '@dev/seed/pan.seed';
import {
  addSampleBeneficiary,
  buildTransferInput,
  verifySampleRemitter,
} from '@dev/seed/transfer.seed';
import {createAdmin, resolveReviewAs} from '@test/support/admin';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
const OPENING_PAISE = 500_000;
let admin, agent;

const readTransaction = ({id}) => server.readDocument(`transactions/${id}`);

const SENDERS = {
  aeps_cw: () => agent.call('aepsTxn', buildWithdrawalInput()),
  async matm() {
    const {client_ref} = (
      await agent.call('matmTxn', buildCardWithdrawalInput())
    ).transaction;
    return agent.call('finishMatmTxn', {client_ref, card_answer: 'approved'});
  },
  bill: async account =>
    agent.call('payBill', await prepareBillPayment(agent, account)),
  pan: () => agent.call('submitPan', buildPanInput(agent.pin)),
  async dmt() {
    const remitter = await verifySampleRemitter(server.db, agent, '8123456700');
    const beneficiary = await addSampleBeneficiary(agent, remitter.id);
    return agent.call(
      'sendTransfer',
      buildTransferInput(agent, beneficiary.id),
    );
  },
};

const FAILURE_SWITCHES = {
  aeps_cw: ['next_aeps_outcome', 'bank_down'],
  matm: ['next_card_outcome', 'bank_down'],
  bill: ['next_bill_outcome', 'provider_down'],
  pan: ['next_pan_outcome', 'provider_down'],
  dmt: ['next_transfer_outcome', 'bank_down'],
};

async function sendFailing(service, ...senderArguments) {
  await server.setPartnerSwitch(agent, ...FAILURE_SWITCHES[service]);
  return (await SENDERS[service](...senderArguments)).transaction;
}

async function changeAnswer(transaction, status, delayMs = DAY_MS) {
  await server.setPartnerStatus(transaction, status);
  server.clock.advance(delayMs);
  await server.runJob('requeryTransactions');
  return readTransaction(transaction);
}

async function correctToSuccess(transaction) {
  await server.setPartnerStatus(transaction, 'success');
  await admin.call('requeryTransaction', {transaction_id: transaction.id});
  await resolveReviewAs(server, admin, transaction, 'mark_success');
}

beforeEach(async () => {
  await server.seedSlabs();
  [admin, agent] = await Promise.all([
    createAdmin(server),
    server.createUser({balancePaise: OPENING_PAISE}),
  ]);
});

describe('within a day, the schedule notices', () => {
  test.each([
    ['aeps_cw', {status: 'success', review_reason: 'reversed_after_success'}],
    ['matm', {status: 'success', review_reason: 'reversed_after_success'}],
    ['bill', {status: 'reversed'}],
    ['pan', {status: 'reversed'}],
  ])('the reversal of a successful %s', async (service, expected) => {
    const {transaction} = await SENDERS[service]();
    expect(await changeAnswer(transaction, 'reversed')).toMatchObject(expected);
  });

  test.each(['aeps_cw', 'matm'])(
    'the payment of a failed %s',
    async service => {
      expect(
        await changeAnswer(await sendFailing(service), 'success'),
      ).toMatchObject({
        status: 'failed',
        review_reason: 'success_after_failure',
      });
    },
  );
});

describe('a failure that is corrected to a success', () => {
  test("moves a transfer's status, totals, allowance and ledger together", async () => {
    const transfer = await sendFailing('dmt');
    await correctToSuccess(transfer);

    const totals = await server.readDocument(
      `dailyTotals/${agent.id}_2027-03-10`,
    );
    const remitter = await server.readDocument(
      `remitters/${transfer.allowance.remitter_id}`,
    );
    expect(await readTransaction(transfer)).toMatchObject({
      status: 'success',
      failure: null,
      payload: {bank_reference: expect.any(String)},
    });
    expect(totals.services.dmt).toMatchObject({
      success: {count: 1},
      failed: {count: 0},
    });
    expect(remitter.used_paise).toBe(100_000);
    expect((await server.listLedger(agent)).at(-1)).toMatchObject({
      ref_type: 'transaction',
      ref_id: transfer.id,
      balance_after_paise: 399_300,
    });
  });

  test('stops the bill from being paid again, even after another failed attempt', async () => {
    const account = buildBillAccount();
    const firstAttempt = await sendFailing('bill', account);
    await sendFailing('bill', account);
    await correctToSuccess(firstAttempt);
    expect((await getRefusal(SENDERS.bill(account))).reason).toBe(
      'bill_already_paid',
    );
  });

  test('reopens the PAN application', async () => {
    const transaction = await sendFailing('pan');
    await correctToSuccess(transaction);
    expect(
      await server.readDocument(`panApplications/${transaction.id}`),
    ).toMatchObject({
      status: 'submitted',
      payment_status: 'success',
      payment_failure: null,
      ack_no: expect.any(String),
    });
  });
});

describe('a pending transfer', () => {
  let transfer;

  beforeEach(async () => {
    await server.setPartnerSwitch(
      agent,
      'next_transfer_outcome',
      'timeout_after',
    );
    transfer = (await SENDERS.dmt()).transaction;
  });

  function replaceAdapter() {
    const {banking} = server.partners;
    const transfers = {
      id: 'other-bank',
      queryStatus: async () => ({status: 'unknown_reference'}),
    };
    server.partners.banking = {...banking, transfers};
    return banking;
  }

  test('goes to review, unrefunded, when its adapter is replaced', async () => {
    replaceAdapter();
    expect(await changeAnswer(transfer, 'success', HOUR_MS)).toMatchObject({
      status: 'pending',
      review_reason: 'partner_missing',
    });
    expect(await server.readBalance(agent)).toBe(399_000);
  });

  test('is settled by its own partner, if that is kept as retired', async () => {
    server.partners.retired = [{banking: replaceAdapter()}];
    expect((await changeAnswer(transfer, 'success', HOUR_MS)).status).toBe(
      'success',
    );
  });

  test("stays successful when an older run's failure commits after a newer run's success", async () => {
    server.partners.banking.transfers.queryStatus = jest
      .fn()
      .mockImplementationOnce(async () => {
        await server.runJob('requeryTransactions');
        return {status: 'failed', reason: 'declined'};
      })
      .mockResolvedValue({status: 'success', providerRef: 'P1'});
    expect((await changeAnswer(transfer, 'success', MINUTE_MS)).status).toBe(
      'success',
    );
    expect(await server.readBalance(agent)).toBe(399_300);
  });
});
