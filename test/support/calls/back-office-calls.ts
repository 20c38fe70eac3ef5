import {randomUUID} from 'node:crypto';

import {SAMPLE_COMPANY_SETTINGS} from '@dev/seed/admin.seed';
import {buildConfirmation} from '@dev/seed/wallet.seed';

import {KYC_DETAILS} from './account-calls';
import {NEW_MOBILE} from './call-fixture';

const REASON = 'Sample reason';
const UTR = 'SAMPLE0000000001';

function buildUserActionInput({admin, managedRetailer}) {
  return {pin: admin.pin, user_id: managedRetailer.id, reason: REASON};
}

function buildPayoutIdInput({claimedPayout}) {
  return {payout_id: claimedPayout.id};
}

/** The rows of `CALL_TABLE` for distributors and admins. */
export const BACK_OFFICE_CALLS = [
  ['addRetailer', 'distributors', () => ({...KYC_DETAILS, mobile: NEW_MOBILE})],
  ['getDownlineVolumes', 'distributors', ({owner}) => ({user_ids: [owner.id]})],

  [
    'decideKyc',
    'managers',
    ({pendingRetailer}) => ({
      user_id: pendingRetailer.id,
      decision: 'rejected',
      reason: REASON,
    }),
  ],
  [
    'setUserStatus',
    'managers',
    ({managedRetailer}) => ({
      user_id: managedRetailer.id,
      status: 'disabled',
      reason: REASON,
    }),
  ],
  [
    'setUserStatus',
    'managers',
    ({managedRetailer}) => ({user_id: managedRetailer.id, status: 'active'}),
  ],
  [
    'approveTopup',
    'managers',
    ({distributor, topup}) => ({
      ...buildConfirmation(distributor),
      topup_id: topup.id,
      decision: 'rejected',
      reason: REASON,
    }),
  ],
  [
    'approveTopup',
    'managers',
    ({admin, qrTopup}) => ({
      ...buildConfirmation(admin),
      topup_id: qrTopup.id,
      decision: 'approved',
      utr: UTR,
    }),
    'admin',
  ],

  ['promoteToDistributor', 'admins', buildUserActionInput],
  [
    'moveRetailer',
    'admins',
    fixture => ({
      ...buildUserActionInput(fixture),
      referral_code: fixture.otherDistributor.referralCode,
    }),
  ],
  ['resetCredentials', 'admins', buildUserActionInput],
  [
    'adjustWallet',
    'admins',
    fixture => ({
      ...buildUserActionInput(fixture),
      client_ref: randomUUID(),
      type: 'credit',
      amount_paise: 10_000,
    }),
  ],
  [
    'issueCoupon',
    'admins',
    ({admin, owner}) => ({
      ...buildConfirmation(admin),
      user_id: owner.id,
      value_paise: 10_000,
      valid_day_count: 30,
    }),
  ],

  [
    'saveSlab',
    'admins',
    ({admin}) => ({
      pin: admin.pin,
      slab: {
        service: 'bill',
        min_paise: 100,
        max_paise: 100_000,
        type: 'percent',
        value: 0.5,
        distributor_type: 'flat',
        distributor_value: 20,
        partner_type: 'flat',
        partner_value: 200,
      },
      replaces_min_paise: 100,
      accepted_loss_paise: 320,
    }),
  ],
  [
    'deleteSlab',
    'admins',
    ({admin}) => ({pin: admin.pin, service: 'bill', min_paise: 100}),
  ],
  ['listSlabOperators', 'admins', () => ({service: 'dth'})],
  [
    'updateSettings',
    'admins',
    ({admin}) => ({
      pin: admin.pin,
      changes: {...SAMPLE_COMPANY_SETTINGS, pan_fee_paise: 12_000},
    }),
  ],
  [
    'setServicePaused',
    'admins',
    ({admin}) => ({pin: admin.pin, service: 'dmt', is_paused: true}),
  ],

  ['checkBooks', 'admins', () => ({scope: 'all'})],
  [
    'requeryTransaction',
    'admins',
    ({transaction}) => ({transaction_id: transaction.id}),
  ],
  [
    'resolveReview',
    'admins',
    ({admin, transaction}) => ({
      pin: admin.pin,
      transaction_id: transaction.id,
      expected_status: 'pending',
      resolution: 'mark_failed',
      reason: REASON,
    }),
  ],

  [
    'claimPayout',
    'admins',
    ({unclaimedPayout}) => ({
      payout_id: unclaimedPayout.id,
      is_takeover: false,
    }),
  ],
  ['releasePayout', 'admins', buildPayoutIdInput],
  ['getPayoutDestination', 'admins', buildPayoutIdInput],
  [
    'finishPayout',
    'admins',
    ({admin, claimedPayout}) => ({
      ...buildConfirmation(admin),
      payout_id: claimedPayout.id,
      decision: 'paid',
      is_already_paid: false,
      utr: UTR,
    }),
  ],
  [
    'finishPayout',
    'admins',
    ({admin, claimedPayout}) => ({
      ...buildConfirmation(admin),
      payout_id: claimedPayout.id,
      decision: 'rejected',
      reason: REASON,
    }),
  ],
];
