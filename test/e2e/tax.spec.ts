import {createAdmin} from '@test/support/admin';
import {expect, test} from '@test/support/browser-test';
import {parseStatement} from '@test/support/statement-csv';
import {earnCommission, setPriorTax} from '@test/support/tax';

test("@distributor TDS agrees on the admin's screen, in its CSV and on the agent's screen", async ({
  app,
  server,
}) => {
  const [admin, agent] = await Promise.all([
    createAdmin(server),
    server.createUser({balancePaise: 200_000}),
  ]);
  await setPriorTax(server, admin, agent, {
    commission_paise: 2_000_000,
    tax_paise: 0,
  });
  await earnCommission(agent);

  await app.signIn(admin);
  await app.tap('Admin console');
  await app.tap(/^TDS by PAN/);
  await expect(app.getByTestId('hero-figure')).toHaveText('₹10');
  await app.auditScreen('admin-tds');
  const {content} = await app.download('Download CSV');
  expect(parseStatement(content).rows).toMatchObject([
    {PAN: agent.pan, 'Tax deducted': '10.00'},
  ]);

  await app.tap(new RegExp(`^${agent.pan}`));
  await app.tap('Enter tax already withheld');
  await app.fill('TDS deducted outside the app', '300');
  await app.fill('Reason', 'Sample certificate');
  await app.auditScreen('admin-prior-tax');
  await app.tap('Continue');
  await app.enterPin(admin.pin);
  await app.tap('Save');
  await app.expectText('₹90.20 more TDS');

  await app.signIn(agent);
  await app.tap('Reports');
  await app.tap('Tax (TDS)');
  await expect(app.getByTestId('hero-figure')).toHaveText('₹20,010');
  await app.expectText('₹310');
  await app.auditScreen('tax-year');
});
