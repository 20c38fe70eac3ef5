import toAscii from 'any-ascii';

import {assertAccepted, getUserCode, toPaise, toRupees} from './client';
import {toAddress} from './enrolment';
import {createMoneyPartner, toSubmissionOutcome} from './outcomes';

const TRANSFER_PATH = '/customer/payment/dmt-fino';
const REFUND_PATH = '/customer/payment/refund';
/** Unknown, without a fingerprint, and without the OTP that follows it. */
const UNVERIFIED_SENDER_TYPES = [308, 2134, 2129];
const SENDER_VERIFIED = 309;
const RECIPIENT_EXISTS = 342;
const EKYC_FAILED = 2135;

function sendSenderRequest(client, {agent, remitter}, method, path, fields) {
  return client.sendRequest(
    method,
    `${TRANSFER_PATH}/sender/${remitter.mobile}${path}`,
    {...fields, user_code: getUserCode(agent)},
  );
}

/** Eko accepts only letters in a sender's name. */
function toSenderName(name) {
  return toAscii(name)
    .replace(/[^a-z]+/gi, ' ')
    .trim();
}

function buildTransferFields({remitter, beneficiary, amountPaise}) {
  return {
    customer_id: remitter.mobile,
    recipient_id: beneficiary.partnerRef,
    amount: toRupees(amountPaise),
  };
}

function createRemitterRegistry(client) {
  return {
    async getProfile(request) {
      const envelope = await sendSenderRequest(client, request, 'GET', '');
      if (UNVERIFIED_SENDER_TYPES.includes(envelope.response_type_id))
        return {needsEkyc: true, remainingPaise: null};
      return {
        needsEkyc: false,
        remainingPaise: toPaise(envelope.data.next_allowed_limit),
      };
    },

    async startEkyc(request) {
      const sender = await sendSenderRequest(client, request, 'POST', '', {
        name: toSenderName(request.remitter.name),
        dob: request.details.birth_date,
        residence_address: JSON.stringify(toAddress(request.details)),
      });
      if (sender.status !== 0) return {status: 'rejected'};
      if (sender.response_type_id === SENDER_VERIFIED)
        return {status: 'verified'};

      const envelope = await sendSenderRequest(client, request, 'PUT', '/otp', {
        aadhar: request.aadhaar,
        piddata: request.pidXml,
      });
      if (envelope.status === EKYC_FAILED) return {status: 'rejected'};
      const {otp_ref_id, kyc_request_id} = assertAccepted(envelope).data;
      return {
        status: 'otp_sent',
        otpReference: JSON.stringify({otp_ref_id, kyc_request_id}),
      };
    },

    async confirmEkyc(request) {
      const {otp_ref_id, kyc_request_id} = JSON.parse(request.otp.reference);
      const {status} = await sendSenderRequest(
        client,
        request,
        'PUT',
        '/otp/verify',
        {otp_ref_id, kyc_request_id, otp: request.otp.code},
      );
      return {isAccepted: status === 0};
    },
  };
}

function createRefunds(client) {
  return {
    async sendOtp({providerRef}) {
      // This response has a non-zero `status` on success too.
      const {status, data} = await client.sendRequest(
        'POST',
        `${REFUND_PATH}/${providerRef}/otp`,
      );
      if (!data.otp_ref_id)
        throw new Error(`Eko sent no refund OTP, with status ${status}`);
      return {otpReference: data.otp_ref_id};
    },

    async releaseRefund({providerRef, otp}) {
      const {status} = await client.sendRequest(
        'POST',
        `${REFUND_PATH}/${providerRef}`,
        {otp: otp.code, otp_ref_id: otp.reference, state: 1},
      );
      return {isAccepted: status === 0};
    },
  };
}

export function createTransfers(client) {
  return {
    ...createMoneyPartner(client),
    remitters: createRemitterRegistry(client),
    refunds: createRefunds(client),

    /** Eko opens a sender's record in `startEkyc`, which has the address. */
    registerRemitter: async () => ({isAccepted: true}),

    async checkAccountName({accountNo, ifsc}) {
      const envelope = await client.sendRequest(
        'POST',
        '/tools/kyc/bank-account/sync',
        {bank_account: accountNo, ifsc},
      );
      if (/^invalid (account|ifsc)/i.test(envelope.message))
        return {status: 'invalid_account'};
      if (/not supported/i.test(envelope.message))
        return {status: 'unsupported'};
      return {
        status: 'found',
        name: assertAccepted(envelope).data.name_at_bank,
      };
    },

    async addBeneficiary(request) {
      const {name, mobile, accountNo, ifsc} = request.beneficiary;
      const added = await sendSenderRequest(
        client,
        request,
        'POST',
        '/recipient',
        {
          recipient_name: name,
          recipient_mobile: mobile,
          account: accountNo,
          ifsc,
        },
      );
      if (added.status !== RECIPIENT_EXISTS)
        return {partnerRef: String(assertAccepted(added).data.recipient_id)};

      const listed = await sendSenderRequest(
        client,
        request,
        'GET',
        '/recipients',
      );
      const {recipient_id} = assertAccepted(listed).data.recipient_list.find(
        recipient => recipient.account === accountNo && recipient.ifsc === ifsc,
      );
      return {partnerRef: String(recipient_id)};
    },

    async sendTransferOtp(request) {
      const envelope = await client.sendRequest(
        'POST',
        `${TRANSFER_PATH}/otp`,
        buildTransferFields(request),
      );
      return {otpReference: assertAccepted(envelope).data.otp_ref_id};
    },

    async submit(request) {
      const envelope = await client.sendRequest(
        'POST',
        TRANSFER_PATH,
        {
          ...buildTransferFields(request),
          client_ref_id: request.reference,
          otp: request.otp.code,
          otp_ref_id: request.otp.reference,
        },
        request.signal,
      );
      return toSubmissionOutcome(envelope);
    },
  };
}
