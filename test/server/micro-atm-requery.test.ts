import {DAY_MS, MINUTE_MS} from '@contract';
import {CARD_ANSWER_TIMEOUT_MS} from '@server/features/micro-atm/card-decision';
import {createAdmin, resolveReviewAs} from '@test/support/admin';
import {
  AUTHORIZED,
  CONFIRMED,
  REVERSED,
  setUpCardWithdrawal,
} from '@test/support/card-withdrawal';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
const {withdrawal, authorizeWithdrawal, sendCardAnswer, readState} =
  setUpCardWithdrawal(server);

function runScheduleAfter(durationMs) {
  server.clock.advance(durationMs);
  return server.runJob('requeryTransactions');
}

describe('re-query', () => {
  test('a status of success does not credit an unconfirmed withdrawal', async () => {
    const {transaction} = await authorizeWithdrawal();
    await server.setPartnerStatus(transaction, 'success');
    await withdrawal.agent.call('checkTransaction', {
      transaction_id: transaction.id,
    });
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
      await server.setPartnerSwitch(
        withdrawal.agent,
        'next_card_decision',
        delivery,
      );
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
    await server.setPartnerSwitch(
      withdrawal.agent,
      'next_card_outcome',
      'timeout_before',
    );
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
    expect(await server.readBalance(withdrawal.agent)).toBe(
      CONFIRMED.balancePaise,
    );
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
