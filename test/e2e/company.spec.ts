import {randomUUID} from 'node:crypto';

import {istDay} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {buildDepositInput} from '@dev/seed/wallet.seed';
import {createAdmin} from '@test/support/admin';
import {expect, test} from '@test/support/browser-test';
import {buildTicketInput} from '@test/support/calls/call-fixture';
import {createCountedBusiness} from '@test/support/company';

import {confirmWithPin, openConsoleEntry} from './flows/admin';

let admin;

test.beforeEach(async ({server}) => {
  admin = await createAdmin(server);
});

test('an admin reads the month, exports it and explains a difference @company', async ({
  app,
  server,
}) => {
  await createCountedBusiness(server, admin);
  await server.db
    .doc('bankBalances/company')
    .set({closing_paise: 9_000_000, day: istDay(Date.now())});
  await app.signIn(admin);
  await expect(app.getByTestId('hero-figure')).toHaveText('₹5.50');
  await app.expectText('Record opening balances');
  await app.auditScreen('company-home');

  await app.tap('Open the books');
  await expect(app.getByRole('group', 'Agents')).toContainText('₹4,997');
  await app.auditScreen('company');
  await app.tap(/^Trial balance/);
  const {content} = await app.download('Download CSV');
  expect(content.toString()).toMatch(/wallet.*4997\.00/);
  await app.tap('Close');

  await app.tap('Is the money there?');
  const bankCard = app.getByRole('group', /^Bank on/);
  await expect(bankCard).toContainText(/Difference\s*₹90,000/);
  await app.auditScreen('company-balances');
  await app.tap('Record an entry');
  await app.fill('Amount', '90,000');
  await app.fill('Note', 'From the passbook');
  await app.auditScreen('company-entry');
  await app.tap('Continue');
  await confirmWithPin(app, admin, 'Record ₹90,000');
  await expect(bankCard).toContainText('Agrees');
});

test('a long queue has its true count, its total and a search @company', async ({
  app,
  server,
}) => {
  const distributor = await server.createUser({role: 'distributor'});
  const [frequentAgent, otherAgent] = await Promise.all(
    ['Sample Anil', 'Sample Meena'].map(name =>
      server.createUser({name, parentId: distributor.id}),
    ),
  );
  const requestTopup = agent =>
    agent.call('requestTopup', {...buildDepositInput(), amount_paise: 100_000});
  for (let index = 0; index < 5; index++) await requestTopup(frequentAgent);
  await app.signIn(distributor);
  await app.expectText('Top-ups: 5');
  await app.tap(/^Approvals/);
  await app.expectText(/5 waiting\s*₹5,000/);

  await requestTopup(otherAgent);
  await app.expectText(/6 waiting\s*₹6,000/);
  await app.fill('Name, reference or amount', 'meena');
  await app.expectText(/1 of 6\s*₹1,000/);
  await app.expectNoText('Sample Anil');
  await app.auditScreen('queue-search');
});

test("a ticket names its agent and opens its transaction with the admin's actions @company", async ({
  app,
  server,
}) => {
  const agent = await server.createUser({name: 'Sample Meena'});
  const {transaction} = await agent.call('aepsTxn', buildWithdrawalInput());
  await agent.call('createTicket', {
    ...buildTicketInput(),
    transaction_id: transaction.id,
  });
  await app.signIn(admin);
  await app.tap('Tickets: 1');
  await app.tap(/^Sample subject Sample Meena/);
  await app.tap(/^Aadhaar withdrawal/);
  await expect(app.getButton('Ask the partner again')).toBeVisible();
});

test("an agent's Dashboard shows a notice, a new coupon and an answer @company", async ({
  app,
  server,
}) => {
  const agent = await server.createUser();
  const ticket = await agent.call('createTicket', buildTicketInput());
  await admin.call('replyToTicket', {
    ticket_id: ticket.id,
    client_ref: randomUUID(),
    body: 'Sample reply',
  });
  await admin.callWithPin('issueCoupon', {
    client_ref: randomUUID(),
    user_id: agent.id,
    value_paise: 10_000,
    valid_day_count: 7,
  });
  await app.signIn(admin);
  await openConsoleEntry(app, 'Notice to agents');
  await app.fill('Message', 'Banks are closed on Monday.');
  await app.tap('Continue');
  await confirmWithPin(app, admin, 'Post notice');
  await app.expectText('Agents see this until');
  await app.auditScreen('admin-notice');

  await app.signIn(agent);
  await app.expectText('Banks are closed on Monday.');
  const answerBadge = app.page.getByLabel('New answers from support: 1');
  await expect(answerBadge).toBeVisible();
  await expect(
    app.getByRole('img', 'A new coupon is in your wallet'),
  ).toBeVisible();
  await app.auditScreen('dashboard-notices');
  await app.tap('Support');
  await app.tap(/^Sample subject/);
  await expect(answerBadge).toHaveCount(0);
});
