import {buildWithdrawalInput, SAMPLE_AADHAAR} from '@dev/seed/aeps.seed';
import {buildBillAccount} from '@dev/seed/bills.seed';
import {buildCardWithdrawalInput} from '@dev/seed/micro-atm.seed';
import {buildPanCorrectionInput, buildPanInput} from '@dev/seed/pan.seed';
import {buildTransferInput} from '@dev/seed/transfer.seed';
import {buildConfirmation} from '@dev/seed/wallet.seed';

import {NEW_ACCOUNT, NEW_MOBILE, REMITTER_MOBILE} from './call-fixture';

const SUBSCRIBER = {
  service: 'recharge',
  number: NEW_MOBILE,
  operator_id: 'jio',
  circle_id: 'maharashtra',
};
const ID_DOCUMENT = {
  type: 'aadhaar',
  number: SAMPLE_AADHAAR,
  birth_date: '1990-08-15',
  address: '1 Sample Street',
};

function buildAepsInput() {
  return {
    ...buildWithdrawalInput(),
    customer_mobile: NEW_MOBILE,
    otp_reference: 'SAMPLE',
    device: {
      id: 'sample',
      model: 'Sample',
      os: 'Android 14',
      app_version: '1.0',
    },
  };
}

/** The rows of `CALL_TABLE` for customer services and their transactions. */
export const SERVICE_CALLS = [
  ['getCapabilities', 'verified'],
  [
    'resolveReference',
    'verified',
    ({transaction}) => ({client_ref: transaction.client_ref}),
  ],
  [
    'checkTransaction',
    'verified',
    ({transaction}) => ({transaction_id: transaction.id}),
  ],
  [
    'reportCash',
    'verified',
    ({transaction}) => ({transaction_id: transaction.id, status: 'pending'}),
  ],
  [
    'undoCashAnswer',
    'verified',
    ({transaction}) => ({transaction_id: transaction.id, acknowledged_at: 1}),
  ],
  [
    'acknowledgeTransaction',
    'verified',
    ({panApplicationId}) => ({
      transaction_id: panApplicationId,
      status: 'success',
    }),
  ],
  [
    'findTransactions',
    'verified',
    ({transaction}) => ({text: transaction.reference}),
  ],
  [
    'sendReceiptSms',
    'verified',
    ({transaction}) => ({
      transaction_id: transaction.id,
      language: 'en',
      mobile: '8123456789',
    }),
  ],
  [
    'getReceiptPdf',
    'verified',
    ({transaction}) => ({transaction_id: transaction.id, language: 'en'}),
  ],

  ['getAepsSetup', 'agents'],
  ['verifyAgentFingerprint', 'agents', buildAepsInput],
  ['sendAepsOtp', 'agents', buildAepsInput],
  ['aepsTxn', 'agents', buildAepsInput],
  [
    'aepsTxn',
    'agents',
    () => ({...buildAepsInput(), service: 'aeps_ms', amount_paise: 0}),
  ],
  [
    'aepsTxn',
    'agents',
    ({owner}) => ({...buildAepsInput(), service: 'aeps_cd', pin: owner.pin}),
  ],

  ['matmTxn', 'agents', () => buildCardWithdrawalInput()],
  [
    'finishMatmTxn',
    'agents',
    ({cardWithdrawal}) => ({
      client_ref: cardWithdrawal.client_ref,
      card_answer: 'approved',
    }),
  ],

  ['lookUpRemitter', 'agents', () => ({mobile: REMITTER_MOBILE})],
  ['sendRemitterOtp', 'agents', () => ({mobile: REMITTER_MOBILE})],
  [
    'verifyRemitter',
    'agents',
    ({remitterOtp}) => ({
      mobile: NEW_MOBILE,
      otp: remitterOtp,
      name: 'Sample Sender',
      id_document: ID_DOCUMENT,
    }),
  ],
  ['lookUpIfsc', 'verified', () => ({ifsc: NEW_ACCOUNT.ifsc})],
  [
    'checkBeneficiaryName',
    'agents',
    ({remitter}) => ({...NEW_ACCOUNT, remitter_id: remitter.id}),
  ],
  [
    'addBeneficiary',
    'agents',
    ({remitter}) => ({
      ...NEW_ACCOUNT,
      remitter_id: remitter.id,
      name: 'Sample Holder',
    }),
  ],
  [
    'getRemitterMobile',
    'verified',
    ({transaction}) => ({transaction_id: transaction.id}),
  ],
  [
    'deleteBeneficiary',
    'agents',
    ({beneficiary}) => ({beneficiary_id: beneficiary.id}),
  ],
  [
    'sendTransferOtp',
    'agents',
    ({beneficiary}) => ({
      beneficiary_id: beneficiary.id,
      amount_paise: 100_000,
    }),
  ],
  [
    'sendTransfer',
    'agents',
    ({owner, beneficiary}) => ({
      ...buildTransferInput(owner, beneficiary.id),
      otp: '123456',
      otp_reference: 'SAMPLE',
    }),
  ],

  ['getRechargeCatalogue', 'agents'],
  ['detectOperator', 'agents', () => ({number: NEW_MOBILE})],
  ['listRechargePlans', 'agents', () => SUBSCRIBER],
  [
    'recharge',
    'agents',
    ({owner}) => ({
      ...SUBSCRIBER,
      ...buildConfirmation(owner),
      amount_paise: 29_900,
    }),
  ],

  [
    'searchBillers',
    'agents',
    () => ({category: 'electricity', query: 'sample'}),
  ],
  [
    'getBiller',
    'agents',
    ({billPayment}) => ({biller_id: billPayment.biller_id}),
  ],
  ['fetchBill', 'agents', buildBillAccount],
  ['getBillHistory', 'agents', buildBillAccount],
  ['payBill', 'agents', ({billPayment}) => billPayment],

  ['submitPan', 'agents', ({owner}) => buildPanInput(owner.pin)],
  ['submitPan', 'agents', ({owner}) => buildPanCorrectionInput(owner.pin)],
  [
    'checkPanApplication',
    'verified',
    ({panApplicationId}) => ({application_id: panApplicationId}),
  ],
];
