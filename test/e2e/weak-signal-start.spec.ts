import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {expect, test} from '@test/support/browser-test';

import {stallServers} from './flows/stall-servers';

test('a restart shows the lock over the saved Dashboard while no server answers', async ({
  app,
  server,
}) => {
  await app.signIn(await server.createUser({balancePaise: 432_100}));
  await expect.poll(app.dumpStorage).toContain(':432100');

  await stallServers(app);
  await app.page.reload();

  await app.expectText('Enter your PIN');
  await expect(app.getByTestId('hero-figure')).toHaveText('₹4,321');
});

test('a PIN that is entered before any server answers unlocks once they do', async ({
  app,
  server,
}) => {
  const agent = await server.createUser();
  await app.signIn(agent);
  await expect.poll(app.dumpStorage).toContain(agent.shop_name);
  const resumeServers = await stallServers(app);
  await app.page.reload();

  await app.enterPin(agent.pin);
  resumeServers();

  await expect(app.getButton('Aadhaar cash')).toBeVisible();
});

test('while no server answers, the lock also shows the saved history', async ({
  app,
  server,
}) => {
  const agent = await server.createUser();
  await agent.call('aepsTxn', buildWithdrawalInput());
  await app.signIn(agent);
  await expect.poll(app.dumpStorage).toMatch(/syncedUntil\W+\d/);
  await expect.poll(app.dumpStorage).toContain(agent.shop_name);

  await stallServers(app);
  await app.page.reload();

  await expect(app.getByTestId('lock')).toContainText('+₹1,000');
  await app.auditScreen('lock-no-answer');
});
