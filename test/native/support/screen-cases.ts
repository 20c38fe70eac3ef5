import {addPrivateRates} from '@contract';

import {duesPair} from './sample-dues';
import * as records from './sample-records';
import {savedAccount} from './sample-saved-accounts';

const sender = {
  remitterId: 'remitter',
  mobile: '9000000003',
  remainingPaise: 2_500_000,
  needsTransferOtp: false,
};
const beneficiary = {
  ...records.bankAccount,
  id: 'beneficiary',
  name: 'Sample Beneficiary',
  verified: true,
};
const bill = {
  id: 'bill',
  customer_name: 'Sample Customer',
  bill_number: '1001',
  due_paise: 84_000,
  due_date: '2027-01-31',
  amount_rule: 'exact',
};
const billHistory = {
  part_payments: [],
  remaining_paise: null,
  unmatched_payments: [],
};
const account = {
  biller_id: records.biller.id,
  values: ['1234567890'],
  customer_mobile: sender.mobile,
};
const userParams = {userId: 'retailer'};
const transactionParams = {transactionId: records.transaction.id};
const payoutParams = {payoutId: records.payout.id};

/** Every route: text that its screen shows once loaded, and its params. */
export const SCREEN_CASES = {
  SignIn: ['Sign in'],
  Register: ['Register'],
  ResetPassword: ['OTP', {mobile: '9000000001', isFirstSignIn: false}],

  Dashboard: ['Sample'],
  Transactions: ['Success'],
  Receipt: ['Sample Beneficiary', transactionParams],
  Reports: ['₹1,000'],
  DayClose: ['₹8,660'],
  Profile: ['Sample'],
  ContactDetails: ['Email'],
  ChangePassword: ['password'],
  ChangePin: ['PIN'],
  DeleteAccount: ['Delete'],

  Unfinished: ['is being checked'],
  Aeps: ['Aadhaar number'],
  Enrolment: ['You are registered', {service: 'aeps_cw'}],
  Transfer: ['mobile'],
  AddBeneficiary: ['IFSC', {sender}],
  TransferAmount: ['Sample Beneficiary', {sender, beneficiary}],
  MicroAtm: ['reader'],
  Recharge: ['Mobile number'],
  Dth: ['DTH'],
  Bills: ['Electricity'],
  Billers: ['Sample Power', {category: 'electricity'}],
  BillAccount: ['Consumer number', {biller: records.biller}],
  BillComplaint: ['What happened', transactionParams],
  BillPayment: [
    '₹840',
    {biller: records.biller, account, bill, history: billHistory},
  ],
  SavedAccounts: ['XXXX 7890', {service: 'bill'}],
  SavedBill: ['Pay bill', {account: savedAccount}],
  SavedRecharge: ['Recharge ₹299', {service: 'dth', account: savedAccount}],
  Pan: ['Sample Customer'],
  PanForm: ['name', {kind: 'new', draftId: 'sample-draft'}],
  PanApplication: ['Sample Customer', {application: records.panApplication}],
  Wallet: ['₹1,010'],
  Topup: ['Amount'],
  TopupDetails: ['sample@upi', {topupId: records.qrTopup.id}],
  Payout: ['Sample Bank'],
  PayoutAccount: ['IFSC'],
  PayoutSweep: ['Keep in wallet'],
  PayoutDetails: ['₹2,500', payoutParams],
  Tax: ['₹20,000'],
  RateCard: ['0.4%'],
  Certificate: ['KSAMPLE0003'],
  Devices: ['scanner'],
  Support: ['Sample subject'],
  NewTicket: ['₹1,000', transactionParams],
  Ticket: ['Sample message', {ticketId: records.ticket.id}],
  Messaging: ['Chat', {url: 'https://example.com/chat'}],
  VerifyMobile: ['Send OTP'],
  KycPhotos: ['PAN card'],
  KycResubmit: ['KYC'],

  Downline: ['Sample Retailer'],
  SendMoney: ['Sample Retailer'],
  SendAmount: ['₹4,321', userParams],
  Dues: ['Sample Borrower Store'],
  DuesDetails: ['Given on credit', {pair: duesPair}],
  DuesPayment: ['₹4,321', {pair: duesPair}],
  Earnings: ['Sample Retailer'],
  AddRetailer: ['Shop name'],
  Retailer: ['Sample Retailer', userParams],
  Approvals: ['₹5,000'],
  KycReview: ['Sample Applicant', {userId: 'applicant'}],
  TopupReview: ['₹5,000', {topupId: records.manualTopup.id}],

  AdminConsole: ['Audit log'],
  AdminUsers: ['Sample Retailer'],
  AdminUser: ['₹7,654', userParams],
  AdminAdjustment: ['₹7,654', userParams],
  AdminWalletHistory: ['₹1,010', userParams],
  AdminSharedPans: ['No PAN is shared'],
  AdminTax: ['₹432.10'],
  AdminUserTax: ['TDS deducted', userParams],
  AdminPriorTax: ['Commission outside the app', {...userParams, year: 2026}],
  AdminDebts: ['Nobody owes'],
  AdminRiskAlerts: ['Cash amount split up'],
  AdminRiskAlert: ['XXXX 2346', {alertId: 'alert'}],
  AdminReviews: ['₹1,000'],
  AdminReferenceSearch: ['reference'],
  AdminTransaction: ['KSAMPLE0001', transactionParams],
  AdminSlabs: ['0.4%'],
  AdminSlabForm: [
    'Percent',
    {service: 'dmt', slab: addPrivateRates(records.slab)},
  ],
  AdminServices: ['Micro ATM'],
  AdminSettings: ['Company name'],
  AdminAudit: ['Sample reason'],
  AdminPayouts: ['₹2,500'],
  AdminPayout: ['₹2,500', payoutParams],
  AdminCoupons: ['₹150'],
  IssueCoupon: ['coupon'],
  AdminTickets: ['Sample subject'],
  BankStatement: ['Choose file'],
  AdminPartnerReport: ['Choose file'],
  AdminAgentImport: ['Get the template'],
  AdminCompany: ['₹1.53'],
  AdminBalances: ['₹8,500'],
  AdminCompanyEntry: ['Kind of entry', {partnerIds: ['sample-bank']}],
  AdminNotice: ['Show it for'],
  AdminBooks: ['321'],
};
