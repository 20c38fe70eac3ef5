import {generateDigits} from '@dev/partners/network';

import {buildRejection, buildSuccess, TX_STATUS} from './state';
import {BANK} from './tool-routes';

const KYC_PATH = '/user/collection/aeps-fingpay/kyc';
const AEPS_PATH = '/customer/collection/aeps-fingpay';
const SETTLEMENT_PATH = '/user/payment/aeps/settlement';
const AADHAAR_FIELDS = ['user_code', 'customer_id', 'aadhar', 'latlong'];
const CAPTURE_FIELDS = [...AADHAAR_FIELDS, 'piddata', 'bank_code'];
const OTP_THRESHOLD_RUPEES = 5000;
const MAX_SETTLEMENT_ACCOUNT_COUNT = 3;
const SETTLEMENT_SERVICE_CODE = '39';
const MAX_SETTLEMENT_RUPEES = 200_000;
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

/** Calls `handle` once the bank is known, the agent has the day's KYC and the customer's capture is valid. */
function requireCustomerCapture(handle) {
  return requireActiveAgent((state, fields, agent) => {
    if (fields.bank_code !== BANK.value)
      return buildRejection(1464, {data: {tx_status: '', tid: ''}});
    if (agent.hasDailyKyc && state.consumeCapture(fields.piddata))
      return handle(state, fields);
    const transaction = state.addTransaction(fields, TX_STATUS.failed);
    return buildRejection(1464, {
      data: {...transaction, customer_balance: '0.00'},
    });
  });
}

function requireSettlementService(handle) {
  return (state, fields) => {
    const agent = state.agentsByCode.get(fields.user_code);
    return agent.serviceCodes.has(SETTLEMENT_SERVICE_CODE)
      ? handle(state, fields, agent)
      : buildRejection(346);
  };
}

function sendWithdrawalOtp(state, {customer_id}) {
  return buildSuccess(1459, {
    fp_transaction_id: state.issueOtp(customer_id, 'withdrawal', 6),
  });
}

function withdrawCash(state, fields) {
  if (fields.amount > OTP_THRESHOLD_RUPEES && !fields.txn_otp_request_id)
    return sendWithdrawalOtp(state, fields);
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
      state.agentsByCode.set(user_code, {
        isActive: false,
        serviceCodes: new Set(),
        accounts: [],
      });
      return buildSuccess(1290, {user_code});
    },
  ],
  [
    'put /admin/network/agent/:user_code/service/:service_code/activate',
    [],
    (state, {user_code, service_code}) => {
      const {serviceCodes} = state.agentsByCode.get(user_code);
      if (serviceCodes.has(service_code)) return buildRejection(1295);
      serviceCodes.add(service_code);
      return buildSuccess(0);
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
    requireActiveAgent(sendWithdrawalOtp),
  ],
  [
    `post ${AEPS_PATH}/cash-withdrawl/:customer_id`,
    [...CAPTURE_FIELDS, 'amount'],
    requireCustomerCapture(withdrawCash),
  ],
  [
    `post ${AEPS_PATH}/balance-enquiry/:customer_id`,
    CAPTURE_FIELDS,
    requireCustomerCapture(() =>
      buildSuccess(1466, {
        tid: generateDigits(10),
        customer_balance: CUSTOMER_BALANCE,
      }),
    ),
  ],
  [
    `post ${AEPS_PATH}/mini-statement/:customer_id`,
    CAPTURE_FIELDS,
    requireCustomerCapture(() =>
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
    requireSettlementService((_state, _fields, {accounts}) =>
      buildSuccess(1321, {fund_transfer_list: accounts}),
    ),
  ],
  [
    `post ${SETTLEMENT_PATH}/account`,
    ['user_code', 'bank_id', 'ifsc', 'service_code', 'account'],
    requireSettlementService((_state, {account, ifsc}, {accounts}) => {
      if (accounts.length >= MAX_SETTLEMENT_ACCOUNT_COUNT)
        return buildRejection(1);
      const recipient_id = accounts.length + 1;
      accounts.push({recipient_id, account, ifsc});
      return buildSuccess(1336, {recipient_id});
    }),
  ],
  [
    `post ${SETTLEMENT_PATH}`,
    ['user_code', 'amount', 'recipient_id', 'payment_mode'],
    requireSettlementService((state, fields) => {
      const {amount} = fields;
      if (!Number.isInteger(amount) || amount > MAX_SETTLEMENT_RUPEES)
        return buildRejection(97);
      if (amount > state.balance) return buildRejection(347);
      return buildSuccess(1477, state.addTransaction(fields));
    }),
  ],
];
