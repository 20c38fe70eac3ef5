import {addDays, istDay} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {expect, test} from '@test/support/browser-test';
import {
  createEngineAt,
  insertEnquiries,
  WITHDRAWAL,
} from '@test/support/dated-transactions';

const getPastTime = dayCount =>
  `${addDays(istDay(Date.now()), -dayCount)}T10:00`;

function acknowledgeSuccess(agent, {id}) {
  return agent.call('acknowledgeTransaction', {
    transaction_id: id,
    status: 'success',
  });
}

test('a restart updates a saved transaction that finished while the app was closed', async ({
  app,
  server,
}) => {
  const agent = await server.createUser();
  await server.setPartnerSwitch(agent, 'next_aeps_outcome', 'pending');
  await agent.call('aepsTxn', buildWithdrawalInput(70_000));
  await app.signIn(agent);
  await expect.poll(app.dumpStorage).toMatch(/syncedUntil\W+\d/);
  await app.page.goto('about:blank');

  await acknowledgeSuccess(agent, await server.settleLatest(agent, 'success'));
  await app.page.goBack();
  await app.enterPin(agent.pin);

  await app.expectText('+₹700');
  await app.expectNoText('Unfinished');
});

test.describe('an Unfinished card follows an answer from another phone', () => {
  for (const [description, laterCount] of [
    ['within the saved history', 1],
    ['older than the saved history', 200],
  ]) {
    test(description, async ({app, server}) => {
      const engine = createEngineAt(server, getPastTime(2));
      const agent = await engine.createUser();
      const withdrawal = await engine.execute(agent, WITHDRAWAL);
      await insertEnquiries(server, agent, getPastTime(1), laterCount);
      await app.signIn(agent);
      await app.tap(/Did you give ₹2,500\?/);
      await expect(app.getButton('Yes')).toBeVisible();

      await acknowledgeSuccess(agent, withdrawal);

      await expect(app.getByTestId('unfinished-card')).toContainText('Given');
    });
  }
});
