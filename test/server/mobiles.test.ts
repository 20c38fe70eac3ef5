import {DAY_MS, toAuthEmail} from '@contract';
import {addOwnPayoutAccount} from '@dev/seed/payouts.seed';
import {createNetwork, listAuditRecords} from '@test/support/network';
import {registerAgent} from '@test/support/registration';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
const NEW_MOBILE = '8200000001';
let admin, distributor, retailer;

const getReason = async call => (await getRefusal(call)).reason;
const readUser = ({id}) => server.readDocument(`users/${id}`);
const callAnonymously = (name, input) => server.callAs(undefined, name, input);

async function verifyMobile(mobile) {
  await retailer.call('sendMobileOtp', {mobile});
  return retailer.call('verifyMobile', {
    mobile,
    otp: await server.readOtp(mobile),
  });
}

async function requestClaimOtp(mobile) {
  await callAnonymously('sendClaimOtp', {mobile});
  return server.readOtp(mobile);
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
    await registerAgent(server, retailer.mobile);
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
    const owner = await registerAgent(
      server,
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
    expect(
      await getReason(registerAgent(server, retailer.mobile, '000000')),
    ).toBe('otp_expired');
    expect((await readUser(retailer)).status).toBe('active');
  });

  test("keeps a mobile that they verify after a claim's OTP was sent", async () => {
    const otp = await requestClaimOtp(retailer.mobile);
    await verifyMobile(retailer.mobile);
    expect(await getReason(registerAgent(server, retailer.mobile, otp))).toBe(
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

describe("an admin's", () => {
  beforeEach(async () => {
    ({admin, distributor, retailer} = await createNetwork(server));
  });

  const changeMobile = (mobile = NEW_MOBILE) =>
    callForRetailer('changeMobile', {mobile});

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
