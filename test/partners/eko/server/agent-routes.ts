import {generateDigits} from '@dev/partners/network';

import {buildRejection, buildSuccess, TX_STATUS} from './state';

const KYC_PATH = '/user/collection/aeps-fingpay/kyc';
const AEPS_PATH = '/customer/collection/aeps-fingpay';
const SETTLEMENT_PATH = '/user/payment/aeps/settlement';
const AADHAAR_FIELDS = ['user_code', 'customer_id', 'aadhar', 'latlong'];
const CAPTURE_FIELDS = [...AADHAAR_FIELDS, 'piddata', 'bank_code'];
const OTP_THRESHOLD_RUPEES = 5000;
const MAX_SETTLEMENT_ACCOUNT_COUNT = 3;
const CIPHERTEXT_BYTE_COUNT = 128;
const CUSTOMER_BALANCE = '12450.50';

/** Passes the agent to `handle`, once the service is active and `aadhar` has the size of an RSA block. */
function requireActiveAgent(handle) {
  return (state, fields) => {
    const agent = state.agentsByCode.get(fields.user_code);
    if (!agent?.isActive) return buildRejection(346);
    if (Buffer.from(fields.aadhar, 'base64').length !== CIPHERTEXT_BYTE_COUNT)
      return buildRejection(97, {invalid_params: {aadhar: 'Not encrypted'}});
    return handle(state, fields, agent);
  };
}

function withdrawCash(state, fields, agent) {
  const needsOtp = fields.amount > OTP_THRESHOLD_RUPEES;
  if (needsOtp && !fields.txn_otp_request_id) return buildRejection(1459);
  if (!agent.hasDailyKyc || !state.consumeCapture(fields.piddata)) {
    const transaction = state.addTransaction(fields, TX_STATUS.failed);
    return buildRejection(1464, {
      data: {...transaction, customer_balance: '0.00'},
    });
  }
  return buildSuccess(1463, {
    ...state.addTransaction(fields),
    customer_balance: CUSTOMER_BALANCE,
  });
}

/** Each route: its method and path, its required fields, and its handler. */
export const AGENT_ROUTES = [
  [
    'post /user/network/eps-agent',
    [
      'mobile',
      'first_name',
      'last_name',
      'pan_number',
      'email',
      'residence_address',
      'dob',
      'shop_name',
    ],
    state => {
      const user_code = generateDigits(8);
      state.agentsByCode.set(user_code, {isActive: false, accounts: []});
      return buildSuccess(1290, {user_code});
    },
  ],
  [
    `post ${KYC_PATH}/otp`,
    AADHAAR_FIELDS,
    requireActiveAgent((state, {customer_id}) => {
      const reference_tid = `EKYC${generateDigits(24)}`;
      const otp_ref_id = state.issueOtp(customer_id, reference_tid, 6);
      return buildSuccess(1600, {reference_tid, otp_ref_id});
    }),
  ],
  [
    `put ${KYC_PATH}/otp/verify`,
    [...AADHAAR_FIELDS, 'otp', 'otp_ref_id', 'reference_tid'],
    requireActiveAgent((state, fields, agent) => {
      if (!state.consumeOtp(fields, fields.reference_tid))
        return buildRejection(461);
      agent.verifiedTid = `EKYC${generateDigits(24)}`;
      return buildSuccess(1604, {
        reference_tid: agent.verifiedTid,
        otp_ref_id: generateDigits(6),
      });
    }),
  ],
  [
    `put ${KYC_PATH}/biometric`,
    [...CAPTURE_FIELDS, 'otp_ref_id', 'reference_tid'],
    requireActiveAgent((state, {reference_tid, piddata}, agent) => {
      if (reference_tid !== agent.verifiedTid || !state.consumeCapture(piddata))
        return buildRejection(461);
      agent.hasEkyc = true;
      return buildSuccess(1605);
    }),
  ],
  [
    `put ${KYC_PATH}/biometric/daily`,
    CAPTURE_FIELDS,
    requireActiveAgent((state, {piddata}, agent) => {
      if (!agent.hasEkyc)
        return buildRejection(1714, {
          data: {reason: 'The bank eKYC is missing'},
        });
      agent.hasDailyKyc = state.consumeCapture(piddata);
      return agent.hasDailyKyc ? buildSuccess(1713) : buildRejection(1714);
    }),
  ],
  [
    `post ${AEPS_PATH}/cash-withdrawal/otp/:customer_id`,
    [...AADHAAR_FIELDS, 'amount'],
    requireActiveAgent((state, {customer_id}) =>
      buildSuccess(1459, {
        fp_transaction_id: state.issueOtp(customer_id, 'withdrawal', 6),
      }),
    ),
  ],
  [
    `post ${AEPS_PATH}/cash-withdrawl/:customer_id`,
    [...CAPTURE_FIELDS, 'amount'],
    requireActiveAgent(withdrawCash),
  ],
  [
    `post ${AEPS_PATH}/mini-statement/:customer_id`,
    CAPTURE_FIELDS,
    requireActiveAgent(() =>
      buildSuccess(1527, {
        tid: generateDigits(10),
        customer_balance: CUSTOMER_BALANCE,
        mini_statement_list: [
          {date: '04/01', amount: '19.99', narration: 'SAMPLE', txnType: 'Dr'},
        ],
      }),
    ),
  ],
  [
    `get ${SETTLEMENT_PATH}/accounts`,
    ['user_code'],
    (state, {user_code}) =>
      buildSuccess(1321, {
        fund_transfer_list: state.agentsByCode.get(user_code).accounts,
      }),
  ],
  [
    `post ${SETTLEMENT_PATH}/account`,
    ['user_code', 'bank_id', 'ifsc', 'service_code', 'account'],
    (state, {user_code, account, ifsc}) => {
      const {accounts} = state.agentsByCode.get(user_code);
      if (accounts.length >= MAX_SETTLEMENT_ACCOUNT_COUNT)
        return buildRejection(1);
      const recipient_id = accounts.length + 1;
      accounts.push({recipient_id, account, ifsc});
      return buildSuccess(1336, {recipient_id});
    },
  ],
  [
    `post ${SETTLEMENT_PATH}`,
    ['user_code', 'amount', 'recipient_id', 'payment_mode'],
    (state, fields) => {
      if (fields.amount > state.balance) return buildRejection(347);
      return buildSuccess(1477, state.addTransaction(fields));
    },
  ],
];
