import {FieldValue} from 'firebase-admin/firestore';

import {
  addPayoutAccount,
  buildConfirmation,
  buildDepositInput,
} from '@dev/seed/wallet.seed';
import {commitAtomically} from '@server/db/commit-atomically';
import {listRiskAlerts} from '@test/support/risk-alerts';
import {setUpTestServer} from '@test/support/test-server';

import {migrateRiskRecords} from '../../scripts/migration/migrate-risk';

const server = setUpTestServer();
let agent, otherAgent;

beforeEach(async () => {
  agent = await server.createUser();
  otherAgent = await server.createUser();
});

/** Deletes collection `name`, which format 1 lacks, and runs the migration's step. */
async function migrateWithout(name) {
  await server.db.recursiveDelete(server.db.collection(name));
  await migrateRiskRecords({
    db: server.db,
    runCommit: build => commitAtomically(server, build),
    log: jest.fn(),
  });
}

describe('a UTR that was quoted before', () => {
  const UTR = '412345678901';
  let admin, firstTopup, expectedRejection;

  const requestDeposit = (user, utr) =>
    user.call('requestTopup', {...buildDepositInput(500_000), utr});
  const rejectFirstTopup = () =>
    admin.call('approveTopup', {
      ...buildConfirmation(admin),
      topup_id: firstTopup.id,
      decision: 'rejected',
      reason: 'Sample reason',
    });

  beforeEach(async () => {
    admin = await server.createUser({role: 'admin'});
    firstTopup = await requestDeposit(agent, UTR);
    expectedRejection = {at: server.clock.now(), amount_paise: 500_000};
  });

  test("marks any agent's later request, in any spelling, after a rejection", async () => {
    await rejectFirstTopup();
    const topup = await requestDeposit(otherAgent, `UPI/CR/00${UTR}`);
    expect(topup.utr_rejection).toEqual(expectedRejection);
  });

  test('marks nothing after a cancellation', async () => {
    await agent.call('cancelTopup', {topup_id: firstTopup.id});
    expect(await requestDeposit(agent, UTR)).not.toHaveProperty(
      'utr_rejection',
    );
  });

  test('is reported to an admin who types it', async () => {
    await rejectFirstTopup();
    expect(await admin.call('getUtrRejection', {utr: UTR})).toEqual({
      rejection: expectedRejection,
    });
  });

  test('is marked by the migration', async () => {
    await rejectFirstTopup();
    const path = `topups/${(await requestDeposit(agent, UTR)).id}`;
    await server.db.doc(path).update({utr_rejection: FieldValue.delete()});
    await migrateWithout('utrRejections');
    expect((await server.readDocument(path)).utr_rejection).toEqual(
      expectedRejection,
    );
  });
});

describe('a payout account', () => {
  const ACCOUNT = {account_no: '000055551234', ifsc: 'SBIN0001234'};
  const saveOtherAccount = changes =>
    addPayoutAccount(server.db, otherAgent, {...ACCOUNT, ...changes});
  const buildExpectedAlert = () => ({
    kind: 'shared_payout_account',
    user_ids: [agent.id, otherAgent.id].sort(),
  });

  beforeEach(() => addPayoutAccount(server.db, agent, ACCOUNT));

  test.each([{}, {account_no: '055551234'}, {ifsc: 'SBIN0000001'}])(
    'that another agent saves with the changes %j is listed as shared',
    async changes => {
      await saveOtherAccount(changes);
      expect(await listRiskAlerts(server)).toMatchObject([
        buildExpectedAlert(),
      ]);
    },
  );

  test('is not shared with the same number at another bank', async () => {
    await saveOtherAccount({ifsc: 'HDFC0000001'});
    expect(await listRiskAlerts(server)).toEqual([]);
  });

  test('that was already shared is listed by the migration', async () => {
    await saveOtherAccount({});
    await migrateWithout('riskAlerts');
    expect(await listRiskAlerts(server)).toMatchObject([buildExpectedAlert()]);
  });
});
