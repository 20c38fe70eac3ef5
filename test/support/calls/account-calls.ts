import {randomUUID} from 'node:crypto';

import {istDay} from '@contract';
import {SAMPLE_DOCUMENT} from '@dev/seed/pan.seed';
import {buildConfirmation, buildDepositInput} from '@dev/seed/wallet.seed';

import {buildTicketInput, NEW_ACCOUNT, NEW_MOBILE} from './call-fixture';

export const KYC_DETAILS = {
  name: 'Sample Applicant',
  shop_name: 'Sample Shop',
  email: 'applicant@example.com',
  pan: 'ABCPD1234Z',
  state: 'UP',
};
const NEW_PASSWORD = 'a new password';

function buildStatementInput({owner, transaction}) {
  const day = istDay(transaction.created_at);
  return {
    user_id: owner.id,
    from_day: day,
    to_day: day,
    service: 'dmt',
    language: 'en',
  };
}

function buildStatementCursor({transaction}) {
  return {
    created_at: transaction.created_at + 1,
    transaction_id: transaction.id,
    sums: {
      success_count: 1,
      amount_paise: 100_000,
      charge_paise: 1000,
      commission_paise: 300,
      uncounted_paise: 0,
    },
  };
}

/** The rows of `CALL_TABLE` for a user's own account, wallet, records and tickets. */
export const ACCOUNT_CALLS = [
  [
    'register',
    'anyone',
    ({distributor}) => ({
      ...KYC_DETAILS,
      mobile: NEW_MOBILE,
      password: NEW_PASSWORD,
      referral_code: distributor.referralCode,
    }),
  ],
  ['sendPasswordOtp', 'anyone', ({owner}) => ({mobile: owner.mobile})],
  [
    'resetPassword',
    'anyone',
    ({owner, passwordOtp}) => ({
      mobile: owner.mobile,
      otp: passwordOtp,
      pin: owner.pin,
      new_password: NEW_PASSWORD,
    }),
  ],

  ['getPinStatus', 'signedIn'],
  ['setPin', 'signedIn', ({owner}) => ({pin: '7391', current_pin: owner.pin})],
  ['verifyPin', 'signedIn', ({owner}) => ({pin: owner.pin})],
  [
    'sendPinOtp',
    'signedIn',
    ({passwordProof}) => ({password_proof: passwordProof}),
  ],
  [
    'resetPin',
    'signedIn',
    ({passwordProof, pinOtp}) => ({
      password_proof: passwordProof,
      otp: pinOtp,
      new_pin: '7391',
    }),
  ],

  [
    'changePassword',
    'verified',
    ({passwordProof}) => ({
      password_proof: passwordProof,
      new_password: NEW_PASSWORD,
    }),
  ],
  ['resubmitKyc', 'verified', () => KYC_DETAILS, 'rejectedDistributor'],
  ['listDeletionBlockers', 'verified'],
  [
    'deleteAccount',
    'verified',
    ({emptyRetailer}) => buildConfirmation(emptyRetailer),
    'emptyRetailer',
  ],
  ['getCertificate', 'agents'],
  ['getCertificatePdf', 'agents', () => ({language: 'en'})],

  [
    'getDayClose',
    'verified',
    ({transaction}) => ({day: istDay(transaction.created_at)}),
  ],
  ['getStatementPdf', 'verified', buildStatementInput],
  [
    'getStatementCsvChunk',
    'verified',
    fixture => ({
      ...buildStatementInput(fixture),
      cursor: buildStatementCursor(fixture),
    }),
  ],

  [
    'uploadPhoto',
    'verified',
    () => ({purpose: 'slip', photo: SAMPLE_DOCUMENT}),
  ],
  ['getPhoto', 'verified', ({slipPhotoId}) => ({photo_id: slipPhotoId})],
  [
    'createTicket',
    'verified',
    ({transaction, ticketPhotoId}) => ({
      ...buildTicketInput(),
      transaction_id: transaction.id,
      image_url: ticketPhotoId,
    }),
  ],
  [
    'replyToTicket',
    'verified',
    ({ticket, ticketPhotoId}) => ({
      client_ref: randomUUID(),
      ticket_id: ticket.id,
      body: 'Sample reply',
      image_url: ticketPhotoId,
    }),
  ],
  ['closeTicket', 'verified', ({ticket}) => ({ticket_id: ticket.id})],

  [
    'requestTopup',
    'agents',
    ({slipPhotoId}) => ({
      ...buildDepositInput(),
      slip_url: slipPhotoId,
      payee: 'company',
    }),
  ],
  ['requestTopup', 'agents', () => ({...buildDepositInput(), mode: 'online'})],
  ['getTopupDistributor', 'verified', ({topup}) => ({topup_id: topup.id})],
  ['checkTopup', 'verified', ({qrTopup}) => ({topup_id: qrTopup.id})],
  ['cancelTopup', 'verified', ({topup}) => ({topup_id: topup.id})],
  [
    'redeemCoupon',
    'agents',
    ({coupon}) => ({client_ref: randomUUID(), code: coupon.code}),
  ],
  ['getPayoutAccount', 'verified'],
  [
    'verifyPayoutAccount',
    'verified',
    () => ({...NEW_ACCOUNT, is_declared_own: true}),
  ],
  ['savePayoutAccount', 'verified', ({verifiedAccount}) => verifiedAccount],
  [
    'requestPayout',
    'verified',
    ({owner}) => ({...buildConfirmation(owner), amount_paise: 30_000}),
  ],
];
