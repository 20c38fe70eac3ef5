import {SAMPLE_CARD, SAMPLE_ISSUER_RESPONSE} from '@dev/devices/sample-card';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {CARD_ANSWER_TIMEOUT_MS} from '@server/features/micro-atm/card-decision';
import {
  AUTHORIZED,
  CONFIRMED,
  REVERSED,
  setUpCardWithdrawal,
} from '@test/support/card-withdrawal';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const server = setUpTestServer();
const {withdrawal, authorizeWithdrawal, sendCardAnswer, readState} =
  setUpCardWithdrawal(server);

describe('matmTxn', () => {
  test('an authorisation stays pending and credits nothing', async () => {
    const {issuer_response} = await authorizeWithdrawal();
    expect(issuer_response).toBe(SAMPLE_ISSUER_RESPONSE);
    expect(await readState()).toEqual(AUTHORIZED);
  });

  test('a declined authorisation fails with its cause', async () => {
    await server.setPartnerSwitch(
      withdrawal.agent,
      'next_card_outcome',
      'card_pin_wrong',
    );
    expect(await authorizeWithdrawal()).toMatchObject({
      issuer_response: null,
      transaction: {status: 'failed', failure: {reason: 'card_pin_wrong'}},
    });
  });

  test('simultaneous calls with one client_ref authorise once', async () => {
    await callSimultaneously(6, () => authorizeWithdrawal());
    expect(await server.listPartnerRecords(withdrawal.agent)).toMatchObject([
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
    await server.setPartnerSwitch(
      withdrawal.agent,
      'next_card_outcome',
      'timeout_after',
    );
    await authorizeWithdrawal();
    await sendCardAnswer('approved');
    expect(await readState()).toEqual(REVERSED);
  });

  test('a retry with another answer sends the recorded decision', async () => {
    await authorizeWithdrawal();
    await server.setPartnerSwitch(
      withdrawal.agent,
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
    await withdrawal.agent.call('aepsTxn', {
      ...buildWithdrawalInput(),
      client_ref: withdrawal.input.client_ref,
    });
    expect(await getRefusal(sendCardAnswer('approved'))).toMatchObject({
      reason: 'not_found',
    });
  });
});
