import {
  createAdmin,
  createContradictedWithdrawal,
  createUnansweredWithdrawal,
} from '@test/support/admin';
import {expect, test} from '@test/support/browser-test';

import {confirmWithPin, submitReason} from './flows/admin';

let admin, agent;

test.beforeEach(async ({app, server}) => {
  admin = await createAdmin(server);
  agent = await server.createUser({name: `Sample Agent ${admin.mobile}`});
  await app.signIn(admin);
});

async function openByReference(app, reference) {
  await app.tap('Find by reference');
  await app.fill('Reference', reference);
  await app.tap(/^Aadhaar withdrawal/);
}

test('an unanswered withdrawal leaves the queue when it is marked successful', async ({
  app,
  server,
}) => {
  await createUnansweredWithdrawal(server, agent);
  await app.auditScreen('admin-home');
  await app.tap(/^Review queue: [1-9]/);
  await app.expectText(agent.name);
  await app.auditScreen('admin-reviews');
  await app.tap(new RegExp(agent.name));
  await app.tap('Ask the partner again');
  await app.expectText('still has no final answer');
  await app.auditScreen('admin-review');
  await app.tap(/^Mark as successful.*\+₹1,004/);
  await submitReason(app, "On the partner's statement");
  await confirmWithPin(app, admin, 'Mark as successful');
  await app.expectText('The review is closed');
  expect(await server.readBalance(agent)).toBe(100_400);
  await app.tap('Back');
  await app.expectText('Review queue');
  await app.expectNoText(agent.name);
});

test("a contradiction found by the partner's reference is closed with a correction", async ({
  app,
  server,
}) => {
  const {provider_ref} = await createContradictedWithdrawal(server, agent);
  await openByReference(app, provider_ref);
  await app.expectText('Failed after success');
  await app.auditScreen('admin-contradiction');
  await app.tap(/^Mark as failed.*−₹1,004/);
  await submitReason(app, 'The bank refunded the customer');
  await confirmWithPin(app, admin, 'Mark as failed');
  await app.expectText('The review is closed');
  expect(await server.readBalance(agent)).toBe(0);
});

test('a decision is refused if the partner answers while the admin types', async ({
  app,
  server,
}) => {
  const {reference} = await createUnansweredWithdrawal(server, agent);
  await openByReference(app, ` ${reference.toLowerCase()} `);
  await app.tap(/^Mark as failed/);
  await submitReason(app, 'Not on the statement');
  await server.settleLatest(agent, 'success');
  await confirmWithPin(app, admin, 'Mark as failed');
  await app.expectText('This transaction has just changed');
});

test('offline, a search reports the connection instead of no match', async ({
  app,
}) => {
  await app.tap('Find by reference');
  await app.fill('Reference', 'KH0000');
  await app.expectText('No transaction found');
  await app.setOffline(true);
  await app.fill('Reference', 'KH0001');
  await app.expectText('This needs internet');
  await app.auditScreen('admin-search-offline');
});
