import {
  DAY_MS,
  getIncludedGstPaise,
  getMarginPaise,
  getVolumePaise,
  listTotalsRows,
} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {requeryTransaction} from '@server/money/payments/requery';
import {createAdmin} from '@test/support/admin';
import {createCountedBusiness} from '@test/support/company';
import {setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
let admin, agent, transfer;

beforeEach(async () => {
  admin = await createAdmin(server);
  ({agent, transfer} = await createCountedBusiness(server, admin));
});

const readRows = async path =>
  listTotalsRows([await server.readDocument(path)]);

async function fetchCsvLines(kind, period) {
  const {base64} = await admin.call('getCompanyCsv', {kind, period});
  return Buffer.from(base64, 'base64')
    .toString()
    .replaceAll('"', '')
    .trim()
    .split('\r\n');
}

test("a service's volume excludes its charge and the partner's rate", async () => {
  const rows = await readRows('journalMonths/2027-03');
  const volumes = ['dmt', 'aeps_cw'].map(service =>
    getVolumePaise(rows.filter(row => row.cause === service)),
  );
  expect(volumes).toEqual([100_000, 100_000]);
});

test("the margin is charges and partners' rates, less commission and shares", async () => {
  expect(getMarginPaise(await readRows('journalMonths/2027-03'))).toBe(550);
});

test('a charge of ₹10 includes ₹1.53 of GST', async () => {
  expect(getIncludedGstPaise(await readRows('journalMonths/2027-03'))).toBe(
    153,
  );
});

test('a later reversal lowers the volume and the margin of its own day', async () => {
  server.clock.advance(DAY_MS);
  await server.setPartnerStatus(transfer, 'reversed');
  await requeryTransaction(server.dependencies, transfer);
  await server.runJob('sumJournal');
  const rows = await readRows('journalTotals/2027-03-11');
  expect([getVolumePaise(rows), getMarginPaise(rows)]).toEqual([
    -100_000, -400,
  ]);
});

test("a month's trial balance opens where the previous one closed", async () => {
  server.clock.advance(30 * DAY_MS);
  await agent.call('aepsTxn', buildWithdrawalInput());
  await server.runJob('sumJournal');
  expect(await fetchCsvLines('trial_balance', '2027-03')).toContain(
    "wallet,Agents' wallets,0.00,0.00,1010.00,6007.00,0.00,4997.00",
  );
  expect(await fetchCsvLines('trial_balance', '2027-04')).toContain(
    "wallet,Agents' wallets,0.00,4997.00,0.00,1004.00,0.00,6001.00",
  );
});

test("the trial balance's debits equal its credits", async () => {
  expect((await fetchCsvLines('trial_balance', '2027-03-10')).at(-1)).toBe(
    'Total,,0.00,0.00,8036.50,8036.50,5012.50,5012.50',
  );
});

test('the journal totals list each day by service and account', async () => {
  expect(await fetchCsvLines('journal_totals', '2027-03')).toContain(
    '2027-03-10,dmt,income:charges,Charges,0.00,10.00',
  );
});
