import {DAY_MS, toAuthEmail} from '@contract';
import {addOwnPayoutAccount} from '@dev/seed/payouts.seed';
import {generateSamplePan} from '@dev/seed/sample-user';
import {createNetwork, listAuditRecords} from '@test/support/network';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
const NEW_MOBILE = '8200000001';
let admin, distributor, retailer;

const getReason = async call => (await getRefusal(call)).reason;
const readUser = ({id}) => server.readDocument(`users/${id}`);
const callAnonymously = (name, input) => server.callAs(undefined, name, input);

function buildDetails(mobile) {
  return {
    name: 'Sample Owner',
    shop_name: 'Sample Own Shop',
    email: 'owner@example.com',
    pan: generateSamplePan(),
    state: 'UP',
    mobile,
  };
}

async function verifyMobile(mobile) {
  await retailer.call('sendMobileOtp', {mobile});
  return retailer.call('verifyMobile', {
    mobile,
    otp: await server.readOtp(mobile),
  });
}

function register(mobile, otp) {
  return callAnonymously('register', {
    ...buildDetails(mobile),
    password: 'a long password',
    otp,
  });
}

async function requestClaimOtp(mobile) {
  await callAnonymously('sendClaimOtp', {mobile});
  return server.readOtp(mobile);
}

async function activateAccount(mobile) {
  await callAnonymously('sendPasswordOtp', {mobile});
  await callAnonymously('resetPassword', {
    mobile,
    otp: await server.readOtp(mobile),
    new_password: 'a new password',
  });
}

function callForRetailer(name, input = {}) {
  return admin.call(name, {
    pin: admin.pin,
    user_id: retailer.id,
    reason: 'Sample reason',
    ...input,
  });
}

describe('an applicant', () => {
  beforeEach(async () => {
    retailer = await server.createUser({kycStatus: 'pending'});
  });

  test('verifies their mobile by OTP', async () => {
    await verifyMobile(retailer.mobile);
    expect((await readUser(retailer)).mobile_verified_at).toBe(
      server.clock.now(),
    );
  });

  test('signs in with a corrected mobile, and frees the mistyped one', async () => {
    await verifyMobile(NEW_MOBILE);
    await register(retailer.mobile);
    expect((await server.auth.getUser(retailer.id)).email).toBe(
      toAuthEmail(NEW_MOBILE),
    );
    expect((await readUser(retailer)).search_tokens).toContain(NEW_MOBILE);
  });

  test("cannot verify one mobile with another's OTP", async () => {
    await retailer.call('sendMobileOtp', {mobile: NEW_MOBILE});
    const input = {
      mobile: retailer.mobile,
      otp: await server.readOtp(NEW_MOBILE),
    };
    expect(await getReason(retailer.call('verifyMobile', input))).toBe(
      'otp_expired',
    );
  });

  test('cannot change a verified mobile', async () => {
    await verifyMobile(retailer.mobile);
    expect(await getReason(verifyMobile(NEW_MOBILE))).toBe('mobile_fixed');
  });

  test("cannot correct their mobile to an approved agent's", async () => {
    const agent = await server.createUser();
    expect(await getReason(verifyMobile(agent.mobile))).toBe(
      'mobile_not_claimable',
    );
  });

  test('loses an unverified mobile to its owner, who gets a new account', async () => {
    const owner = await register(
      retailer.mobile,
      await requestClaimOtp(retailer.mobile),
    );
    expect(await readUser(owner)).toMatchObject({
      name: 'Sample Owner',
      mobile_verified_at: server.clock.now(),
    });
    expect(await readUser(retailer)).toMatchObject({
      status: 'deleted',
      pan: '',
    });
  });

  test('keeps their mobile if a claim has no valid OTP', async () => {
    expect(await getReason(register(retailer.mobile, '000000'))).toBe(
      'otp_expired',
    );
    expect((await readUser(retailer)).status).toBe('active');
  });

  test("keeps a mobile that they verify after a claim's OTP was sent", async () => {
    const otp = await requestClaimOtp(retailer.mobile);
    await verifyMobile(retailer.mobile);
    expect(await getReason(register(retailer.mobile, otp))).toBe(
      'mobile_not_claimable',
    );
  });
});

test.each([
  ['is approved', {}],
  ['has a ledger row', {kycStatus: 'rejected', balancePaise: 100}],
])(
  'an unverified mobile cannot be claimed if its account %s',
  async (_title, options) => {
    const {id, mobile} = await server.createUser(options);
    await server.db.doc(`users/${id}`).update({mobile_verified_at: null});
    expect(await getReason(requestClaimOtp(mobile))).toBe(
      'mobile_not_claimable',
    );
  },
);

test('an OTP alone does not open a registration that has no PIN yet', async () => {
  await register(NEW_MOBILE);
  expect(await getReason(activateAccount(NEW_MOBILE))).toBe(
    'registration_incomplete',
  );
});

describe('an invitation after seven days', () => {
  let invitee;
  beforeEach(async () => {
    distributor = await server.createUser({role: 'distributor'});
    invitee = await distributor.call('addRetailer', buildDetails(NEW_MOBILE));
    server.clock.advance(7 * DAY_MS);
  });

  test('has expired', async () => {
    expect(await getReason(activateAccount(NEW_MOBILE))).toBe(
      'activation_expired',
    );
  });

  test('can be renewed, and its OTP verifies the mobile', async () => {
    await distributor.call('renewInvitation', {user_id: invitee.id});
    await activateAccount(NEW_MOBILE);
    expect((await readUser(invitee)).mobile_verified_at).toBe(
      server.clock.now(),
    );
  });
});

describe("an admin's", () => {
  beforeEach(async () => {
    ({admin, distributor, retailer} = await createNetwork(server));
  });

  const changeMobile = (mobile = NEW_MOBILE) =>
    callForRetailer('changeMobile', {mobile});

  test('reset expires after two days', async () => {
    await callForRetailer('resetCredentials');
    server.clock.advance(2 * DAY_MS);
    expect(await getReason(activateAccount(retailer.mobile))).toBe(
      'activation_expired',
    );
  });

  test('reset can be issued again, and counts as recent from its use', async () => {
    await callForRetailer('resetCredentials');
    server.clock.advance(120 * DAY_MS);
    await callForRetailer('resetCredentials');
    server.clock.advance(DAY_MS);
    await activateAccount(retailer.mobile);
    expect((await readUser(retailer)).recovered_at).toBe(server.clock.now());
  });

  test('reset cannot be renewed by the distributor', async () => {
    await callForRetailer('resetCredentials');
    expect(
      await getReason(
        distributor.call('renewInvitation', {user_id: retailer.id}),
      ),
    ).toBe('already_decided');
  });

  test('change of mobile texts the old number', async () => {
    await changeMobile();
    expect(
      (await server.readDocument(`devSms/${retailer.mobile}`)).purpose,
    ).toBe('mobile_changed');
  });

  test("change of mobile moves the sign-in and ends the agent's sessions", async () => {
    await changeMobile();
    expect((await server.auth.getUser(retailer.id)).email).toBe(
      toAuthEmail(NEW_MOBILE),
    );
    expect(await getReason(retailer.call('getPinStatus', {}))).toBe(
      'session_ended',
    );
  });

  test('repeated change of mobile is audited once', async () => {
    await changeMobile();
    await changeMobile();
    expect(await listAuditRecords(server, retailer)).toMatchObject([
      {action: 'changeMobile'},
    ]);
  });

  test("change to another account's mobile is refused without a text", async () => {
    expect(await getReason(changeMobile(distributor.mobile))).toBe(
      'mobile_taken',
    );
    expect(
      await server.readDocument(`devSms/${retailer.mobile}`),
    ).toBeUndefined();
  });

  test.each(['changeMobile', 'resetCredentials'])(
    '%s queues payouts for one day',
    async name => {
      const fetchQueueReason = async () =>
        (
          await server.callAs(
            {...retailer.claims, pin_epoch: 1},
            'getPayoutTerms',
          )
        ).queue_reason;
      await addOwnPayoutAccount(server.db, retailer);
      await callForRetailer(name, {mobile: NEW_MOBILE});
      expect(await fetchQueueReason()).toBe('recently_recovered');
      server.clock.advance(DAY_MS);
      expect(await fetchQueueReason()).toBeNull();
    },
  );
});
