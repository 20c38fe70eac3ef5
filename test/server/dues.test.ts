import {DAY_MS} from '@contract';
import {
  buildCollectionInput,
  buildRepaymentInput,
  sendOnCredit,
} from '@dev/seed/dues.seed';
import {buildRechargeInput} from '@dev/seed/recharge.seed';
import {buildConfirmation} from '@dev/seed/wallet.seed';
import {checkWallet} from '@server/money/books/check-wallet';
import {createNetwork} from '@test/support/network';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const server = setUpTestServer();
let network, admin, distributor, retailer, duesPath;

beforeEach(async () => {
  network = await createNetwork(server);
  ({admin, distributor, retailer} = network);
  duesPath = `dues/${distributor.id}_${retailer.id}`;
  await sendOnCredit(network, 500_000);
});

const collectDues = amountPaise =>
  distributor.call('collectDues', buildCollectionInput(network, amountPaise));
const repayDues = amountPaise =>
  retailer.call('repayDues', buildRepaymentInput(network, amountPaise));
const undoCollection = ({id}) =>
  distributor.call('undoCollection', {pin: distributor.pin, entry_id: id});
const readDuePaise = async () =>
  (await server.readDocument(duesPath)).due_paise;
const readBalances = () =>
  Promise.all([distributor, retailer].map(server.readBalance));
const moveRetailer = () =>
  admin.call('moveRetailer', {
    pin: admin.pin,
    user_id: retailer.id,
    reason: 'Sample reason',
  });

test('a collection lowers the dues and moves no wallet', async () => {
  await collectDues(200_000);
  expect(await readDuePaise()).toBe(300_000);
  expect(await readBalances()).toEqual([500_000, 500_000]);
});

test('simultaneous undos restore a collection once', async () => {
  const entry = await collectDues(200_000);
  const {refusals} = await callSimultaneously(3, () => undoCollection(entry));
  expect(refusals).toEqual([]);
  expect(await readDuePaise()).toBe(500_000);
});

test("yesterday's collection cannot be undone", async () => {
  const entry = await collectDues(200_000);
  server.clock.advance(DAY_MS);
  expect(await getRefusal(undoCollection(entry))).toEqual({
    reason: 'collection_final',
  });
});

test('a collection from a deleted retailer cannot be undone', async () => {
  const entry = await collectDues(500_000);
  await admin.call('adjustWallet', {
    ...buildConfirmation(admin),
    user_id: retailer.id,
    type: 'debit',
    amount_paise: 500_000,
    reason: 'Sample reason',
  });
  await retailer.call('deleteAccount', buildConfirmation(retailer));
  expect(await getRefusal(undoCollection(entry))).toEqual({
    reason: 'collection_final',
  });
});

test('a lender cannot undo a repayment', async () => {
  const entry = await repayDues(200_000);
  expect(await getRefusal(undoCollection(entry))).toEqual({
    reason: 'not_found',
  });
});

test('a repayment moves the amount once for simultaneous repeats', async () => {
  const input = buildRepaymentInput(network, 200_000);
  const {refusals} = await callSimultaneously(3, () =>
    retailer.call('repayDues', input),
  );
  expect(refusals).toEqual([]);
  expect(await readDuePaise()).toBe(300_000);
  expect(await readBalances()).toEqual([700_000, 300_000]);
});

test('a simultaneous collection and repayment never exceed the dues', async () => {
  const {refusals} = await callSimultaneously(2, index =>
    [collectDues, repayDues][index](400_000),
  );
  expect(refusals).toEqual([{reason: 'exceeds_dues', due_paise: 100_000}]);
});

test('a repayment above the balance changes nothing', async () => {
  await retailer.call('recharge', buildRechargeInput(retailer.pin));
  expect((await getRefusal(repayDues(500_000))).reason).toBe('low_balance');
  expect(await readDuePaise()).toBe(500_000);
});

test('Day close shows a repayment apart from top-ups', async () => {
  await repayDues(200_000);
  const {movements} = await retailer.call('getDayClose', {day: '2027-03-10'});
  expect(movements).toEqual({topup: 500_000, repayment: -200_000});
});

test('dues stay with the lender when the retailer moves', async () => {
  await moveRetailer();
  await collectDues(100_000);
  await repayDues(400_000);
  expect(await readDuePaise()).toBe(0);
  expect(await readBalances()).toEqual([900_000, 100_000]);
});

test.each(['distributor', 'retailer'])(
  'dues block the deletion of the %s until they are cleared',
  async role => {
    const listBlockers = async () =>
      (await network[role].call('listDeletionBlockers', {})).blockers;
    expect(await listBlockers()).toContain('dues_outstanding');
    await collectDues(500_000);
    expect(await listBlockers()).not.toContain('dues_outstanding');
  },
);

test("deletion removes the retailer's name from the lender's records", async () => {
  await repayDues(500_000);
  await retailer.call('deleteAccount', buildConfirmation(retailer));
  expect(await server.dumpFirestore()).not.toContain(retailer.name);
});

test("deletion removes the lender's name from the retailer's records", async () => {
  await sendOnCredit(network, 500_000);
  await collectDues(1_000_000);
  await moveRetailer();
  await distributor.call('deleteAccount', buildConfirmation(distributor));
  expect(await server.dumpFirestore()).not.toContain(distributor.name);
});

test('a books check of later changes finds dues that were edited', async () => {
  const changedSince = server.clock.advance(DAY_MS);
  await collectDues(100_000);
  await server.db.doc(duesPath).update({due_paise: 1});
  const violations = await checkWallet(server.db, retailer.id, changedSince);
  await server.db.doc(duesPath).update({due_paise: 400_000});
  expect(violations).toMatchObject([
    {kind: 'dues', expected_paise: 400_000, actual_paise: 1},
  ]);
});
