import {DAY_MS, MINUTE_MS} from '@contract';
import {SAMPLE_CARD, SAMPLE_ISSUER_RESPONSE} from '@dev/devices/sample-card';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {buildCardWithdrawalInput} from '@dev/seed/micro-atm.seed';
import {CARD_ANSWER_TIMEOUT_MS} from '@server/features/micro-atm/card-decision';
import {createAdmin, resolveReviewAs} from '@test/support/admin';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const AUTHORIZED = {
  status: 'pending',
  decision: null,
  partnerStatus: 'pending',
  balancePaise: 0,
};
const CONFIRMED = {
  status: 'success',
  decision: 'confirm',
  partnerStatus: 'success',
  balancePaise: 100_320,
};
const REVERSED = {
  status: 'failed',
  decision: 'reverse',
  partnerStatus: 'reversed',
  balancePaise: 0,
};

const server = setUpTestServer();
let agent;
let input;

beforeEach(async () => {
  input = buildCardWithdrawalInput();
  [agent] = await Promise.all([server.createUser(), server.seedSlabs()]);
});

const authorizeWithdrawal = (overrides = {}) =>
  agent.call('matmTxn', {...input, ...overrides});

const sendCardAnswer = (answer, caller = agent) =>
  caller.call('finishMatmTxn', {
    client_ref: input.client_ref,
    card_answer: answer,
  });

function runScheduleAfter(durationMs) {
  server.clock.advance(durationMs);
  return server.runJob('requeryTransactions');
}

async function readState() {
  const [transaction] = await server.listTransactions(agent);
  const [partnerRecord] = await server.listPartnerRecords(agent);
  return {
    status: transaction.status,
    decision: transaction.card_decision,
    partnerStatus: partnerRecord?.status,
    balancePaise: await server.readBalance(agent),
  };
}

describe('matmTxn', () => {
  test('an authorisation stays pending and credits nothing', async () => {
    const {issuer_response} = await authorizeWithdrawal();
    expect(issuer_response).toBe(SAMPLE_ISSUER_RESPONSE);
    expect(await readState()).toEqual(AUTHORIZED);
  });

  test('a declined authorisation fails with its cause', async () => {
    await server.setPartnerSwitch(agent, 'next_card_outcome', 'card_pin_wrong');
    expect(await authorizeWithdrawal()).toMatchObject({
      issuer_response: null,
      transaction: {status: 'failed', failure: {reason: 'card_pin_wrong'}},
    });
  });

  test('simultaneous calls with one client_ref authorise once', async () => {
    await callSimultaneously(6, () => authorizeWithdrawal());
    expect(await server.listPartnerRecords(agent)).toMatchObject([
      {submit_count: 1},
    ]);
  });

  test.each([
    [9_900, 'matm_amount_range'],
    [1_000_100, 'matm_amount_range'],
    [10_050, 'matm_amount_whole'],
  ])('amount_paise %i is refused with %s', async (amount_paise, code) => {
    expect(await getRefusal(authorizeWithdrawal({amount_paise}))).toMatchObject(
      {code},
    );
  });

  test('an unmasked card number is refused', async () => {
    const card = {...SAMPLE_CARD, masked_number: '9999990000004321'};
    expect(await getRefusal(authorizeWithdrawal({card}))).toMatchObject({
      field: 'card.masked_number',
    });
  });

  test('card data reaches the partner unchanged', async () => {
    const authorize = jest.spyOn(server.partners.banking.cards, 'authorize');
    await authorizeWithdrawal();
    expect(authorize.mock.calls[0][0].card).toEqual(SAMPLE_CARD);
  });

  test('the request digest does not depend on the encrypted data', async () => {
    const first = await authorizeWithdrawal();
    const repeat = await authorizeWithdrawal({
      card: {...SAMPLE_CARD, encrypted_data: 'OTHER'},
    });
    expect(repeat.transaction.reference).toBe(first.transaction.reference);
  });
});

describe('finishMatmTxn', () => {
  test.each([
    ['approved', CONFIRMED],
    ['declined', REVERSED],
    ['interrupted', REVERSED],
  ])('card answer %s settles both sides', async (answer, expected) => {
    await authorizeWithdrawal();
    await sendCardAnswer(answer);
    expect(await readState()).toEqual(expected);
  });

  test('an overdue approval is reversed', async () => {
    await authorizeWithdrawal();
    server.clock.advance(CARD_ANSWER_TIMEOUT_MS);
    await sendCardAnswer('approved');
    expect(await readState()).toEqual(REVERSED);
  });

  test('an approval is reversed if the authorisation reply never arrived', async () => {
    await server.setPartnerSwitch(agent, 'next_card_outcome', 'timeout_after');
    await authorizeWithdrawal();
    await sendCardAnswer('approved');
    expect(await readState()).toEqual(REVERSED);
  });

  test('a retry with another answer sends the recorded decision', async () => {
    await authorizeWithdrawal();
    await server.setPartnerSwitch(
      agent,
      'next_card_decision',
      'timeout_before',
    );
    await sendCardAnswer('declined');
    await sendCardAnswer('approved');
    expect(await readState()).toEqual(REVERSED);
  });

  test('simultaneous opposite answers send only one kind of decision', async () => {
    const {cards} = server.partners.banking;
    const spies = [jest.spyOn(cards, 'confirm'), jest.spyOn(cards, 'reverse')];
    await authorizeWithdrawal();
    await callSimultaneously(8, index =>
      sendCardAnswer(index % 2 ? 'approved' : 'declined'),
    );
    expect(spies.filter(spy => spy.mock.calls.length > 0)).toHaveLength(1);
    expect([CONFIRMED, REVERSED]).toContainEqual(await readState());
  });

  test("another agent's withdrawal is not found", async () => {
    await authorizeWithdrawal();
    const otherAgent = await server.createUser();
    expect(
      await getRefusal(sendCardAnswer('approved', otherAgent)),
    ).toMatchObject({reason: 'not_found'});
  });

  test('a transaction of another service is not found', async () => {
    await agent.call('aepsTxn', {
      ...buildWithdrawalInput(),
      client_ref: input.client_ref,
    });
    expect(await getRefusal(sendCardAnswer('approved'))).toMatchObject({
      reason: 'not_found',
    });
  });
});

describe('re-query', () => {
  test('a status of success does not credit an unconfirmed withdrawal', async () => {
    const {transaction} = await authorizeWithdrawal();
    await server.setPartnerStatus(transaction, 'success');
    await agent.call('checkTransaction', {transaction_id: transaction.id});
    await runScheduleAfter(MINUTE_MS);
    expect(await readState()).toEqual({
      ...AUTHORIZED,
      partnerStatus: 'success',
    });
  });

  test('a withdrawal with no card answer is reversed after the timeout', async () => {
    await authorizeWithdrawal();
    await runScheduleAfter(CARD_ANSWER_TIMEOUT_MS - 1);
    expect(await readState()).toEqual(AUTHORIZED);
    await runScheduleAfter(1);
    expect(await readState()).toEqual(REVERSED);
  });

  test.each([
    ['approved', 'timeout_before', CONFIRMED],
    ['approved', 'timeout_after', CONFIRMED],
    ['declined', 'timeout_before', REVERSED],
  ])(
    'the schedule finishes answer %s after %s',
    async (answer, delivery, expected) => {
      await authorizeWithdrawal();
      await server.setPartnerSwitch(agent, 'next_card_decision', delivery);
      await sendCardAnswer(answer);
      expect(await readState()).toMatchObject({
        status: 'pending',
        balancePaise: 0,
      });
      await runScheduleAfter(CARD_ANSWER_TIMEOUT_MS);
      expect(await readState()).toEqual(expected);
    },
  );

  test('a reversal that overtakes its authorisation is sent again', async () => {
    const {cards} = server.partners.banking;
    const {authorize} = cards;
    jest.spyOn(cards, 'authorize').mockImplementation(async request => {
      await sendCardAnswer('interrupted');
      return authorize(request);
    });
    expect(await authorizeWithdrawal()).toMatchObject({issuer_response: null});
    await runScheduleAfter(MINUTE_MS);
    expect(await readState()).toEqual(REVERSED);
  });

  test('an authorisation that never reached the partner ends as failed', async () => {
    await server.setPartnerSwitch(agent, 'next_card_outcome', 'timeout_before');
    await authorizeWithdrawal();
    await runScheduleAfter(10 * MINUTE_MS);
    expect(await readState()).toEqual({...REVERSED, partnerStatus: undefined});
  });

  test('an authorisation that reaches the partner after the record failed is reversed', async () => {
    const {cards} = server.partners.banking;
    const authorizeSpy = jest
      .spyOn(cards, 'authorize')
      .mockRejectedValueOnce(new Error('Partner timeout'));
    await authorizeWithdrawal();
    await runScheduleAfter(10 * MINUTE_MS);
    const [request] = authorizeSpy.mock.lastCall;
    await cards.authorize({...request, signal: new AbortController().signal});
    await runScheduleAfter(DAY_MS);
    expect(await readState()).toEqual(REVERSED);
  });
});

describe('a withdrawal in review', () => {
  /** The partner never answers the decision that follows from `cardAnswer`. */
  async function markSuccessAfter(cardAnswer) {
    for (const method of ['confirm', 'reverse'])
      jest
        .spyOn(server.partners.banking.cards, method)
        .mockResolvedValue({status: 'pending'});
    const {transaction} = await authorizeWithdrawal();
    await sendCardAnswer(cardAnswer);
    await runScheduleAfter(30 * MINUTE_MS);
    const admin = await createAdmin(server);
    return admin.callWithPin('resolveReview', {
      transaction_id: transaction.id,
      expected_status: 'pending',
      resolution: 'mark_success',
      reason: 'Sample reason',
    });
  }

  test('can be marked successful if the card approved', async () => {
    await markSuccessAfter('approved');
    expect(await server.readBalance(agent)).toBe(CONFIRMED.balancePaise);
  });

  test('cannot be marked successful if the card declined', async () => {
    expect(await getRefusal(markSuccessAfter('declined'))).toEqual({
      reason: 'transaction_changed',
    });
  });
});

test('an interrupted withdrawal that is corrected to success is not reversed at its recheck', async () => {
  const {transaction} = await authorizeWithdrawal();
  await sendCardAnswer('interrupted');
  const reverseSpy = jest
    .spyOn(server.partners.banking.cards, 'reverse')
    .mockResolvedValue({status: 'pending'});
  await server.setPartnerStatus(transaction, 'success');
  await runScheduleAfter(DAY_MS);
  await resolveReviewAs(
    server,
    await createAdmin(server),
    transaction,
    'mark_success',
  );
  reverseSpy.mockClear();

  await runScheduleAfter(DAY_MS);

  expect(reverseSpy).not.toHaveBeenCalled();
});
