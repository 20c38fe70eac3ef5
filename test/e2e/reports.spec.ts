import {
  addDays,
  formatIst,
  formatRupees,
  getIstDayStart,
  getIstMonth,
} from '@contract';
import {expect, test} from '@test/support/browser-test';
import {
  createEngineAt,
  insertEnquiries,
  RECHARGE,
  TRANSFER,
  WITHDRAWAL,
} from '@test/support/dated-transactions';
import {readPdfText} from '@test/support/pdf-text';
import {parseStatement, sumColumn} from '@test/support/statement-csv';

import {getDeviceEvent} from './flows/card-withdrawal';

// The previous IST month is complete whenever the tests run.
const LAST_DAY = addDays(`${getIstMonth(Date.now())}-01`, -1);
const MONTH = LAST_DAY.slice(0, 7);
const FIRST_DAY = `${MONTH}-01`;

/** In `MONTH`: three successes (₹3,799) and one each of failed, reversed and pending. One success lies just outside each end. */
async function createAgentWithHistory(server, options = {}) {
  const getEngine = istTime => createEngineAt(server, istTime);
  const beforeMonth = getEngine(`${addDays(FIRST_DAY, -1)}T23:59:59.999`);
  const midMonth = getEngine(`${MONTH}-15T11:00`);
  const agent = await beforeMonth.createUser({
    balancePaise: 500_000,
    ...options,
  });

  await beforeMonth.execute(agent, RECHARGE);
  await getEngine(`${FIRST_DAY}T00:00`).execute(agent, TRANSFER);
  const reversed = await getEngine(`${MONTH}-14T18:00`).execute(
    agent,
    TRANSFER,
  );
  await midMonth.settle(reversed, 'reversed');
  await midMonth.execute(agent, WITHDRAWAL);
  await midMonth.execute(agent, {...WITHDRAWAL, status: 'failed'});
  await midMonth.execute(agent, {...RECHARGE, status: 'pending'});
  await midMonth.creditTopup(agent, 200_000);
  await getEngine(`${LAST_DAY}T23:59:59.999`).execute(agent, RECHARGE);
  await getEngine(`${addDays(LAST_DAY, 1)}T00:00`).execute(agent, WITHDRAWAL);
  return agent;
}

async function openLastMonth(app, agent) {
  await app.signIn(agent);
  await app.tap('Reports');
  await app.tap('Last month', 'radio');
}

async function pickDay(app, label, day) {
  await app.tap(new RegExp(`^${label}:`));
  await app.page.locator('input[type=date]').fill(day);
  await app.page.getByRole('button', {name: 'Done'}).click();
}

test.describe('Reports', () => {
  test("@check-10 the month's CSV sums to the totals on screen", async ({
    app,
    server,
  }) => {
    await openLastMonth(app, await createAgentWithHistory(server));
    await expect(app.getByTestId('hero-figure')).toHaveText('₹3,799');
    await app.auditScreen('reports');
    const screenText = await app.getByTestId('report-totals').textContent();

    await app.tap('Get statement');
    const {content} = await app.download('Download CSV');
    await app.auditScreen('reports-statement');

    const {rows, totalsRow} = parseStatement(content);
    const formatSum = column => formatRupees(sumColumn(rows, column));
    const filterRows = status => rows.filter(row => row.Status === status);
    const describeUncounted = status =>
      `${status} (${filterRows(status).length})` +
      formatRupees(sumColumn(filterRows(status), 'Amount not counted'));
    expect(screenText).toBe(
      [
        `Volume · ${filterRows('Successful').length} successful${formatSum('Amount')}`,
        `Commission${formatSum('Commission')}`,
        `Charges${formatSum('Charge')}`,
        'Not counted in the totals',
        ...['Pending', 'Failed', 'Reversed'].map(describeUncounted),
      ].join(''),
    );
    expect(totalsRow).toMatchObject({
      Amount: '3799.00',
      Charge: '10.00',
      Commission: '18.98',
    });
  });

  test('a service filter applies to the totals and to the PDF', async ({
    app,
    server,
  }) => {
    await openLastMonth(app, await createAgentWithHistory(server));
    await app.tap('Money transfer', 'radio');
    await expect(app.getByTestId('hero-figure')).toHaveText('₹1,000');
    await app.tap('Get statement');
    const {content} = await app.download('Download PDF');
    expect(readPdfText(content)).toContain('Total ₹1,000 ₹10 ₹3');
  });

  test('a custom range is charted by day or by month', async ({
    app,
    server,
  }) => {
    await openLastMonth(app, await createAgentWithHistory(server));
    const formatDay = (day, style) =>
      formatIst(getIstDayStart(day), style, 'en');
    const getChart = summary =>
      app.getByRole('img', new RegExp(`Highest: ${summary}$`));
    await getChart(
      `₹2,500, ${formatDay(`${MONTH}-15`, 'date')}`,
    ).scrollIntoViewIfNeeded();
    await app.auditScreen('reports-chart');

    await pickDay(app, 'From', addDays(FIRST_DAY, -1));
    await expect(app.getByTestId('hero-figure')).toHaveText('₹4,098');
    await app.tap('By month', 'tab');
    await getChart(
      `₹3,799, ${formatDay(FIRST_DAY, 'month')}`,
    ).scrollIntoViewIfNeeded();
    await app.auditScreen('reports-months');
  });

  test('an interrupted CSV shows its progress and resumes', async ({
    app,
    server,
  }) => {
    const agent = await server.createUser();
    await insertEnquiries(server, agent, `${FIRST_DAY}T10:00`, 1001);
    await openLastMonth(app, agent);
    await app.tap('Get statement');
    // The route that is registered last handles the first request.
    await app.dropNextRequest('getStatementCsvChunk');
    await app.interceptNextCall('getStatementCsvChunk', route =>
      route.continue(),
    );
    await app.tap('Download CSV');
    await app.expectText('Tap the button again to continue from here.');
    await app.expectText('Received 1000 of 1001 transactions');
    await app.auditScreen('reports-interrupted');

    const {content} = await app.download('Download CSV');
    expect(parseStatement(content).rows).toHaveLength(1001);
  });

  test("a distributor sees and exports a retailer's report", async ({
    app,
    server,
  }) => {
    const distributor = await server.createUser({role: 'distributor'});
    await createAgentWithHistory(server, {
      parentId: distributor.id,
      shop_name: 'Sample Retail Point',
    });
    await app.signIn(distributor);
    await app.tap('Downline');
    await app.tap(/Sample Retail Point/);
    await app.tap('Full report');
    await app.tap('Last month', 'radio');
    await app.expectText('Report: Sample Retail Point');
    await expect(app.getByTestId('hero-figure')).toHaveText('₹3,799');
    await app.auditScreen('reports-retailer');

    await app.tap('Get statement');
    const {content} = await app.download('Share CSV');
    expect(parseStatement(content).totalsRow.Amount).toBe('3799.00');
  });

  test('offline, a loaded report stays and is marked as not refreshed', async ({
    app,
    server,
  }) => {
    await openLastMonth(app, await createAgentWithHistory(server));
    await app.expectText('₹3,799');
    await app.setOffline(true);
    await app.expectText('Could not refresh.');
    await expect(app.getByTestId('hero-figure')).toHaveText('₹3,799');
    await app.auditScreen('reports-offline');
  });

  test('a period without transactions offers no statement', async ({
    app,
    server,
  }) => {
    await openLastMonth(app, await server.createUser());
    await app.expectText('No transactions in this period');
    await expect(app.getButton('Get statement')).toBeDisabled();
    await app.auditScreen('reports-empty');
  });
});

test.describe('Day close', () => {
  test("a chosen day's drawer and wallet figures add up", async ({
    app,
    server,
  }) => {
    await app.signIn(await createAgentWithHistory(server));
    await app.tap('Day close');
    await pickDay(app, 'Day', `${MONTH}-15`);
    await expect(app.getByTestId('receipt')).toContainText(
      [
        'Cash taken in₹0',
        'Cash paid out-₹2,500',
        'Cash to hand back-₹1,010',
        'Change in drawer-₹3,510',
        'Opening wallet₹2,692.98',
        'Withdrawals+₹2,500',
        'Payments and charges₹0',
        'Commission earned+₹7',
        'Held for pending payments-₹299',
        'Late refunds+₹1,010',
        'Top-ups+₹2,000',
        'Closing wallet₹7,910.98',
        'Pending payments (1)₹299',
      ].join(''),
    );
    await app.expectText('Drawer should be down by');
    await app.auditScreen('day-close');
    await app.getButton('Share').scrollIntoViewIfNeeded();
    await app.auditScreen('day-close-end');
  });

  test("today's day close is shared as an image", async ({app, server}) => {
    await app.signIn(await server.createUser());
    await app.tap('Day close');
    const {name} = await app.download('Share');
    expect(name).toMatch(/^day-close-\d{4}-\d\d-\d\d\.png$/);
  });

  test("today's day close is printed", async ({app, server}) => {
    await app.signIn(await server.createUser({balancePaise: 50_000}));
    await app.tap('Day close');
    await app.tap('Print');
    await app.tap(/^Sample Printer/);
    await expect(getDeviceEvent(app)).toContainText(/Closing wallet\D+500/);
  });

  test('offline, saved figures are marked as not refreshed', async ({
    app,
    server,
  }) => {
    await app.signIn(await server.createUser({balancePaise: 50_000}));
    await app.tap('Day close');
    await app.expectText('Opening wallet');
    await app.tap('Back');
    await app.setOffline(true);
    await app.tap('Day close');
    await app.expectText('Could not refresh.');
    await expect(app.getByTestId('receipt')).toContainText(
      'Closing wallet₹500',
    );
    await app.auditScreen('day-close-offline');
  });
});
