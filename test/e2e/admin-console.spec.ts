import {createAdmin} from '@test/support/admin';
import {expect, test} from '@test/support/browser-test';

import {confirmWithPin, openConsoleEntry, submitReason} from './flows/admin';

// Other files rely on the seeded slabs and settings, so these tests save changes
// only to the balance enquiry and the company name.
let admin;

test.beforeEach(async ({server}) => {
  admin = await createAdmin(server);
});

test.afterEach(async ({server}) => {
  await server.db.doc('slabs/aeps_be_0').delete();
  await admin.callWithPin('setServicePaused', {
    service: 'aeps_be',
    is_paused: false,
  });
});

test.describe('an admin', () => {
  test.beforeEach(({app}) => app.signIn(admin));

  test('adds, edits and deletes a slab', async ({app}) => {
    const card = app.getByRole('group', 'Balance enquiry');
    await openConsoleEntry(app, 'Commission slabs');
    await expect(card).toContainText('No commission');
    await app.auditScreen('admin-slabs');
    await app.tap('Add slab: Balance enquiry');
    await app.fill('Commission (₹)', '0.40');
    await app.fill("Partner's rate (₹)", '1');
    await app.tap('Continue');
    await confirmWithPin(app, admin, 'Save slab');

    await app.tap(/^Each enquiry ₹0.40/);
    await app.fill('Commission (₹)', '0.60');
    await app.tap('Continue');
    await confirmWithPin(app, admin, 'Save slab');

    await app.tap(/^Each enquiry ₹0.60/);
    await app.tap('Delete slab');
    await confirmWithPin(app, admin, 'Delete slab');
    await expect(card).toContainText('No commission');
  });

  test('sees a worked example, and an overlap before the PIN', async ({
    app,
  }) => {
    await app.tap('Admin console');
    await app.auditScreen('admin-console');
    await app.tap(/^Commission slabs/);
    await app.tap('Add slab: Money transfer');
    await app.fill('From (₹)', '900');
    await app.fill('Up to (₹)', '950');
    await app.fill('Commission (%)', '0.35');
    await app.expectText('₹3.15');
    await app.tap('Continue');
    await app.expectText('overlaps the slab for ₹100 to ₹1,000');
    await app.auditScreen('admin-slab-form');
  });

  test('sends only the setting that they changed', async ({app}) => {
    const companyName = `Sample Khidki Services ${admin.mobile}`;
    await openConsoleEntry(app, 'Company settings');
    await app.fill('Company name', companyName);
    await app.auditScreen('admin-settings');
    await app.tap('Continue');
    await confirmWithPin(app, admin, 'Save settings');
    await app.expectText('Settings saved');
    const [{details}] = await admin.listAudit();
    expect(details).toEqual({
      company_name: companyName,
      previous_company_name: 'Khidki',
    });
  });

  test("keeps their edit when another admin's change arrives", async ({
    app,
  }) => {
    await openConsoleEntry(app, 'Company settings');
    await app.fill('Messaging link', 'http://example.com');
    await admin.callWithPin('setServicePaused', {
      service: 'aeps_be',
      is_paused: true,
    });
    await expect(app.page.getByText('Paused for all agents')).toBeAttached();
    await app.tap('Continue');
    await app.expectText('starts with https://');
  });

  test("pauses a service, which locks the agent's tile, and restarts it", async ({
    app,
    server,
  }) => {
    await openConsoleEntry(app, 'Pause services');
    await app.tap('Balance enquiry', 'switch');
    await submitReason(app, 'The bank is down');
    await confirmWithPin(app, admin, 'Pause service');
    await app.expectText(/^Paused$/);
    await app.auditScreen('admin-switches');

    await app.signIn(await server.createUser());
    await expect(app.getButton('Bank balance Paused')).toBeDisabled();
    await app.expectText('The bank is down');

    await app.signIn(admin);
    await app.tap('Restart service');
    await app.tap('Balance enquiry', 'switch');
    await confirmWithPin(app, admin, 'Restart service');
    await expect(app.getByRole('switch', 'Balance enquiry')).toBeChecked();
  });
});

test('an agent sees the rates and the transfer charge on the rate card', async ({
  app,
  server,
}) => {
  await app.signIn(await server.createUser());
  await app.tap('Rate card');
  const card = app.getByRole('group', 'Money transfer');
  await expect(card).toContainText(/₹100 to ₹1,000\s*₹3/);
  await expect(card).toContainText('1% of the amount, at least ₹10');
  await card.scrollIntoViewIfNeeded();
  await app.auditScreen('rate-card');
});
