import {setUpCallFixture} from '@test/support/calls/call-fixture';
import {CALL_TABLE, getCallRow} from '@test/support/calls/call-table';

const OTHER_AGENTS = ['otherRetailer', 'distributor', 'otherDistributor'];
const OTHER_USERS = [...OTHER_AGENTS, 'admin'];
const NON_MANAGERS = ['otherRetailer', 'otherDistributor'];

/** Each callable, its refusal, the users who send another user's valid input, and changes to that input. */
const REFUSED_CALLS = [
  ['acknowledgeTransaction', 'not_found', OTHER_USERS],
  ['reportCash', 'not_found', OTHER_USERS],
  ['undoCashAnswer', 'not_found', OTHER_USERS],
  ['checkTransaction', 'not_found', OTHER_USERS],
  ['getReceiptPdf', 'not_found', OTHER_USERS],
  ['sendReceiptSms', 'not_found', OTHER_USERS],
  ['checkPanApplication', 'not_found', OTHER_USERS],
  ['finishMatmTxn', 'not_found', OTHER_AGENTS],
  ['getBillComplaint', 'not_found', OTHER_USERS],
  ['raiseBillComplaint', 'not_found', OTHER_USERS],
  ['payBill', 'bill_fetch_required', OTHER_AGENTS],
  ['fetchSavedBill', 'not_found', OTHER_AGENTS],
  ['paySavedBill', 'not_found', OTHER_AGENTS],
  ['listSavedAccountPlans', 'not_found', OTHER_AGENTS],
  ['rechargeSavedAccount', 'not_found', OTHER_AGENTS],
  ['getStatementCsvChunk', 'forbidden', NON_MANAGERS],
  ['getStatementPdf', 'forbidden', NON_MANAGERS],

  ['getRemitterMobile', 'not_found', OTHER_USERS],
  ['verifyRemitter', 'otp_expired', OTHER_AGENTS],
  ['checkBeneficiaryName', 'remitter_otp_required', OTHER_AGENTS],
  ['addBeneficiary', 'remitter_otp_required', OTHER_AGENTS],
  ['deleteBeneficiary', 'remitter_otp_required', OTHER_AGENTS],
  ['startRemitterEkyc', 'remitter_otp_required', OTHER_AGENTS],
  ['confirmRemitterEkyc', 'remitter_otp_required', OTHER_AGENTS],
  ['sendRefundOtp', 'not_found', OTHER_USERS],
  ['confirmRefund', 'not_found', OTHER_USERS],
  ['sendTransferOtp', 'remitter_otp_required', OTHER_AGENTS],
  ['sendTransfer', 'remitter_otp_required', OTHER_AGENTS],

  ['getPhoto', 'not_found', NON_MANAGERS],
  ['createTicket', 'not_found', OTHER_AGENTS, {image_url: null}],
  ['createTicket', 'photo_missing', OTHER_AGENTS, {transaction_id: null}],
  ['replyToTicket', 'not_found', OTHER_AGENTS, {image_url: null}],
  ['replyToTicket', 'photo_missing', ['admin']],
  ['markTicketRead', 'not_found', OTHER_AGENTS],
  ['closeTicket', 'not_found', OTHER_AGENTS],

  ['requestTopup', 'photo_missing', OTHER_AGENTS],
  ['getTopupDistributor', 'not_found', OTHER_USERS],
  ['checkTopup', 'not_found', OTHER_USERS],
  ['cancelTopup', 'not_found', OTHER_USERS],
  ['approveTopup', 'forbidden', ['otherDistributor', 'admin']],
  ['sendToRetailer', 'forbidden', ['otherDistributor']],
  ['collectDues', 'not_found', ['otherDistributor']],
  ['undoCollection', 'not_found', ['otherDistributor']],
  ['repayDues', 'not_found', OTHER_AGENTS],
  ['redeemCoupon', 'not_found', OTHER_AGENTS],
  ['savePayoutAccount', 'otp_expired', OTHER_USERS],
  ['cancelPayout', 'not_found', OTHER_USERS],
  ['checkPayout', 'not_found', OTHER_AGENTS],
  ['getPayoutDestination', 'payout_not_claimed', ['otherAdmin']],
  ['releasePayout', 'payout_not_claimed', ['otherAdmin']],
  ['finishPayout', 'payout_not_claimed', ['otherAdmin']],

  ['decideKyc', 'forbidden', ['otherDistributor']],
  ['getPanStanding', 'forbidden', ['otherDistributor']],
  ['rejectShopChange', 'forbidden', ['otherDistributor']],
  ['renewInvitation', 'forbidden', ['otherDistributor']],
  ['requestShopChange', 'photo_missing', OTHER_AGENTS],
  ['saveKycPhoto', 'photo_missing', ['rejectedDistributor']],
  ['setUserStatus', 'forbidden', ['otherDistributor']],
  ['setUserStatus', 'forbidden', ['otherDistributor'], {status: 'active'}],
  ['changePassword', 'password_proof_required', OTHER_USERS],
  ['sendPinOtp', 'password_proof_required', OTHER_USERS],
  ['resetPin', 'password_proof_required', OTHER_USERS],
].flatMap(([name, reason, callerNames, changes]) =>
  callerNames.map(callerName => ({name, reason, callerName, changes})),
);

/** Callables that omit another user's records from their result instead of refusing. */
const FILTERED_CALLS = [
  {
    name: 'getDeletionStatus',
    callerName: 'otherRetailer',
    expected: {is_deleted: false, is_mobile_claimed: false},
  },
  {
    name: 'findTransactions',
    callerName: 'otherRetailer',
    expected: {transactions: [], next_cursor: null},
  },
  {
    name: 'resolveReference',
    callerName: 'otherRetailer',
    expected: {transaction: null},
  },
  {
    name: 'lookUpRemitter',
    callerName: 'otherRetailer',
    expected: expect.objectContaining({remitter: null}),
  },
  {name: 'removeSavedAccount', callerName: 'otherRetailer', expected: null},
  {name: 'getDownlineVolumes', callerName: 'otherDistributor', expected: {}},
];

/** Ids from a partner's catalogue, which no user owns. */
const CATALOGUE_ID_FIELDS = [
  'bank_id',
  'biller_id',
  'circle_id',
  'operator_id',
];

const {fixture, attemptCall} = setUpCallFixture();

function attemptCallAs(callerName, name, changes) {
  return attemptCall(fixture[callerName].claims, name, {
    ...getCallRow(name).buildInput(fixture),
    ...changes,
  });
}

function hasRecordId(input) {
  return Object.keys(input).some(
    field => /_(ids?|url)$/.test(field) && !CATALOGUE_ID_FIELDS.includes(field),
  );
}

test('every callable that takes a record id from a non-admin has an ownership case', () => {
  const testedNames = [...REFUSED_CALLS, ...FILTERED_CALLS].map(
    ({name}) => name,
  );
  const untestedRows = CALL_TABLE.filter(
    ({name, audience, buildInput}) =>
      audience !== 'admins' &&
      hasRecordId(buildInput(fixture)) &&
      !testedNames.includes(name),
  );
  expect(untestedRows).toEqual([]);
});

test.each(REFUSED_CALLS)(
  "$name refuses $callerName another user's record with $reason (row $#)",
  async ({name, reason, callerName, changes}) => {
    expect(await attemptCallAs(callerName, name, changes)).toMatchObject({
      refusal: {reason},
      writes: [],
    });
  },
);

test.each(FILTERED_CALLS)(
  "$name returns none of the owner's records to $callerName",
  async ({name, callerName, expected}) => {
    expect((await attemptCallAs(callerName, name)).result).toEqual(expected);
  },
);

test('a distributor cannot decide a top-up that their retailer paid to the company', async () => {
  expect(
    await attemptCallAs('distributor', 'approveTopup', {
      topup_id: fixture.qrTopup.id,
    }),
  ).toEqual({refusal: {reason: 'forbidden'}, writes: []});
});

test("a distributor cannot fetch their retailer's ticket photo", async () => {
  const {refusal} = await attemptCallAs('distributor', 'getPhoto', {
    photo_id: fixture.ticketPhotoId,
  });
  expect(refusal).toEqual({reason: 'not_found'});
});
