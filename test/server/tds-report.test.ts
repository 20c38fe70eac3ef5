import {buildConfirmation} from '@dev/seed/wallet.seed';
import {createAdmin} from '@test/support/admin';
import {parseStatement} from '@test/support/statement-csv';
import {earnCommission, setPriorTax} from '@test/support/tax';
import {setUpTestServer} from '@test/support/test-server';

const QUARTER = {year: 2026, quarter: 4};
const PAN = 'ZZZPZ9876Q';

const server = setUpTestServer();
let admin, agent;

/** An agent who has earned ₹10, of which ₹0.20 was withheld. */
async function createTaxedAgent(options) {
  const user = await server.createUser({balancePaise: 200_000, ...options});
  await setPriorTax(server, admin, user);
  await earnCommission(user);
  return user;
}

async function deleteAgent() {
  await admin.call('adjustWallet', {
    ...buildConfirmation(admin),
    user_id: agent.id,
    type: 'debit',
    amount_paise: await server.readBalance(agent),
    reason: 'Sample reason',
  });
  await agent.call('deleteAccount', buildConfirmation(agent));
}

const fetchRows = async () => (await admin.call('getTdsReport', QUARTER)).rows;

beforeEach(async () => {
  [admin] = await Promise.all([createAdmin(server), server.seedSlabs()]);
  agent = await createTaxedAgent({pan: PAN, name: 'Sample Deductee'});
});

test('omits an agent with no tax in the quarter', async () => {
  await earnCommission(await server.createUser({balancePaise: 200_000}));
  expect(await fetchRows()).toMatchObject([{pan: PAN}]);
});

test('omits the tax of another quarter', async () => {
  server.clock.set('2027-04-01T00:00:00+05:30');
  await setPriorTax(server, admin, agent);
  await earnCommission(agent);
  expect(await fetchRows()).toMatchObject([
    {commission_paise: 1000, tax_paise: 20, monthly_tax_paise: [0, 0, 20]},
  ]);
});

test('keeps the PAN and name of a deleted agent', async () => {
  await deleteAgent();
  expect(await fetchRows()).toMatchObject([
    {pan: PAN, name: 'Sample Deductee', tax_paise: 20},
  ]);
});

test('has one row for two accounts with the same PAN', async () => {
  await deleteAgent();
  await createTaxedAgent({pan: PAN});
  expect(await fetchRows()).toMatchObject([{pan: PAN, tax_paise: 40}]);
});

test('the CSV has a row for each PAN, and their totals', async () => {
  await createTaxedAgent({pan: 'AAAPA1234A'});
  const {name, base64} = await admin.call('getTdsCsv', QUARTER);
  const {rows, totalsRow} = parseStatement(Buffer.from(base64, 'base64'));
  expect(name).toBe('tds-2026-27-Q4.csv');
  expect(rows[1]).toEqual({
    Serial: '2',
    PAN,
    Name: 'Sample Deductee',
    'Section code': '1006',
    'Commission credited': '10.00',
    'Tax deducted': '0.20',
    'Tax deducted in 2027-01': '0.00',
    'Tax deducted in 2027-02': '0.00',
    'Tax deducted in 2027-03': '0.20',
    'Commission since April': '25010.00',
    'Rate (%)': '2',
    'Last deducted on': '2027-03-10',
    'Reason code': '',
  });
  expect(totalsRow).toMatchObject({
    'Commission credited': '20.00',
    'Tax deducted': '0.40',
  });
});
