import fc from 'fast-check';

import {SERVICES, sumDailyTotals, getWalletEffect} from '@contract';
import {createEngineAt} from '@test/support/dated-transactions';
import {setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
const DAYS = ['2027-03-31', '2027-04-01'];
const STATUSES = ['success', 'pending', 'failed', 'reversed'];

const stepsArbitrary = fc.array(
  fc.record({
    istTime: fc.constantFrom(
      '2027-03-31T05:29',
      '2027-03-31T23:59:59.999',
      '2027-04-01T00:00',
      '2027-04-01T05:30',
    ),
    service: fc.constantFrom(...SERVICES),
    amountPaise: fc.integer({min: 10_000, max: 500_000}),
    chargePaise: fc.nat(5000),
    status: fc.constantFrom(...STATUSES),
    lateStatuses: fc.array(fc.constantFrom(...STATUSES), {maxLength: 2}),
  }),
  {minLength: 6, maxLength: 12},
);

/** Runs `steps` in time order for a new agent, then delivers the late answers on the last day. */
async function runSteps(steps) {
  const agent = await server.createUser({balancePaise: 10_000_000});
  const orderedSteps = steps.toSorted((left, right) =>
    left.istTime.localeCompare(right.istTime),
  );
  const lateOutcomes = [];
  for (const {istTime, lateStatuses, ...order} of orderedSteps) {
    const effect = getWalletEffect(order.service);
    const transaction = await createEngineAt(server, istTime).execute(agent, {
      ...order,
      amountPaise: effect === 'none' ? 0 : order.amountPaise,
      chargePaise: effect === 'debit' ? order.chargePaise : 0,
    });
    lateOutcomes.push(...lateStatuses.map(status => [transaction, status]));
  }
  const engine = createEngineAt(server, '2027-04-01T20:00');
  for (const [transaction, status] of lateOutcomes)
    await engine.settle(transaction, status);
  return agent;
}

/** Uses the time zone database, so that it is independent of `istDay`. */
function getCreationDay({created_at}) {
  return new Date(created_at).toLocaleDateString('sv', {
    timeZone: 'Asia/Kolkata',
  });
}

function recountTotals(transactions, day, service, status) {
  const matches = transactions.filter(
    transaction =>
      transaction.service === service &&
      transaction.status === status &&
      getCreationDay(transaction) === day,
  );
  const sumField = field =>
    matches.reduce((sum, match) => sum + match[field], 0);
  return {
    count: matches.length,
    amount_paise: sumField('amount_paise'),
    charge_paise: sumField('charge_paise'),
    commission_paise: status === 'success' ? sumField('commission_paise') : 0,
  };
}

beforeEach(() => server.seedSlabs());

test('daily totals equal a recount of the transactions', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const agent = await runSteps(steps);
    const transactions = await server.listTransactions(agent);
    for (const day of DAYS) {
      const stored = await server.readDocument(
        `dailyTotals/${agent.id}_${day}`,
      );
      for (const service of SERVICES) {
        for (const status of STATUSES) {
          expect(
            sumDailyTotals(stored ? [stored] : [], status, [service]),
          ).toEqual(recountTotals(transactions, day, service, status));
        }
      }
    }
  });
  await fc.assert(property, {numRuns: 6});
});

test("a day close's movements lead from its opening to its closing balance", async () => {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const agent = await runSteps(steps);
    for (const day of DAYS) {
      const {opening_paise, movements, closing_paise} = await agent.call(
        'getDayClose',
        {day},
      );
      expect(
        Object.values(movements).reduce(
          (sum, paise) => sum + paise,
          opening_paise,
        ),
      ).toBe(closing_paise);
    }
  });
  await fc.assert(property, {numRuns: 3});
});
