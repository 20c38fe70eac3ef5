import {addDays, formatIst, formatRupees, getIstDayStart} from '@contract';
import {expect, test} from '@test/support/browser-test';
import {insertEnquiries} from '@test/support/dated-transactions';
import {readPdfText} from '@test/support/pdf-text';
import {parseStatement, sumColumn} from '@test/support/statement-csv';

import {createAgentWithHistory, getLastMonth, pickDay} from './flows/reports';

async function openLastMonth(app, agent) {
  await app.signIn(agent);
  await app.tap('Reports');
  await app.tap('Last month', 'radio');
}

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
      `Business · ${filterRows('Successful').length} successful${formatSum('Amount')}`,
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

test('a custom range is charted by day or by month', async ({app, server}) => {
  await openLastMonth(app, await createAgentWithHistory(server));
  const formatDay = (day, style) => formatIst(getIstDayStart(day), style, 'en');
  const getChart = summary =>
    app.getByRole('img', new RegExp(`Highest: ${summary}$`));
  await getChart(
    `₹2,500, ${formatDay(`${getLastMonth().month}-15`, 'date')}`,
  ).scrollIntoViewIfNeeded();
  await app.auditScreen('reports-chart');

  await pickDay(app, 'From', addDays(getLastMonth().firstDay, -1));
  await expect(app.getByTestId('hero-figure')).toHaveText('₹4,098');
  await app.tap('By month', 'tab');
  await getChart(
    `₹3,799, ${formatDay(getLastMonth().firstDay, 'month')}`,
  ).scrollIntoViewIfNeeded();
  await app.auditScreen('reports-months');
});

test('an interrupted CSV shows its progress and resumes', async ({
  app,
  server,
}) => {
  const agent = await server.createUser();
  await insertEnquiries(
    server,
    agent,
    `${getLastMonth().firstDay}T10:00`,
    1001,
  );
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
