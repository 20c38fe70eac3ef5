import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {buildRechargeInput} from '@dev/seed/recharge.seed';
import {createAdmin, resolveReviewAs} from '@test/support/admin';
import {expect, test} from '@test/support/browser-test';

test('a reversed withdrawal is held, then owed, then repaid from the next credit', async ({
  app,
  server,
}) => {
  const [admin, agent] = await Promise.all([
    createAdmin(server),
    server.createUser(),
  ]);
  const {transaction} = await agent.call('aepsTxn', buildWithdrawalInput());
  await agent.call('recharge', buildRechargeInput(agent.pin));
  await server.setPartnerStatus(transaction, 'reversed');
  await admin.call('requeryTransaction', {transaction_id: transaction.id});
  await app.signIn(agent);
  await app.expectText('₹1,004 is on hold');
  await app.auditScreen('dashboard-held');

  await resolveReviewAs(server, admin, transaction, 'mark_failed');
  await app.expectText('You owe the company ₹293.02');
  await app.auditScreen('dashboard-debt');

  await app.tap('Wallet');
  await agent.call('aepsTxn', buildWithdrawalInput());
  await app.expectText('Repaid what you owe');
  await app.expectNoText('You owe the company');
  await app.auditScreen('wallet-debt-repaid');
  await app.tap(/^Reversal/);
  await expect(app.getByTestId('receipt')).toContainText('Reversed');
});
