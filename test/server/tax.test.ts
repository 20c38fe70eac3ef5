import {getTaxYear, sumDailyTotals, sumTaxYear} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {buildConfirmation} from '@dev/seed/wallet.seed';
import {getCommissionParts} from '@features/tax/domain/commission-parts';
import {createAdmin, resolveReviewAs} from '@test/support/admin';
import {readPdfText} from '@test/support/pdf-text';
import {parseStatement} from '@test/support/statement-csv';
import {
  changePartnerAnswer,
  earnCommission,
  setPriorTax,
} from '@test/support/tax';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const OPENING_PAISE = 200_000;
const AT_THRESHOLD = {commission_paise: 2_000_000, tax_paise: 0};
const DAY = '2027-03-10';

const server = setUpTestServer();
let admin, agent;

beforeEach(async () => {
  [admin, agent] = await Promise.all([
    createAdmin(server),
    server.createUser({balancePaise: OPENING_PAISE}),
    server.seedSlabs(),
  ]);
});

const readWallet = () => server.readDocument(`wallets/${agent.id}`);
const readTaxYear = async (year = 2026) =>
  getTaxYear((await readWallet()).tax, year);
const reverseTransaction = transaction =>
  changePartnerAnswer(server, admin, transaction, 'reversed');
const listRows = async (user = agent) =>
  (await server.listLedger(user)).map(({reason, type, amount_paise}) => [
    reason,
    type === 'credit' ? amount_paise : -amount_paise,
  ]);

test('below the threshold, commission is counted and nothing is withheld', async () => {
  await earnCommission(agent);
  expect(sumTaxYear(await readTaxYear())).toEqual({
    commission_paise: 1000,
    tax_paise: 0,
  });
});

test('tax is a journal entry of its own', async () => {
  await setPriorTax(server, admin, agent);
  const {id} = await earnCommission(agent);
  expect((await server.readDocument(`journal/tax_${id}_1`)).legs).toEqual([
    {
      debit_account: `wallet:${agent.id}`,
      credit_account: 'company:tax_withheld',
      amount_paise: 20,
    },
  ]);
});

test('simultaneous credits across the threshold withhold the rate in the settings', async () => {
  await admin.callWithPin('updateSettings', {
    changes: {tds_percent: 7.5, tds_threshold_paise: 1500},
  });
  await callSimultaneously(3, () => earnCommission(agent));
  expect(sumTaxYear(await readTaxYear())).toEqual({
    commission_paise: 3000,
    tax_paise: 225,
  });
});

test('tax is withheld before a credit repays a debt', async () => {
  await setPriorTax(server, admin, agent);
  await admin.call('adjustWallet', {
    ...buildConfirmation(admin),
    user_id: agent.id,
    type: 'debit',
    amount_paise: 500_000,
    allows_debt: true,
    reason: 'Sample reason',
  });
  await agent.call('aepsTxn', buildWithdrawalInput());
  expect((await listRows()).slice(-3)).toEqual([
    ['commission', 400],
    ['recovery', -100_392],
    ['tax', -8],
  ]);
});

test("a distributor's tax is withheld at the daily payment", async () => {
  const distributor = await server.createUser({role: 'distributor'});
  await setPriorTax(server, admin, distributor);
  await earnCommission(
    await server.createUser({
      parentId: distributor.id,
      balancePaise: OPENING_PAISE,
    }),
  );
  await server.runJob('payEarnings');
  expect(await listRows(distributor)).toEqual([
    ['earnings', 150],
    ['tax', -3],
  ]);
});

describe('after the reversal of a commission that was all withheld', () => {
  beforeEach(async () => {
    await setPriorTax(server, admin, agent, AT_THRESHOLD);
    await reverseTransaction(await earnCommission(agent));
  });

  test('the principal is whole', async () => {
    expect(await readWallet()).toMatchObject({
      balance_paise: OPENING_PAISE,
      debt_paise: 0,
      tax: {deferred_paise: 1000},
    });
  });

  test('the rest comes from later commission, in the next year too', async () => {
    server.clock.set('2027-04-01T00:00:00+05:30');
    await earnCommission(agent);
    expect(await readWallet()).toMatchObject({
      balance_paise: OPENING_PAISE - 50_000,
      tax: {deferred_paise: 0},
    });
  });

  test('Day close adds up to the balance', async () => {
    expect(await agent.call('getDayClose', {day: DAY})).toMatchObject({
      movements: {commission: 0, tax: -1000, deferral: 1000},
      closing_paise: OPENING_PAISE,
    });
  });

  test('the statement still shows the tax', async () => {
    const {file} = await agent.call('getStatementCsvChunk', {
      from_day: DAY,
      to_day: DAY,
      language: 'en',
    });
    expect(
      parseStatement(Buffer.from(file.base64, 'base64')).totalsRow,
    ).toMatchObject({Commission: '0.00', 'TDS deducted': '10.00'});
  });

  test("keeps its tax on the statement's PDF", async () => {
    const file = await agent.call('getStatementPdf', {
      from_day: DAY,
      to_day: DAY,
      language: 'en',
    });
    expect(readPdfText(file)).toMatch(/TDS deducted\s*₹10\b/);
  });
});

describe('a reversal in April of a commission from March', () => {
  beforeEach(async () => {
    const transaction = await earnCommission(agent);
    await earnCommission(agent);
    server.clock.set('2027-04-01T00:00:00+05:30');
    await reverseTransaction(transaction);
  });

  test('counts in the new year', async () => {
    expect(sumTaxYear(await readTaxYear(2026)).commission_paise).toBe(2000);
    expect(sumTaxYear(await readTaxYear(2027)).commission_paise).toBe(-1000);
  });

  test('reconciles with Reports', async () => {
    const totals = await server.readDocument(`dailyTotals/${agent.id}_${DAY}`);
    expect(getCommissionParts(await readTaxYear(2026))).toMatchObject({
      transactions: sumDailyTotals([totals], 'success').commission_paise,
      shifted: 1000,
    });
  });
});

describe('a review holds exactly what its decision takes', () => {
  beforeEach(() => setPriorTax(server, admin, agent));

  async function expectHoldToBeTaken(transaction, resolution, expectedPaise) {
    const {balance_paise, held_paise} = await readWallet();
    await resolveReviewAs(server, admin, transaction, resolution);
    expect(held_paise).toBe(expectedPaise);
    expect(await readWallet()).toMatchObject({
      balance_paise: balance_paise - expectedPaise,
      held_paise: 0,
    });
  }

  test('for a withdrawal that was reversed', async () => {
    const {transaction} = await agent.call('aepsTxn', buildWithdrawalInput());
    await reverseTransaction(transaction);
    await expectHoldToBeTaken(transaction, 'mark_failed', 100_392);
  });

  test('for a payment that succeeded after its refund', async () => {
    const transaction = await earnCommission(agent);
    await reverseTransaction(transaction);
    await changePartnerAnswer(server, admin, transaction, 'success');
    await expectHoldToBeTaken(transaction, 'mark_success', 49_020);
  });
});

test("prior tax cannot exceed the year's commission", async () => {
  const call = setPriorTax(server, admin, agent, {
    commission_paise: 100,
    tax_paise: 101,
  });
  expect(await getRefusal(call)).toEqual({
    reason: 'tax_exceeds_commission',
    commission_paise: 100,
  });
});

test("the books check finds a month's tax that was edited", async () => {
  await earnCommission(agent);
  const setTax = taxPaise =>
    server.db
      .doc(`wallets/${agent.id}`)
      .update({'tax.years.2026.months.2027-03.tax_paise': taxPaise});
  await setTax(7);
  const violations = await server.listBooksViolations();
  await setTax(0);
  expect(violations).toMatchObject([
    {kind: 'wallet_tax', expected_paise: 0, actual_paise: 7},
  ]);
});
