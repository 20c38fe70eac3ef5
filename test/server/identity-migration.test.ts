import {DAY_MS} from '@contract';
import {setUpFormat1Server} from '@test/support/format-1';
import {getRefusal} from '@test/support/test-server';

import {documents, ids} from './fixtures/format-1.json';

const {server, runMigration} = setUpFormat1Server();
const AGENT_PATH = `users/${ids.agent}`;

async function migrateFixture(extraDocuments = {}) {
  for (const [path, data] of Object.entries(extraDocuments))
    await server.db.doc(path).set(data);
  return runMigration();
}

test('approvals that share a PAN stay, and are listed', async () => {
  const logLines = await migrateFixture();
  expect(await server.readDocument(AGENT_PATH)).toMatchObject({
    kyc_status: 'approved',
    kyc_approval: {shop_name: documents[AGENT_PATH].shop_name},
    has_shared_pan: true,
  });
  expect(logLines).toContainEqual(
    expect.stringMatching(`share one PAN.*${AGENT_PATH}`),
  );
});

test.each([
  [1, 'otp_expired'],
  [120, 'activation_expired'],
])(
  'a guessed OTP for a reset of %d days ago is refused as %s',
  async (dayCount, expected) => {
    const agent = {...documents[AGENT_PATH], pin_hash: null};
    await migrateFixture({
      [AGENT_PATH]: agent,
      'audit/reset': {
        action: 'resetCredentials',
        user_id: agent.id,
        at: server.clock.now() - dayCount * DAY_MS,
      },
    });
    const input = {
      mobile: agent.mobile,
      otp: '000000',
      new_password: 'a new password',
    };
    expect(
      (await getRefusal(server.callAs(undefined, 'resetPassword', input)))
        .reason,
    ).toBe(expected);
  },
);

test("an active coupon is listed in its agent's profile", async () => {
  const coupon = {id: 'active', expires_at: server.clock.now() + DAY_MS};
  await server.db
    .doc('coupons/active')
    .set({...coupon, assigned_to: ids.agent, status: 'active'});
  await runMigration();
  const {unredeemed_coupons} = await server.readDocument(`users/${ids.agent}`);
  expect(unredeemed_coupons).toEqual([coupon]);
});
