import {addDays, istDay} from '@contract';
import {expect, test} from '@test/support/browser-test';
import {sendRecharge} from '@test/support/earnings';
import {createNetwork} from '@test/support/network';

import {confirmWithPin, openConsoleEntry} from './flows/admin';

let admin, distributor, retailer;

test.beforeEach(async ({server}) => {
  ({admin, distributor, retailer} = await createNetwork(server, {
    balancePaise: 2_050_000,
  }));
});

test.describe("the distributor's business", {tag: '@distributor'}, () => {
  test('earnings show on the home, by retailer and by service, and export', async ({
    app,
    server,
  }) => {
    await sendRecharge(retailer, 2_000_000);
    await server.runJob('sumJournal');
    await app.signIn(distributor);
    await expect(app.getByRole('group', 'Earned this month')).toContainText(
      /₹60.*₹20,000/,
    );

    await app.tap('Earnings');
    await app.expectText('₹60 reaches your wallet tonight');
    await app.expectText('Sample Retailer');
    await app.auditScreen('earnings');
    await app.tap('By service', 'tab');
    await app.expectNoText('Sample Retailer');
    await app.tap('Export earnings');
    const {content} = await app.download('Download CSV');
    expect(content.toString()).toMatch(/echarge,1,20000,60\r\nTotal/);
  });

  test('the home names who is low or quiet, and Downline shows their balance', async ({
    app,
    server,
  }) => {
    const parentId = distributor.id;
    const quietRetailer = await server.createUser({
      parentId,
      name: 'Sample Sleeper',
      balancePaise: 500_000,
    });
    await server.db
      .doc(`users/${quietRetailer.id}`)
      .update({last_active_day: addDays(istDay(Date.now()), -4)});
    await server.createUser({parentId, kycStatus: 'pending'});
    const fundedRetailer = await server.createUser({
      parentId,
      name: 'Sample Funded',
      balancePaise: 500_000,
    });
    for (const agent of [retailer, quietRetailer, fundedRetailer]) {
      await server.db.doc(`users/${agent.id}`).update({shop_name: 'New Name'});
      await agent.call('requestShopChange', {});
    }
    await sendRecharge(retailer, 2_000_000);
    await server.runJob('sumJournal');

    await app.signIn(distributor);
    await expect(app.getButton('Gone quiet Sample Sleeper')).toBeVisible();
    await expect(app.getButton('Needs your decision KYC: 4')).toBeVisible();
    await app.auditScreen('distributor-home');
    await app.tap('Low balance Sample Retailer');
    await expect(
      app.getButton(/^Sample Retailer.*₹900 in wallet/),
    ).toBeVisible();
    await app.expectNoText('Sample Sleeper');
    await app.tap('All', 'radio');
    await app.expectText('₹20,000 this month');
    await app.auditScreen('downline-balances');

    // The home follows only the first shop change, so it must count again on focus.
    await distributor.call('rejectShopChange', {
      user_id: [retailer.id, quietRetailer.id, fundedRetailer.id].sort().at(-1),
      reason: 'Sample reason',
    });
    await app.tap('Back');
    await expect(app.getButton('Needs your decision KYC: 3')).toBeVisible();
  });

  test("an operator's slab that loses money is saved once the loss is accepted, and reaches the rate card", async ({
    app,
  }) => {
    await app.signIn(admin);
    await openConsoleEntry(app, 'Commission slabs');
    await app.tap(/^Add slab: DTH/);
    await app.select('Operator', 'Dish TV');
    await app.fill('From (₹)', '100');
    await app.fill('Up to (₹)', '1000');
    await app.fill('Commission (%)', '3');
    await app.fill("Distributor's share (%)", '0.45');
    await app.fill("Partner's rate (%)", '3.2');
    const example = app.getByRole('group', 'On ₹1,000');
    await expect(example).toContainText("Company's margin-₹2.50");
    await example.scrollIntoViewIfNeeded();
    await app.auditScreen('slab-example');
    await app.tap('Continue');
    await app.tap('Accept a loss of ₹2.50');
    await confirmWithPin(app, admin, 'Save slab');
    await app.getText('Loses up to ₹2.50').scrollIntoViewIfNeeded();
    await app.auditScreen('slab-loss');

    await app.signIn(distributor);
    await app.tap('Rate card');
    await app
      .getText('Your share from retailers: 0.45%')
      .scrollIntoViewIfNeeded();
    await app.auditScreen('distributor-rate-card');
  });
});
