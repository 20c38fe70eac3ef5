import {CALL_NAMES, MINUTE_MS} from '@contract';
import {setUpCallFixture} from '@test/support/calls/call-fixture';
import {CALL_TABLE, getCallRow} from '@test/support/calls/call-table';
import {getRefusal} from '@test/support/test-server';

const INVALID_SESSIONS = {
  anonymous: 'unauthenticated',
  noUserDocument: 'unauthenticated',
  staleEpoch: 'session_ended',
  revokedPassword: 'session_ended',
  deleted: 'session_ended',
  disabled: 'account_disabled',
  locked: 'locked',
};
const UNVERIFIED_SESSIONS = {
  ...INVALID_SESSIONS,
  passwordOnly: 'pin_required',
  passwordOnlyAdmin: 'pin_required',
  adminWithoutClaim: 'forbidden',
};
const RETAILERS = {
  retailer: 'forbidden',
  pendingRetailer: 'forbidden',
  retailerWithAdminClaim: 'forbidden',
};

/** For each audience of `CALL_TABLE`, the callers that it refuses and why. All others are admitted. */
const EXPECTED_REFUSALS = {
  anyone: {},
  signedIn: INVALID_SESSIONS,
  verified: UNVERIFIED_SESSIONS,
  agents: {
    ...UNVERIFIED_SESSIONS,
    pendingRetailer: 'kyc_required',
    rejectedDistributor: 'kyc_required',
    admin: 'forbidden',
  },
  distributors: {
    ...UNVERIFIED_SESSIONS,
    ...RETAILERS,
    rejectedDistributor: 'kyc_required',
    admin: 'forbidden',
  },
  managers: {
    ...UNVERIFIED_SESSIONS,
    ...RETAILERS,
    rejectedDistributor: 'kyc_required',
  },
  admins: {
    ...UNVERIFIED_SESSIONS,
    ...RETAILERS,
    rejectedDistributor: 'forbidden',
    distributor: 'forbidden',
  },
};

const PIN_CALL_NAMES = [
  'adjustWallet',
  'approveAeps',
  'approveMatchedTopups',
  'approveTopup',
  'cancelCompanyEntry',
  'changeMobile',
  'collectDues',
  'decidePayoutName',
  'deleteAccount',
  'deleteSlab',
  'finishPayout',
  'importAgents',
  'issueCoupon',
  'moveRetailer',
  'payBill',
  'paySavedBill',
  'promoteToDistributor',
  'recharge',
  'rechargeSavedAccount',
  'recordCompanyEntry',
  'repayDues',
  'repayEarnings',
  'requestPayout',
  'resetCredentials',
  'resetPassword',
  'resolvePayoutReview',
  'resolveReview',
  'saveSlab',
  'sendToRetailer',
  'sendTransfer',
  'setAepsDailyLimit',
  'setAgentHold',
  'setNotice',
  'setPin',
  'setPriorTax',
  'setServicePaused',
  'setSweep',
  'submitPan',
  'undoCollection',
  'updateSettings',
  'verifyPin',
];

const {fixture, attemptCall} = setUpCallFixture();
let claimsByCaller;

/** The claims of a session that began before `changes` were made to its user. */
async function createChangedUserClaims(changes) {
  const {id, claims} = await fixture.server.createUser({role: 'distributor'});
  await fixture.server.db.doc(`users/${id}`).update(changes);
  return claims;
}

beforeAll(async () => {
  const {server, owner, admin} = fixture;
  const later = server.clock.now() + MINUTE_MS;
  const staleEpoch = await createChangedUserClaims({
    pin_epoch: 1,
    sessions_revoked_at: later,
  });
  claimsByCaller = {
    anonymous: undefined,
    noUserDocument: {...admin.claims, uid: 'noUserDocument'},
    staleEpoch,
    revokedPassword: {...staleEpoch, pin_epoch: undefined},
    deleted: await createChangedUserClaims({status: 'deleted'}),
    disabled: await createChangedUserClaims({status: 'disabled'}),
    locked: await createChangedUserClaims({locked_until: later}),
    passwordOnly: {...owner.claims, pin_epoch: undefined},
    passwordOnlyAdmin: {...admin.claims, pin_epoch: undefined},
    adminWithoutClaim: {...admin.claims, admin: undefined},
    retailerWithAdminClaim: {...owner.claims, admin: true},
    retailer: owner.claims,
    pendingRetailer: fixture.pendingRetailer.claims,
    distributor: fixture.distributor.claims,
    rejectedDistributor: fixture.rejectedDistributor.claims,
    admin: admin.claims,
  };
});

test.each(CALL_NAMES)(
  '%s refuses exactly the callers outside its audience',
  async name => {
    const reasonsByCaller = await Promise.all(
      Object.entries(claimsByCaller).map(async ([callerName, claims]) => {
        const {reason} = await getRefusal(
          fixture.server.callAs(claims, name, 'not an object'),
        );
        return [callerName, reason];
      }),
    );
    // Access is checked before input, so `invalid_input` means that the caller was admitted.
    const refusals = Object.fromEntries(
      reasonsByCaller.filter(([, reason]) => reason !== 'invalid_input'),
    );
    expect(refusals).toEqual(EXPECTED_REFUSALS[getCallRow(name).audience]);
  },
);

test.each(CALL_TABLE)(
  '$name accepts a valid input from $callerName (row $#)',
  async ({name, callerName, buildInput}) => {
    const {refusal} = await attemptCall(
      fixture[callerName].claims,
      name,
      buildInput(fixture),
    );
    expect(refusal).toBeNull();
  },
);

describe('the PIN', () => {
  test('is carried by exactly the listed callables', () => {
    const names = CALL_NAMES.filter(
      name => 'pin' in getCallRow(name).buildInput(fixture),
    );
    expect(names.sort()).toEqual(PIN_CALL_NAMES);
  });

  test.each(PIN_CALL_NAMES)(
    'if wrong, is counted and stops %s before any write',
    async name => {
      const {callerName, buildInput} = getCallRow(name);
      const input = {...buildInput(fixture), pin: '0000', current_pin: '0000'};
      expect(
        await attemptCall(fixture[callerName].claims, name, input),
      ).toEqual({refusal: {reason: 'wrong_pin', tries_left: 4}, writes: []});
    },
  );
});
