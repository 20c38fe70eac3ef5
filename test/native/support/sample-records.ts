/** One record of each kind. The retailer owns them, and the distributor is the retailer's parent. */
import {DAY_MS, HOUR_MS} from '@contract';

export const createdAt = Date.now() - HOUR_MS;

function createUser(id, name, fields) {
  return {
    id,
    name,
    role: id,
    shop_name: `${name} Store`,
    mobile: '9000000001',
    email: `${id}@example.com`,
    pan: 'ABCPE1234F',
    state: 'MH',
    parent_id: null,
    referral_code: null,
    search_tokens: ['sample'],
    kyc_status: 'approved',
    kyc_reason: null,
    kyc_submitted_at: createdAt,
    kyc_decided_by_role: null,
    kyc_approval: {
      name,
      shop_name: `${name} Store`,
      state: 'MH',
      approved_at: createdAt,
    },
    mobile_verified_at: null,
    pan_photo_id: null,
    shop_photo_id: null,
    shop_change_status: null,
    has_shared_pan: false,
    activation: null,
    recovered_at: null,
    deletion_blocker: null,
    pin_fail_count: 0,
    pin_epoch: 1,
    sessions_revoked_at: null,
    locked_until: null,
    status: 'active',
    status_set_by_role: null,
    created_at: createdAt,
    ...fields,
  };
}

export const users = [
  createUser('admin', 'Sample Admin', {}),
  createUser('distributor', 'Sample Distributor', {referral_code: 'SAMPLE23'}),
  createUser('retailer', 'Sample Retailer', {parent_id: 'distributor'}),
  createUser('newRetailer', 'Sample Newcomer', {role: 'retailer'}),
  createUser('applicant', 'Sample Applicant', {
    role: 'retailer',
    parent_id: 'distributor',
    kyc_status: 'pending',
  }),
];

const ownership = {user_id: 'retailer', created_at: createdAt};
const undecided = {
  status: 'pending',
  utr: null,
  reason: null,
  decision_ref: null,
  decided_at: null,
};

export const bankAccount = {
  bank_name: 'Sample Bank',
  ifsc: 'SBIN0000001',
  account_last4: '4321',
};

export const transaction = {
  ...ownership,
  id: 'transaction',
  service: 'dmt',
  amount_paise: 100_000,
  charge_paise: 1000,
  commission_paise: 400,
  status: 'success',
  customer_ref: '4321',
  provider_ref: 'SAMPLE0001',
  client_ref: '00000000-0000-4000-8000-000000000001',
  reference: 'KSAMPLE0001',
  payload: {
    beneficiary_name: 'Sample Beneficiary',
    bank_name: 'Sample Bank',
    transfer_mode: 'IMPS',
  },
  failure: null,
  allowance: null,
  card_decision: null,
  send_by: createdAt,
  next_check_at: null,
  in_review: true,
  review_reason: 'reversed_after_success',
  needs_follow_up: true,
  cash_paise: 101_000,
  cash_at: createdAt,
  acknowledged_at: null,
  previous_cash: null,
  settled_at: createdAt,
  updated_at: createdAt,
};

export const ledgerEntry = {
  id: 'entry',
  user_id: 'retailer',
  seq: 1,
  type: 'debit',
  amount_paise: 101_000,
  reason: 'txn',
  ref_type: 'transaction',
  ref_id: transaction.id,
  service: 'dmt',
  balance_after_paise: 765_400,
  at: createdAt,
};

export const manualTopup = {
  ...ownership,
  ...undecided,
  id: 'manual',
  amount_paise: 500_000,
  mode: 'manual',
  utr: '123456789012',
  slip_url: 'photo',
  qr: null,
  approver_id: 'distributor',
  decided_by: null,
  closed_as: null,
  next_check_at: null,
};

export const qrTopup = {
  ...manualTopup,
  id: 'online',
  mode: 'online',
  utr: null,
  slip_url: null,
  approver_id: null,
  qr: {
    reference: 'KSAMPLE0002',
    upi_address: 'sample@upi',
    upi_link: 'upi://pay?pa=sample@upi&am=5000.00&tr=KSAMPLE0002',
    is_tracked: true,
    is_paid: false,
    expires_at: createdAt + DAY_MS,
  },
};

export const payout = {
  ...ownership,
  ...undecided,
  ...bankAccount,
  id: 'payout',
  amount_paise: 250_000,
  claimed_by: null,
  claimed_at: null,
  was_taken_over: false,
  queue_reason: 'name_unconfirmed',
};

export const coupon = {
  id: 'coupon',
  code: 'SAMPLE45',
  value_paise: 15_000,
  assigned_to: 'retailer',
  status: 'active',
  expires_at: createdAt + DAY_MS,
  redemption_ref: null,
  redeemed_at: null,
  created_at: createdAt,
};

export const panApplication = {
  ...ownership,
  id: transaction.id,
  kind: 'new',
  applicant_name: 'Sample Customer',
  status: 'processing',
  ack_no: '881030100000001',
  documents: ['photo'],
  rejection_reason: null,
  payment_status: 'success',
  payment_failure: null,
  checked_at: createdAt,
  next_check_at: null,
};

export const ticket = {
  ...ownership,
  id: 'ticket',
  subject: 'Sample subject',
  category: 'transaction',
  status: 'open',
  transaction_id: transaction.id,
  message_count: 1,
  updated_at: createdAt,
};

export const ticketMessage = {
  id: 'message',
  ticket_id: ticket.id,
  author_id: 'retailer',
  body: 'Sample message',
  image_url: 'photo',
  seq: 1,
  at: createdAt,
};

export const fieldRule = {
  is_numeric: true,
  is_optional: false,
  min_length: 10,
  max_length: 10,
  pattern: null,
};

export const biller = {
  id: 'biller',
  name: 'Sample Power',
  category: 'electricity',
  state: 'MH',
  fields: [{...fieldRule, name: 'Consumer number'}],
  fetch_mode: 'mandatory',
  amount_rule: 'exact',
};

export const slab = {
  service: 'dmt',
  min_paise: 10_000,
  max_paise: 500_000,
  type: 'percent',
  value: 0.4,
};
