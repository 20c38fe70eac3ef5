/** What the server holds and answers in these tests. */
import {
  BUSINESS_SETTINGS_ID,
  DEFAULT_BUSINESS_SETTINGS,
  getDailyTotalsId,
  istDay,
  SERVICES,
} from '@contract';

import {COMPANY_CALL_RESULTS, COMPANY_COLLECTIONS} from './sample-company';
import {DUES_COLLECTIONS} from './sample-dues';
import {EARNINGS_COLLECTIONS} from './sample-earnings';
import * as records from './sample-records';
import {riskAlert} from './sample-risk';
import {SAVED_ACCOUNT_CALL_RESULTS} from './sample-saved-accounts';
import {tdsReport} from './sample-tax';

const {createdAt} = records;
const today = istDay(Date.now());
const totals = {
  count: 1,
  amount_paise: 100_000,
  charge_paise: 1000,
  commission_paise: 400,
};
const pendingCash = {count: 0, total_paise: 0};

function addDistributorCopy(record) {
  return [record, {...record, id: `${record.id}_copy`, user_id: 'distributor'}];
}

/** Documents by collection path. */
export const COLLECTIONS = {
  ...COMPANY_COLLECTIONS,
  ...EARNINGS_COLLECTIONS,
  ...DUES_COLLECTIONS,
  audit: [
    {
      id: 'audit',
      actor_id: 'admin',
      action: 'resetCredentials',
      user_id: 'retailer',
      target_id: null,
      reason: 'Sample reason',
      details: {},
      at: createdAt,
    },
  ],
  booksChecks: [
    {
      id: 'check',
      scope: 'all',
      started_at: createdAt,
      is_finished: true,
      wallet_count: 321,
      violation_count: 0,
      violations: [],
    },
  ],
  coupons: [records.coupon],
  dailyTotals: records.users.map(({id}) => ({
    id: getDailyTotalsId(id, today),
    user_id: id,
    day: today,
    services: {dmt: {success: totals}},
  })),
  ledger: addDistributorCopy(records.ledgerEntry),
  panApplications: addDistributorCopy(records.panApplication),
  partnerAlerts: [],
  payouts: [records.payout],
  riskAlerts: [riskAlert],
  settings: [
    {
      ...DEFAULT_BUSINESS_SETTINGS,
      id: BUSINESS_SETTINGS_ID,
      company_upi_address: 'sample@upi',
      messaging_url: 'https://example.com/chat',
    },
  ],
  slabs: [{...records.slab, id: 'slab'}],
  sweeps: [],
  tickets: addDistributorCopy(records.ticket),
  'tickets/ticket/messages': [records.ticketMessage],
  topups: [records.manualTopup, records.qrTopup],
  transactions: addDistributorCopy(records.transaction),
  users: records.users,
  wallets: records.users.map(({id}) => ({
    id,
    user_id: id,
    balance_paise: 765_400,
    held_paise: 0,
    debt_paise: 0,
    debt_transaction_ids: [],
    last_seq: 1,
    open_item_count: 0,
    closure: null,
    cancelled_refs: [],
    updated_at: createdAt,
  })),
};

/** Results by callable name. */
export const CALL_RESULTS = {
  ...COMPANY_CALL_RESULTS,
  ...SAVED_ACCOUNT_CALL_RESULTS,
  checkTopup: records.qrTopup,
  sendReceiptSms: {},
  lookUpIfsc: {bank_name: 'Sample Bank', status: 'listed'},
  getAepsSetup: {
    banks: [{id: '607094', name: 'Sample Bank'}],
    steps: {
      agent_daily_fingerprint: false,
      aeps_customer_mobile: false,
      aeps_otp_above_paise: null,
      remitter_id_document: false,
      transfer_otp: false,
    },
    needs_agent_fingerprint: false,
  },
  getBillComplaint: {complaint: null},
  getBillSystem: {marks: null, takes_complaints: true},
  getBiller: records.biller,
  getCapabilities: {services: SERVICES},
  getCertificate: {
    user_id: 'retailer',
    number: 'KSAMPLE0003',
    issued_at: createdAt,
  },
  reportCash: {},
  getDayClose: {
    day: today,
    generated_at: createdAt,
    cash_in_paise: 101_000,
    cash_out_paise: 0,
    drawer_change_paise: 101_000,
    opening_paise: 866_000,
    movements: {payment: -101_000, commission: 400},
    closing_paise: 765_400,
    pending: {payments: pendingCash, withdrawals: pendingCash},
  },
  getDownlineVolumes: {retailer: 100_000, applicant: 0},
  getPayoutAccount: {account: records.bankAccount},
  getPayoutHolder: {
    holder: {holder_name: 'SAMPLE HOLDER', name_status: 'unconfirmed'},
  },
  getPayoutTerms: {queue_reason: null, instant_left_paise: 10_000_000},
  getPhoto: {base64: '/9j/2Q=='},
  getPinStatus: {has_pin: true},
  getRechargeCatalogue: {
    operators: [
      {id: 'mobile', name: 'Sample Mobile', service: 'recharge'},
      {
        id: 'dish',
        name: 'Sample Dish',
        service: 'dth',
        subscriber_id_rule: records.fieldRule,
      },
    ],
    circles: [{id: 'maharashtra', name: 'Maharashtra'}],
  },
  getRemitterMobile: {mobile: '8123456789'},
  getTdsReport: tdsReport,
  getTopupDistributor: {
    distributor: {
      name: 'Sample Distributor',
      shop_name: 'Sample Distributor Store',
      mobile: '9000000002',
    },
  },
  getPanStanding: {is_taken: false, is_restricted: false},
  listDeletionBlockers: {blockers: [], warnings: []},
  searchBillers: {billers: [records.biller], match_count: 1},
  sendPinOtp: {mobile: '9000000001'},
  sendTransfer: {transaction: records.transaction},
  verifyPin: {token: 'sample-custom-token'},
};
