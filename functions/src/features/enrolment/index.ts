import type {Coordinates, enrolmentCalls} from '@contract';
import {updateEnrolment} from '@server/access/enrolments';
import type {CallContext, Handlers} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {toFingerprintProof} from '@server/partners/aeps.partner';
import {requirePartner, runLookup} from '@server/partners/lookup';
import {toPartnerAgent, toPartnerOtp} from '@server/partners/money.partner';

function requireEnrolmentPartner({partners}: CallContext) {
  return requirePartner(partners.banking?.enrolment);
}

function toEkycRequest(
  {caller}: CallContext,
  {aadhaar, location}: {aadhaar: string; location: Coordinates},
) {
  return {agent: toPartnerAgent(caller), aadhaar, location};
}

export const enrolmentHandlers: Handlers<typeof enrolmentCalls> = {
  async enrolAgent(context, details) {
    const partner = requireEnrolmentPartner(context);
    const agent = toPartnerAgent(context.caller);
    if (agent.partnerCodes[partner.id]) return;

    const {agentCode} = await runLookup('enrolment.enrolAgent', () =>
      partner.enrolAgent({agent, email: context.caller.email, details}),
    );
    if (!agentCode) throw new Refusal('enrolment_rejected');
    await updateEnrolment(context, {agent_code: agentCode});
  },

  async sendAgentEkycOtp(context, input) {
    const partner = requireEnrolmentPartner(context);
    const {otpReference} = await runLookup('enrolment.sendEkycOtp', () =>
      partner.sendEkycOtp(toEkycRequest(context, input)),
    );
    if (!otpReference) throw new Refusal('enrolment_in_review');
    return {otp_reference: otpReference};
  },

  async verifyAgentEkycOtp(context, input) {
    const partner = requireEnrolmentPartner(context);
    const {ekycReference} = await runLookup('enrolment.verifyEkycOtp', () =>
      partner.verifyEkycOtp({
        ...toEkycRequest(context, input),
        otp: toPartnerOtp(input),
      }),
    );
    if (!ekycReference) throw new Refusal('partner_otp_wrong', {field: 'otp'});
    return {ekyc_reference: ekycReference};
  },

  async completeAgentEkyc(context, input) {
    const partner = requireEnrolmentPartner(context);
    const {isVerified} = await runLookup('enrolment.completeEkyc', () =>
      partner.completeEkyc({
        ...toFingerprintProof(input, context.ipAddress),
        agent: toPartnerAgent(context.caller),
        bankId: input.bank_id,
        ekycReference: input.ekyc_reference,
      }),
    );
    if (!isVerified) throw new Refusal('ekyc_rejected');
    await updateEnrolment(context, {has_ekyc: true});
  },
};
