import {buildTicketInput} from '@dev/seed/support.seed';
import {buildConfirmation, buildDepositInput} from '@dev/seed/wallet.seed';
import {expect, test} from '@test/support/browser-test';
import {createNetwork} from '@test/support/network';

import {openUser} from './flows/admin';

let admin, distributor, retailer;

test.beforeEach(async ({app, server}) => {
  ({admin, distributor, retailer} = await createNetwork(server));
  await app.signIn(admin);
});

test("an entry in an agent's ledger opens its top-up", async ({app}) => {
  const {id, utr} = await retailer.call('requestTopup', buildDepositInput());
  await distributor.call('approveTopup', {
    ...buildConfirmation(distributor),
    topup_id: id,
    decision: 'approved',
  });
  await openUser(app, retailer);
  await app.tap('Ledger and top-ups');
  await app.expectText('Bal. ₹5,000');
  await app.auditScreen('admin-ledger');
  await app.tap(/^Top-up.*\+₹5,000/);
  await app.expectText(utr);
});

test('a top-up that was paid to a distributor names them and offers no decision', async ({
  app,
}) => {
  await retailer.call('requestTopup', buildDepositInput());
  await openUser(app, retailer);
  await app.tap('Ledger and top-ups');
  await app.tap('Top-ups', 'tab');
  await app.tap(/^Bank deposit/);
  await app.expectText('Only the distributor who was paid');
  await app.expectText(distributor.mobile);
  await expect(app.getButton('Approve')).toBeHidden();
  await app.auditScreen('admin-topup');
});

test("a distributor's downline lists only their retailers", async ({app}) => {
  await openUser(app, distributor);
  await app.expectText('Referral code');
  await app.auditScreen('admin-distributor');
  await app.tap('Downline');
  await expect(app.page.getByRole('button', {name: /\d{10}/})).toHaveText([
    new RegExp(retailer.mobile),
  ]);
});

test("a ticket opens its agent's account", async ({app}) => {
  const subject = `Top-up missing for ${retailer.mobile}`;
  await retailer.call('createTicket', {
    ...buildTicketInput(),
    subject,
  });
  await app.tap(/^Tickets/);
  await app.tap(new RegExp(subject));
  await app.tap(/^Sample Retailer/);
  await expect(app.getButton('Ledger and top-ups')).toBeVisible();
});
