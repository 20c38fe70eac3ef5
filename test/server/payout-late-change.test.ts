import {DAY_MS} from '@contract';
import {addOwnPayoutAccount} from '@dev/seed/payouts.seed';
import {buildConfirmation} from '@dev/seed/wallet.seed';
import {
  requestScriptedPayout,
  resolvePayoutReview,
} from '@test/support/payouts';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const BALANCE_PAISE = 500_000;

const server = setUpTestServer();
let agent;

beforeEach(async () => {
  agent = await server.createUser({balancePaise: BALANCE_PAISE});
  await addOwnPayoutAccount(server.db, agent);
});

const sendPayout = outcome =>
  requestScriptedPayout(server, agent, outcome, BALANCE_PAISE);
const readWallet = () => server.readDocument(`wallets/${agent.id}`);
const deleteAccount = () =>
  agent.call('deleteAccount', buildConfirmation(agent));

/** Sets the partner's `status`, and runs the next day's recheck. */
async function recheckWithStatus(payout, status) {
  await server.setPartnerStatus(payout, status);
  server.clock.advance(DAY_MS);
  await server.runJob('requeryPayouts');
  return server.readDocument(`payouts/${payout.id}`);
}

test('a return is listed on the wallet for the Dashboard', async () => {
  const {id} = await recheckWithStatus(await sendPayout('success'), 'reversed');
  expect((await readWallet()).payout_refund_notices).toEqual([
    {payout_id: id, expires_at: server.clock.now() + 3 * DAY_MS},
  ]);
});

test("a failure during the agent's own call is not listed", async () => {
  await sendPayout('bank_down');
  expect(await readWallet()).not.toHaveProperty('payout_refund_notices');
});

test('Day close shows a late payment in full, and its debt as an adjustment', async () => {
  const payout = await sendPayout('bank_down');
  await sendPayout('success');
  await resolvePayoutReview(
    server,
    await recheckWithStatus(payout, 'success'),
    'mark_success',
  );
  const {movements} = await agent.call('getDayClose', {day: '2027-03-11'});
  expect(movements).toEqual({
    payout: -BALANCE_PAISE,
    adjustment: BALANCE_PAISE,
  });
});

describe('account deletion after a paid payout', () => {
  let payout;

  beforeEach(async () => {
    payout = await sendPayout('success');
  });

  test('warns of a return until the last recheck', async () => {
    const listWarnings = async () =>
      (await agent.call('listDeletionBlockers', {})).warnings;
    expect(await listWarnings()).toEqual(['payout_recent']);
    server.clock.advance(3 * DAY_MS);
    await server.runJob('requeryPayouts');
    expect(await listWarnings()).toEqual([]);
  });

  test('is refused if the payout has returned', async () => {
    await server.setPartnerStatus(payout, 'reversed');
    expect(await getRefusal(deleteAccount())).toEqual({
      reason: 'wallet_not_empty',
    });
  });

  test('is refused while the partner does not answer', async () => {
    jest
      .spyOn(server.partners.payouts, 'queryStatus')
      .mockRejectedValue(new Error('Timeout'));
    expect(await getRefusal(deleteAccount())).toEqual({
      reason: 'partner_unreachable',
    });
  });

  test("makes a later return the company's debt, through a review", async () => {
    await deleteAccount();
    await resolvePayoutReview(
      server,
      await recheckWithStatus(payout, 'reversed'),
      'mark_failed',
    );
    expect(await readWallet()).toMatchObject({
      balance_paise: 0,
      debt_paise: -BALANCE_PAISE,
    });
  });
});
