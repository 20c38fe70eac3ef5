import {randomUUID} from 'node:crypto';

import {HOUR_MS} from '@contract';
import {prepareBillPayment} from '@dev/seed/bills.seed';
import {buildCardWithdrawalInput} from '@dev/seed/micro-atm.seed';
import {buildPanInput} from '@dev/seed/pan.seed';
import {addOwnPayoutAccount} from '@dev/seed/payouts.seed';
import {
  addSampleBeneficiary,
  buildTransferInput,
  verifySampleRemitter,
} from '@dev/seed/transfer.seed';
import {
  addPayoutAccount,
  buildConfirmation,
  buildDepositInput,
  requestSamplePayout,
} from '@dev/seed/wallet.seed';
import {Refusal} from '@server/core/refusal';
import {requeryTransaction} from '@server/money/payments/requery';

import {ensureCompanyUpiAddress} from '../company-upi';
import {createIdToken, TOKEN_CLOCK_TIME} from '../id-token';
import {createManualClock} from '../manual-clock';
import {createNetwork} from '../network';
import {uploadNoisePhoto} from '../noise-photo';
import {createStuckPayout} from '../payouts';
import {raiseSampleAlert} from '../risk-alerts';
import {fetchAllDocuments} from '../server-helpers';
import {closeTestServer, createTestServer} from '../test-server';
import {buildCompanyEntryInput} from './company-calls';
import {createDuesRecords} from './dues-calls';
import {createIdentityRecords} from './identity-calls';
import {createPartnerRecords} from './partner-calls';
import {createSavedAccountRecords} from './saved-account-calls';
import {startWriteRecorder} from './write-recorder';

export const REMITTER_MOBILE = '8200000001';
export const NEW_MOBILE = '8200000002';
export const NEW_ACCOUNT = {account_no: '000022225678', ifsc: 'SBIN0001234'};

export function buildTicketInput() {
  return {
    client_ref: randomUUID(),
    subject: 'Sample subject',
    category: 'other',
    body: 'Sample message',
  };
}

/** The accounts that `CALL_TABLE` refers to. */
export async function createFixtureUsers(server) {
  const {
    admin,
    distributor,
    retailer: owner,
  } = await createNetwork(server, {balancePaise: 5_000_000});
  return {
    owner,
    distributor,
    admin,
    otherRetailer: await server.createUser({
      parentId: distributor.id,
      balancePaise: 5_000_000,
    }),
    otherDistributor: await server.createUser({
      role: 'distributor',
      balancePaise: 5_000_000,
    }),
    otherAdmin: await server.createUser({role: 'admin'}),
    // The target of calls that disable an Auth user, which a rollback does not undo.
    managedRetailer: await server.createUser({parentId: distributor.id}),
    emptyRetailer: await server.createUser(),
    pendingRetailer: await server.createUser({
      parentId: distributor.id,
      kycStatus: 'pending',
    }),
    rejectedDistributor: await server.createUser({
      role: 'distributor',
      kycStatus: 'rejected',
    }),
  };
}

/** A remitter, a beneficiary, and a transfer that has been pending long enough to be in review. */
async function createTransferRecords(server, owner) {
  const remitter = await verifySampleRemitter(
    server.db,
    owner,
    REMITTER_MOBILE,
  );
  const beneficiary = await addSampleBeneficiary(owner, remitter.id);
  await server.setPartnerSwitch(owner, 'next_transfer_outcome', 'pending');
  const {transaction} = await owner.call(
    'sendTransfer',
    buildTransferInput(owner, beneficiary.id),
  );
  server.clock.advance(HOUR_MS);
  await requeryTransaction(server.dependencies, transaction);
  return {
    remitter,
    beneficiary,
    transaction,
    ...(await createPartnerRecords(server, owner, beneficiary)),
  };
}

async function createWalletRecords(server, {owner, admin}) {
  await ensureCompanyUpiAddress(server.db);
  await addOwnPayoutAccount(server.db, owner);
  const stuckPayout = await createStuckPayout(server, owner, 10_000);
  await addPayoutAccount(server.db, owner);
  const claimedPayout = await requestSamplePayout(owner, 10_000);
  await admin.call('claimPayout', {payout_id: claimedPayout.id});
  const slipPhotoId = await uploadNoisePhoto(owner, 'slip');
  return {
    claimedPayout,
    stuckPayout,
    slipPhotoId,
    unclaimedPayout: await requestSamplePayout(owner, 20_000),
    topup: await owner.call('requestTopup', {
      ...buildDepositInput(),
      slip_url: slipPhotoId,
    }),
    qrTopup: await owner.call('requestTopup', {
      client_ref: randomUUID(),
      mode: 'online',
      amount_paise: 50_000,
    }),
    companyEntry: await admin.call(
      'recordCompanyEntry',
      buildCompanyEntryInput(admin),
    ),
    coupon: await admin.call('issueCoupon', {
      ...buildConfirmation(admin),
      user_id: owner.id,
      value_paise: 10_000,
      valid_day_count: 30,
    }),
  };
}

async function createServiceRecords(owner) {
  return {
    paidBill: (await owner.call('payBill', await prepareBillPayment(owner)))
      .transaction,
    billPayment: await prepareBillPayment(owner),
    cardWithdrawal: (await owner.call('matmTxn', buildCardWithdrawalInput()))
      .transaction,
    panApplicationId: (await owner.call('submitPan', buildPanInput(owner.pin)))
      .transaction.id,
    ticket: await owner.call('createTicket', buildTicketInput()),
    ticketPhotoId: await uploadNoisePhoto(owner, 'ticket'),
  };
}

/** A password proof, and one unused OTP for each purpose. */
async function createCredentials(server, owner) {
  const fetchOtp = async (name, input, mobile = owner.mobile) => {
    await owner.call(name, input);
    return server.readOtp(mobile);
  };
  const passwordProof = createIdToken(server, owner.id);
  const {holder_name} = await owner.call('verifyPayoutAccount', NEW_ACCOUNT);
  return {
    passwordProof,
    verifiedAccount: {
      ...NEW_ACCOUNT,
      holder_name,
      otp: await server.readOtp(owner.mobile),
    },
    passwordOtp: await fetchOtp('sendPasswordOtp', {
      mobile: owner.mobile,
    }),
    pinOtp: await fetchOtp('sendPinOtp', {
      password_proof: passwordProof,
    }),
    remitterOtp: await fetchOtp(
      'sendRemitterOtp',
      {mobile: NEW_MOBILE},
      NEW_MOBILE,
    ),
  };
}

/** The records of the business of `users.owner`, who may be a distributor. It advances the manual clock by one hour. */
export async function createAgentRecords(server, users) {
  return {
    ...(await createTransferRecords(server, users.owner)),
    ...(await createWalletRecords(server, users)),
    ...(await createServiceRecords(users.owner)),
    ...(await createSavedAccountRecords(server, users.owner)),
  };
}

/** The records that `CALL_TABLE` refers to. It advances the manual clock by one hour. */
export async function createFixtureRecords(server, users) {
  return {
    ...(await createDuesRecords(users)),
    ...(await createAgentRecords(server, users)),
    ...(await createIdentityRecords(server, users)),
    riskAlertId: await raiseSampleAlert(server, users.owner),
    ...(await createCredentials(server, users.owner)),
  };
}

/** Gives a test file one project in which every callable can succeed. All records belong to `owner`. */
export function setUpCallFixture() {
  const server = createTestServer(createManualClock(TOKEN_CLOCK_TIME));
  const fixture = {server};
  let recorder;

  beforeAll(async () => {
    await server.seedSlabs();
    const users = await createFixtureUsers(server);
    Object.assign(fixture, users, await createFixtureRecords(server, users));
  });
  // Started after every `beforeAll`, so that a file can add its own users to the baseline.
  beforeEach(async () => {
    recorder ??= startWriteRecorder(server, await fetchAllDocuments(server.db));
  });
  afterAll(() => {
    recorder?.stop();
    return closeTestServer(server);
  });

  /**
   * Runs one call and rolls its writes back. Returns its `result` or its `refusal`
   * details, and its `writes`. An internal error is thrown. Calls must not overlap.
   */
  async function attemptCall(claims, name, input) {
    try {
      const result = await server.callAs(claims, name, input);
      return {result, refusal: null, writes: recorder.listWrites()};
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return {refusal: error.details, writes: recorder.listWrites()};
    } finally {
      await recorder.rollBack();
    }
  }

  return {fixture, attemptCall};
}
