import {getLabels} from '@contract';

import {assertAccepted, PARTNER_ID} from './client';

export const KYC_PATH = '/user/collection/aeps-fingpay/kyc';
const SERVICE_NOT_ACTIVE = 346;

export function toAddress({street, town, district, postal_code, state}) {
  return {
    line: street,
    area: town,
    city: town,
    district,
    state: getLabels('en').states[state],
    pincode: postal_code,
  };
}

/** The ids that Eko's next step needs, as one opaque reference. */
function toStepReference({otp_ref_id, reference_tid}) {
  return JSON.stringify({otp_ref_id, reference_tid});
}

export function createEnrolment(client) {
  const sendKycStep = (method, path, request, fields) =>
    client.sendRequest(method, `${KYC_PATH}${path}`, {
      ...fields,
      ...client.buildAadhaarFields(request),
      customer_id: request.agent.mobile,
    });

  return {
    id: PARTNER_ID,

    async enrolAgent({agent, email, details}) {
      const [firstName, ...otherNames] = agent.name.split(' ');
      const {data} = await client.sendRequest(
        'POST',
        '/user/network/eps-agent',
        {
          mobile: agent.mobile,
          first_name: firstName,
          last_name: otherNames.join(' ') || firstName,
          pan_number: agent.pan,
          shop_name: agent.shop_name,
          email,
          dob: details.birth_date,
          residence_address: toAddress(details),
        },
      );
      return {agentCode: data.user_code || null};
    },

    async sendEkycOtp(request) {
      const envelope = await sendKycStep('POST', '/otp', request);
      if (envelope.status === SERVICE_NOT_ACTIVE) return {otpReference: null};
      return {otpReference: toStepReference(assertAccepted(envelope).data)};
    },

    async verifyEkycOtp(request) {
      const {otp_ref_id, reference_tid} = JSON.parse(request.otp.reference);
      const {status, data} = await sendKycStep('PUT', '/otp/verify', request, {
        otp_ref_id,
        reference_tid,
        otp: request.otp.code,
      });
      return {ekycReference: status === 0 ? toStepReference(data) : null};
    },

    async completeEkyc(request) {
      const {otp_ref_id, reference_tid} = JSON.parse(request.ekycReference);
      const {status} = await sendKycStep('PUT', '/biometric', request, {
        otp_ref_id,
        reference_tid,
        piddata: request.pidXml,
        bank_code: request.bankId,
      });
      return {isVerified: status === 0};
    },
  };
}
