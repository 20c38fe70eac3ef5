import {randomUUID} from 'node:crypto';

import {MAX_PIN_FAILURES, PIN_LOCK_MS, toAuthEmail} from '@contract';
import {createAdmin} from '@test/support/admin';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const server = setUpTestServer();
const REASON = 'Sample reason';
let admin, agent;

beforeEach(async () => {
  admin = await createAdmin(server);
  agent = await server.createUser({balancePaise: 50_000});
});

const readUser = ({id}) => server.readDocument(`users/${id}`);

describe('promoteToDistributor', () => {
  const promoteUser = user =>
    admin.callWithPin('promoteToDistributor', {
      user_id: user.id,
      reason: REASON,
    });

  test('issues a referral code under which a retailer can register', async () => {
    await promoteUser(agent);
    const {referral_code} = await readUser(agent);
    const retailer = await server.callAs(undefined, 'register', {
      ...agent,
      mobile: '9000000099',
      referral_code,
    });
    expect((await readUser(retailer)).parent_id).toBe(agent.id);
  });

  test("removes the user from their distributor's downline", async () => {
    const parent = await server.createUser({role: 'distributor'});
    const retailer = await server.createUser({parentId: parent.id});
    await promoteUser(retailer);
    expect(await readUser(retailer)).toMatchObject({
      role: 'distributor',
      parent_id: null,
    });
  });

  test('simultaneous promotions issue one code', async () => {
    await callSimultaneously(3, () => promoteUser(agent));
    const codes = await server.db.collection('referralCodes').listDocuments();
    expect(codes.map(({id}) => id)).toEqual([
      (await readUser(agent)).referral_code,
    ]);
  });

  test.each([{kycStatus: 'pending'}, {role: 'admin'}])(
    'refuses a user with %j',
    async options => {
      const user = await server.createUser(options);
      expect(await getRefusal(promoteUser(user))).toEqual({
        reason: 'not_promotable',
      });
    },
  );
});

describe('moveRetailer', () => {
  let distributor, retailer;
  const moveRetailer = (user, referral_code) =>
    admin.callWithPin('moveRetailer', {
      user_id: user.id,
      referral_code,
      reason: REASON,
    });

  beforeEach(async () => {
    distributor = await server.createUser({role: 'distributor'});
    retailer = await server.createUser({parentId: distributor.id});
  });

  test('sets the parent to the owner of the referral code', async () => {
    const expectedParent = await server.createUser({role: 'distributor'});
    await moveRetailer(retailer, expectedParent.referralCode.toLowerCase());
    expect((await readUser(retailer)).parent_id).toBe(expectedParent.id);
  });

  test("moving the last retailer to the company unblocks the distributor's deletion", async () => {
    await moveRetailer(retailer, '');
    expect(await distributor.call('listDeletionBlockers', {})).toEqual({
      blockers: [],
      warnings: [],
    });
  });

  test('a repeat is audited once', async () => {
    await moveRetailer(retailer, '');
    await moveRetailer(retailer, '');
    expect(await admin.listAudit()).toMatchObject([
      {
        action: 'moveRetailer',
        details: {previous_parent_id: distributor.id, parent_id: null},
      },
    ]);
  });

  test('refuses an unknown code', async () => {
    expect((await getRefusal(moveRetailer(retailer, 'UNKNOWN'))).reason).toBe(
      'referral_code_unknown',
    );
  });

  test('refuses to give a distributor a parent', async () => {
    expect(
      await getRefusal(moveRetailer(distributor, distributor.referralCode)),
    ).toEqual({reason: 'forbidden'});
  });
});

describe('adjustWallet', () => {
  const adjustWallet = (overrides = {}) =>
    admin.callWithPin('adjustWallet', {
      client_ref: randomUUID(),
      user_id: agent.id,
      type: 'debit',
      amount_paise: 20_000,
      reason: REASON,
      ...overrides,
    });

  test.each([
    ['credit', 70_000],
    ['debit', 30_000],
  ])('a %s is posted to the ledger', async (type, balance_after_paise) => {
    await adjustWallet({type});
    expect((await server.listLedger(agent)).at(-1)).toMatchObject({
      type,
      reason: 'adjustment',
      ref_type: 'adjustment',
      balance_after_paise,
    });
  });

  test('is audited with the reason and the signed amount', async () => {
    await adjustWallet();
    expect(await admin.listAudit()).toMatchObject([
      {
        user_id: agent.id,
        reason: REASON,
        details: {wallet_change_paise: -20_000},
      },
    ]);
  });

  test('simultaneous repeats post once', async () => {
    const client_ref = randomUUID();
    const {refusals} = await callSimultaneously(4, () =>
      adjustWallet({client_ref}),
    );
    expect(refusals).toEqual([]);
    expect(await server.readBalance(agent)).toBe(30_000);
  });

  test('a client_ref reused in the other direction is refused', async () => {
    const client_ref = randomUUID();
    await adjustWallet({client_ref});
    expect(
      await getRefusal(adjustWallet({client_ref, type: 'credit'})),
    ).toEqual({reason: 'reference_reused'});
  });

  test('an overdraft is refused with the balance', async () => {
    expect(await getRefusal(adjustWallet({amount_paise: 50_001}))).toEqual({
      reason: 'adjustment_overdraws',
      balance_paise: 50_000,
    });
  });

  test("an admin's wallet is refused, the caller's own included", async () => {
    for (const {id} of [admin, await createAdmin(server)])
      expect(
        await getRefusal(adjustWallet({user_id: id, type: 'credit'})),
      ).toEqual({reason: 'forbidden'});
  });

  test('a closing wallet is refused', async () => {
    await server.db.doc(`wallets/${agent.id}`).update({closure: 'closing'});
    expect(await getRefusal(adjustWallet({type: 'credit'}))).toEqual({
      reason: 'wallet_closed',
    });
  });
});

describe('resetCredentials', () => {
  const resetCredentials = user =>
    admin.callWithPin('resetCredentials', {user_id: user.id, reason: REASON});
  // The Auth emulator's hash contains the password as plain text.
  const readPasswordHash = async ({id}) =>
    (await server.auth.getUser(id)).passwordHash;

  test('clears the PIN', async () => {
    await resetCredentials(agent);
    expect((await readUser(agent)).pin_hash).toBeNull();
  });

  test('replaces the password without returning it', async () => {
    expect(await resetCredentials(agent)).toBeNull();
    expect(await readPasswordHash(agent)).not.toContain(agent.password);
  });

  test('restores a sign-in email that was changed through Firebase Auth', async () => {
    await server.auth.updateUser(agent.id, {email: 'other@example.com'});
    await resetCredentials(agent);
    expect((await server.auth.getUser(agent.id)).email).toBe(
      toAuthEmail(agent.mobile),
    );
  });

  test('a running session cannot set a new PIN', async () => {
    await resetCredentials(agent);
    expect(await getRefusal(agent.call('setPin', {pin: '1470'}))).toEqual({
      reason: 'session_ended',
    });
  });

  test('keeps a running lock', async () => {
    await callSimultaneously(MAX_PIN_FAILURES, () =>
      agent.call('verifyPin', {pin: '0000'}),
    );
    await resetCredentials(agent);
    expect((await readUser(agent)).locked_until).toBe(
      server.clock.now() + PIN_LOCK_MS,
    );
  });

  test('is audited', async () => {
    await resetCredentials(agent);
    expect(await admin.listAudit()).toMatchObject([
      {action: 'resetCredentials', user_id: agent.id, reason: REASON},
    ]);
  });

  test("refuses the caller's own account and keeps its password", async () => {
    expect(await getRefusal(resetCredentials(admin))).toEqual({
      reason: 'forbidden',
    });
    expect(await readPasswordHash(admin)).toContain(admin.password);
  });
});
