import {findSlabLoss, SERVICES} from '@contract';
import {buildRechargeInput} from '@dev/seed/recharge.seed';
import {fetchFullSlabs} from '@server/db/slabs';
import {createAdmin} from '@test/support/admin';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
const TRANSFER_SLAB = {
  service: 'dmt',
  min_paise: 300_100,
  max_paise: 500_000,
  type: 'percent',
  value: 0.7,
};
let admin;

beforeEach(async () => {
  admin = await createAdmin(server);
});

const saveSlab = (slab, options) =>
  admin.callWithPin('saveSlab', {slab, ...options});

describe('70 typed for 0.70%', () => {
  const slab = {...TRANSFER_SLAB, value: 70};

  test.each([undefined, 344_999, 345_001])(
    'is refused with an accepted loss of %s',
    async accepted_loss_paise => {
      expect(await getRefusal(saveSlab(slab, {accepted_loss_paise}))).toEqual({
        reason: 'slab_loss',
        amount_paise: 500_000,
        loss_paise: 345_000,
      });
    },
  );

  test('is saved once its loss is accepted by its amount', async () => {
    await saveSlab(slab, {accepted_loss_paise: 345_000});
    expect(await fetchFullSlabs(server.db, 'dmt')).toMatchObject([slab]);
  });
});

describe("a slab with a share and a partner's rate", () => {
  const rates = {distributor_value: 0.05, partner_value: -0.1};

  beforeEach(() => saveSlab({...TRANSFER_SLAB, ...rates}));

  test('has neither in the document that retailers read', async () => {
    expect(await server.readDocument('slabs/dmt_300100')).toEqual(
      TRANSFER_SLAB,
    );
  });

  test('has only the share in the document that distributors read', async () => {
    expect(await server.readDocument('distributorRates/dmt')).toEqual({
      service: 'dmt',
      slabs: {dmt_300100: {type: 'percent', value: 0.05}},
    });
  });

  test('keeps both after an edit that omits them', async () => {
    await saveSlab(
      {...TRANSFER_SLAB, min_paise: 200_000},
      {replaces_min_paise: 300_100},
    );
    expect(await fetchFullSlabs(server.db, 'dmt')).toMatchObject([rates]);
  });

  test('leaves neither after its deletion', async () => {
    await admin.callWithPin('deleteSlab', TRANSFER_SLAB);
    for (const path of ['slabRates/dmt', 'distributorRates/dmt'])
      expect((await server.readDocument(path)).slabs).toEqual({});
  });
});

describe("an operator's own slab", () => {
  const generalSlab = {
    service: 'recharge',
    min_paise: 1000,
    max_paise: 100_000,
    type: 'percent',
    value: 2,
    partner_value: 5,
  };

  beforeEach(async () => {
    await saveSlab(generalSlab);
    await saveSlab({
      ...generalSlab,
      operator_id: 'jio',
      max_paise: 50_000,
      value: 1,
    });
  });

  test.each([
    ['prices that operator', 'jio', 10_000, 100],
    ['does not price another operator', 'airtel', 10_000, 200],
    ['does not price an amount outside its range', 'jio', 60_000, 1200],
  ])('%s', async (_title, operator_id, amountPaise, expectedPaise) => {
    const agent = await server.createUser({balancePaise: 100_000});
    const {transaction} = await agent.call('recharge', {
      ...buildRechargeInput(agent.pin, amountPaise),
      operator_id,
    });
    expect(transaction.commission_paise).toBe(expectedPaise);
  });

  test('is deleted without the slab for all operators', async () => {
    await admin.callWithPin('deleteSlab', {...generalSlab, operator_id: 'jio'});
    expect(await fetchFullSlabs(server.db, 'recharge')).toMatchObject([
      generalSlab,
    ]);
  });
});

test('no sample slab loses money', async () => {
  await server.seedSlabs();
  const slabs = await Promise.all(
    SERVICES.map(service => fetchFullSlabs(server.db, service)),
  );
  expect(new Set(slabs.flat().map(findSlabLoss))).toEqual(new Set([null]));
});
