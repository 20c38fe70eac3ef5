import {generateDigits} from '@dev/partners/network';

import {buildRejection, buildSuccess, TX_STATUS} from './state';

const TRANSFER_PATH = '/customer/payment/dmt-fino';
const SENDER_PATH = `${TRANSFER_PATH}/sender/:customer_id`;
const REFUND_PATH = '/customer/payment/refund/:tid';
const TRANSFER_FIELDS = ['customer_id', 'recipient_id', 'amount'];
const ADDRESS_KEYS = ['line', 'city', 'state', 'pincode', 'district', 'area'];
const MONTHLY_LIMIT_RUPEES = 25_000;

function requireSender(handle) {
  return (state, fields) => {
    const sender = state.sendersByMobile.get(fields.customer_id);
    return sender ? handle(state, fields, sender) : buildRejection(463);
  };
}

function requireHeldRefund(handle) {
  return (state, fields) => {
    const transaction = state.transactions.find(({tid}) => tid === fields.tid);
    return transaction?.tx_status === TX_STATUS.refundPending
      ? handle(state, fields, transaction)
      : buildRejection(1);
  };
}

function buildProfile({hasEkyc, remainingRupees}) {
  return hasEkyc
    ? buildSuccess(309, {next_allowed_limit: remainingRupees})
    : buildSuccess(2134);
}

function onboardSender(state, {customer_id, name, dob, residence_address}) {
  const address = JSON.parse(residence_address);
  if (!/^[A-Za-z ]+$/.test(name)) return buildRejection(132);
  if (!/^\d{4}-\d\d-\d\d$/.test(dob) || ADDRESS_KEYS.some(key => !address[key]))
    return buildRejection(97);
  if (!state.sendersByMobile.has(customer_id)) {
    state.sendersByMobile.set(customer_id, {
      hasEkyc: false,
      remainingRupees: MONTHLY_LIMIT_RUPEES,
      recipients: [],
    });
  }
  return buildProfile(state.sendersByMobile.get(customer_id));
}

function findDeclineText(state, fields, sender) {
  if (!state.consumeOtp(fields, `${fields.recipient_id}/${fields.amount}`))
    return 'Wrong OTP';
  if (fields.amount > sender.remainingRupees) return 'Monthly limit exhausted';
  return fields.amount > state.balance ? 'Insufficient balance' : null;
}

function sendTransfer(state, fields, sender) {
  const reason = findDeclineText(state, fields, sender);
  if (reason) {
    const transaction = state.addTransaction(fields, TX_STATUS.failed);
    return buildRejection(55, {data: {...transaction, reason}});
  }
  sender.remainingRupees -= fields.amount;
  return buildSuccess(325, {
    ...state.addTransaction(fields),
    channel_desc: 'IMPS',
  });
}

export const TRANSFER_ROUTES = [
  [
    `get ${SENDER_PATH}`,
    ['user_code'],
    (state, {customer_id}) => {
      const sender = state.sendersByMobile.get(customer_id);
      return sender ? buildProfile(sender) : buildRejection(308);
    },
  ],
  [`post ${SENDER_PATH}`, ['name', 'dob', 'residence_address'], onboardSender],
  [
    `put ${SENDER_PATH}/otp`,
    ['aadhar', 'piddata'],
    requireSender((state, {customer_id, aadhar, piddata}) => {
      if (!/^\d{12}$/.test(aadhar) || !state.consumeCapture(piddata))
        return buildRejection(2135);
      const kyc_request_id = generateDigits(7);
      const otp_ref_id = state.issueOtp(customer_id, kyc_request_id, 6);
      return buildSuccess(2129, {kyc_request_id, otp_ref_id});
    }),
  ],
  [
    `put ${SENDER_PATH}/otp/verify`,
    ['otp', 'otp_ref_id', 'kyc_request_id'],
    requireSender((state, fields, sender) => {
      if (!state.consumeOtp(fields, fields.kyc_request_id))
        return buildRejection(2131);
      sender.hasEkyc = true;
      return buildSuccess(2132);
    }),
  ],
  [
    `get ${SENDER_PATH}/recipients`,
    [],
    requireSender((_state, _fields, {recipients}) =>
      buildSuccess(23, {recipient_list: recipients}),
    ),
  ],
  [
    `post ${SENDER_PATH}/recipient`,
    ['recipient_mobile', 'recipient_name', 'ifsc', 'account'],
    requireSender((_state, {account, ifsc}, {recipients}) => {
      if (recipients.some(recipient => recipient.account === account))
        return buildRejection(342);
      const recipient_id = recipients.length + 1;
      recipients.push({recipient_id, account, ifsc});
      return buildSuccess(43, {recipient_id});
    }),
  ],
  [
    `post ${TRANSFER_PATH}/otp`,
    TRANSFER_FIELDS,
    requireSender((state, {customer_id, recipient_id, amount}, sender) => {
      if (!Number.isInteger(amount)) return buildRejection(97);
      if (amount > sender.remainingRupees) return buildRejection(36);
      return buildSuccess(2133, {
        otp_ref_id: state.issueOtp(customer_id, `${recipient_id}/${amount}`),
      });
    }),
  ],
  [
    `post ${TRANSFER_PATH}`,
    [...TRANSFER_FIELDS, 'otp', 'otp_ref_id', 'client_ref_id'],
    requireSender(sendTransfer),
  ],
  [
    `post ${REFUND_PATH}/otp`,
    [],
    requireHeldRefund((state, {tid}, {customer_id}) => ({
      status: 2133,
      data: {otp_ref_id: state.issueOtp(customer_id, tid, 6)},
    })),
  ],
  [
    `post ${REFUND_PATH}`,
    ['otp'],
    requireHeldRefund((state, fields, transaction) => {
      if (!state.consumeOtp(fields, fields.tid)) return buildRejection(302);
      transaction.tx_status = TX_STATUS.refunded;
      return buildSuccess(74, {tid: fields.tid});
    }),
  ],
];
