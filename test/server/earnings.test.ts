import {DAY_MS} from '@contract';
import {
  moveToCompany,
  sendPendingRecharge,
  sendRecharge,
  settleAs,
  SHARE_PAISE,
} from '@test/support/earnings';
import {createNetwork} from '@test/support/network';
import {listWrittenPaths} from '@test/support/spy-on-writes';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const server = setUpTestServer();
const OPENING_PAISE = 500_000;
let admin, distributor, retailer;

beforeEach(async () => {
  await server.seedSlabs();
  ({admin, distributor, retailer} = await createNetwork(server, {
    balancePaise: OPENING_PAISE,
  }));
});

afterEach(() => jest.restoreAllMocks());

async function readUnpaidPaise() {
  await server.runJob('sumJournal');
  return (await server.readDocument(`earnings/${distributor.id}`))
    .balance_paise;
}

async function listPayments() {
  return (await server.listLedger(distributor))
    .filter(({reason}) => reason === 'earnings')
    .map(({type, amount_paise}) =>
      type === 'credit' ? amount_paise : -amount_paise,
    );
}

async function exportRows(group_by, period = '2027-03') {
  await server.runJob('sumJournal');
  const {base64} = await distributor.call('getEarningsCsv', {
    period,
    group_by,
    language: 'en',
  });
  return Buffer.from(base64, 'base64').toString().trim().split('\r\n');
}

test("a retailer's transaction writes no document of the distributor", async () => {
  const paths = await listWrittenPaths(() => sendRecharge(retailer));
  const [{id}] = await server.listTransactions(retailer);
  expect(paths).toContain(`transactionTerms/${id}`);
  expect(paths.filter(path => path.includes(distributor.id))).toEqual([]);
});

test("nothing that the retailer reads has the share or the partner's rate", async () => {
  const transaction = await sendRecharge(retailer, 123_400);
  const {share_paise, partner_rate_paise} = await server.readDocument(
    `transactionTerms/${transaction.id}`,
  );
  const records = [
    transaction,
    await server.readDocument(`transactions/${transaction.id}`),
    await server.readDocument(`dailyTotals/${retailer.id}_2027-03-10`),
    await server.listLedger(retailer),
  ];
  expect([share_paise, partner_rate_paise]).toEqual([370, 3208]);
  expect(JSON.stringify(records)).not.toMatch(/:(370|3208)\b/);
});

test('a sale counts once in its day and month under overlapping runs', async () => {
  await sendRecharge(retailer);
  await callSimultaneously(3, () => server.runJob('sumJournal'));
  for (const period of ['2027-03-10', '2027-03'])
    expect(
      (await server.readDocument(`earningsTotals/${distributor.id}_${period}`))
        .services,
    ).toEqual({
      recharge: {count: 1, volume_paise: 100_000, share_paise: SHARE_PAISE},
    });
});

test('a late success pays the distributor and the share of its reserve', async () => {
  const transaction = await sendPendingRecharge(server, retailer);
  await moveToCompany(admin, retailer);
  await admin.call('deleteSlab', {
    pin: admin.pin,
    service: 'recharge',
    min_paise: 1000,
  });
  await settleAs(server, transaction, 'success');
  expect(await readUnpaidPaise()).toBe(SHARE_PAISE);
});

test("a distributor's own transaction has no share", async () => {
  await sendRecharge(distributor);
  await server.runJob('sumJournal');
  const {causes} = await server.readDocument('journalTotals/all');
  expect(causes.recharge).not.toHaveProperty('expense:distributor_shares');
});

describe('the daily payment', () => {
  let transaction;

  beforeEach(async () => {
    transaction = await sendRecharge(retailer);
  });

  test('is one ledger row under overlapping runs', async () => {
    await sendRecharge(retailer);
    await callSimultaneously(3, () => server.runJob('payEarnings'));
    expect(await listPayments()).toEqual([2 * SHARE_PAISE]);
  });

  test('is not made again on the same day', async () => {
    await server.runJob('payEarnings');
    await sendRecharge(retailer);
    await server.runJob('payEarnings');
    expect(await listPayments()).toEqual([SHARE_PAISE]);
  });

  describe('of a share that is then reversed', () => {
    const repay = amount_paise =>
      distributor.call('repayEarnings', {pin: distributor.pin, amount_paise});

    beforeEach(async () => {
      await server.runJob('payEarnings');
      server.clock.advance(DAY_MS);
      await settleAs(server, transaction, 'reversed');
      await server.runJob('payEarnings');
    });

    test("does not lower the retailer's refund", async () => {
      expect(await server.readBalance(retailer)).toBe(OPENING_PAISE);
    });

    test('lowers the next payment', async () => {
      await sendRecharge(retailer, 300_000);
      await server.runJob('payEarnings');
      expect(await listPayments()).toEqual([SHARE_PAISE, 2 * SHARE_PAISE]);
    });

    test('is repaid from the wallet once, however often it is requested', async () => {
      await callSimultaneously(2, () => repay(SHARE_PAISE));
      expect(await listPayments()).toEqual([SHARE_PAISE, -SHARE_PAISE]);
    });

    test('is not repaid above the amount that the distributor confirmed', async () => {
      expect(await getRefusal(repay(SHARE_PAISE - 1))).toEqual({
        reason: 'earnings_changed',
        amount_paise: SHARE_PAISE,
      });
    });

    test("is exported as a negative number on the reversal's day", async () => {
      expect((await exportRows('service', '2027-03-11')).at(-1)).toBe(
        'Total,-1,-1000,-3',
      );
    });
  });
});

test('the export by retailer keeps a shop name from becoming a formula', async () => {
  await server.db.doc(`users/${retailer.id}`).update({shop_name: '=1+1'});
  await sendRecharge(retailer, 29_900);
  expect(await exportRows('retailer')).toEqual([
    'Name,Shop,Transactions,Amount,Earnings',
    "Sample Retailer,'=1+1,1,299,0.89",
    'Total,,1,299,0.89',
  ]);
});

test.each([
  [100_000, 'sufficient'],
  [450_000, 'low'],
])(
  'after a recharge of %i paise, the retailer is active with a %s balance',
  async (amountPaise, balance_level) => {
    await server.runJob('sumJournal');
    server.clock.advance(DAY_MS);
    await sendRecharge(retailer, amountPaise);
    await server.runJob('sumJournal');
    expect(await server.readDocument(`users/${retailer.id}`)).toMatchObject({
      balance_level,
      last_active_day: '2027-03-11',
    });
  },
);
