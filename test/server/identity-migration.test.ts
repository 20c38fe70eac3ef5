import {DAY_MS} from '@contract';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

import {migrateDatabase} from '../../scripts/migration/migrate-database';
import {documents, ids} from './fixtures/format-1.json';

const server = setUpTestServer();
const AGENT_PATH = `users/${ids.agent}`;

async function migrateFixture(extraDocuments = {}) {
  server.clock.set('2027-03-10T13:00:00+05:30');
  await Promise.all(
    Object.entries({...documents, ...extraDocuments}).map(([path, data]) =>
      server.db.doc(path).set(data),
    ),
  );
  const log = jest.fn();
  await migrateDatabase({...server, isDryRun: false, log});
  return log;
}

test('approvals that share a PAN stay, and are listed', async () => {
  const log = await migrateFixture();
  expect(await server.readDocument(AGENT_PATH)).toMatchObject({
    kyc_status: 'approved',
    kyc_approval: {shop_name: documents[AGENT_PATH].shop_name},
    has_shared_pan: true,
  });
  expect(log).toHaveBeenCalledWith(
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
