import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {fetchAll} from '@server/db/collection';
import {slabsCollection} from '@server/db/collections';
import {createAdmin} from '@test/support/admin';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const server = setUpTestServer();
const SLAB = {
  service: 'aeps_cw',
  min_paise: 10_000,
  max_paise: 100_000,
  type: 'percent',
  value: 0.35,
};
let admin;

beforeEach(async () => {
  admin = await createAdmin(server);
});

function saveSlab(overrides = {}, replacesMinPaise = null) {
  return admin.callWithPin('saveSlab', {
    slab: {...SLAB, partner_value: 1, ...overrides},
    replaces_min_paise: replacesMinPaise,
  });
}

function listSlabs() {
  return fetchAll(slabsCollection(server.db).orderBy('min_paise'));
}

test('a saved slab prices the next transaction', async () => {
  await saveSlab();
  const agent = await server.createUser();
  const {transaction} = await agent.call(
    'aepsTxn',
    buildWithdrawalInput(90_000),
  );
  expect(transaction.commission_paise).toBe(315);
});

test('a slab that shares a bound with another is refused with that range', async () => {
  await saveSlab();
  expect(
    await getRefusal(saveSlab({min_paise: 100_000, max_paise: 200_000})),
  ).toEqual({reason: 'slab_overlap', min_paise: 10_000, max_paise: 100_000});
});

test('an adjacent slab is accepted', async () => {
  await saveSlab();
  await saveSlab({min_paise: 100_001, max_paise: 200_000});
  expect(await listSlabs()).toHaveLength(2);
});

test('slabs of different services may cover the same amounts', async () => {
  await saveSlab();
  await saveSlab({service: 'matm'});
  expect(await listSlabs()).toHaveLength(2);
});

test('of simultaneous overlapping slabs from different admins, one is saved', async () => {
  const {results: admins} = await callSimultaneously(6, () =>
    createAdmin(server),
  );
  const {refusals} = await callSimultaneously(6, index =>
    admins[index].callWithPin('saveSlab', {
      slab: {...SLAB, partner_value: 1, min_paise: 10_000 + index},
    }),
  );
  expect(refusals.map(({reason}) => reason)).toEqual(
    Array(5).fill('slab_overlap'),
  );
  expect(await listSlabs()).toHaveLength(1);
});

test.each([{value: 0.29}, {min_paise: 20_000}])(
  'the edit %j replaces the slab',
  async edit => {
    await saveSlab();
    await saveSlab(edit, SLAB.min_paise);
    expect(await listSlabs()).toEqual([{...SLAB, ...edit}]);
  },
);

test('a repeated save is accepted and audited once', async () => {
  await saveSlab();
  await saveSlab();
  expect(await admin.listAudit()).toMatchObject([
    {action: 'saveSlab', details: SLAB},
  ]);
});

test('a deleted slab is removed', async () => {
  await saveSlab();
  await admin.callWithPin('deleteSlab', SLAB);
  expect(await listSlabs()).toEqual([]);
});

test.each([
  [{value: 0.355}, 'amount_decimals'],
  [{value: -1}, 'slab_percent_range'],
  [{type: 'flat', value: 1.5}, 'amount_format'],
  [{type: 'flat', value: 100_001}, 'slab_flat_range'],
  [{distributor_value: -0.1}, 'slab_percent_range'],
  [{partner_value: -101}, 'slab_percent_range'],
  [{partner_type: 'flat', partner_value: 0.5}, 'amount_format'],
  [{operator_id: 'jio'}, 'not_in_list'],
  [{max_paise: 9999}, 'slab_bounds_order'],
  [{service: 'aeps_be', type: 'flat', value: 50}, 'slab_enquiry_flat'],
])('%j is refused as %s', async (overrides, code) => {
  expect(await getRefusal(saveSlab(overrides))).toMatchObject({
    reason: 'invalid_input',
    code,
  });
});
