import {
  type CustomerAccountData,
  type ParsedInput,
  requiresAepsOtp,
} from '@contract';
import {needsAepsApproval} from '@server/access/aeps-approval';
import type {CallContext, PrefetchingHandler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {executeTransaction} from '@server/money/payments/execute';
import {
  fetchServiceTerms,
  type ServiceTerms,
} from '@server/money/payments/service-terms';
import {toFingerprintProof} from '@server/partners/aeps.partner';
import {requirePartner} from '@server/partners/lookup';
import {fetchStepsIfEnrolled} from '@server/partners/required-steps';

import {isAgentVerifiedToday, needsAgentFingerprint} from './agent-fingerprint';
import {getAepsBank} from './banks';
import {buildRiskControls} from './risk-controls';

async function assertDeclaredSteps(
  context: CallContext,
  input: ParsedInput<'aepsTxn'>,
  isAgentVerified: boolean,
): Promise<void> {
  const steps = await fetchStepsIfEnrolled(context, input.service);
  if (needsAgentFingerprint(steps, isAgentVerified))
    throw new Refusal('agent_fingerprint_required');
  if (input.biometric === 'iris' && !steps.aeps_iris) {
    throw new Refusal('invalid_input', {
      field: 'biometric',
      code: 'iris_unavailable',
    });
  }
  if (steps.aeps_customer_mobile && !input.customer_mobile) {
    throw new Refusal('invalid_input', {
      field: 'customer_mobile',
      code: 'required',
    });
  }
  if (
    requiresAepsOtp(steps, input.service, input.amount_paise ?? 0) &&
    !input.otp_reference
  ) {
    throw new Refusal('invalid_input', {
      field: 'otp_reference',
      code: 'customer_otp_required',
    });
  }
}

export const aepsTxn: PrefetchingHandler<
  'aepsTxn',
  [terms: ServiceTerms, needsApproval: boolean, isAgentVerified: boolean]
> = {
  prefetch: (context, {service}) =>
    Promise.all([
      fetchServiceTerms(context.db, service),
      needsAepsApproval(context),
      isAgentVerifiedToday(context),
    ]),

  async handle(context, input, [terms, needsApproval, isAgentVerified]) {
    const amountPaise = input.amount_paise ?? 0;
    let account: CustomerAccountData | null = null;

    const transaction = await executeTransaction(context, {
      service: input.service,
      clientRef: input.client_ref,
      businessFields: [input.aadhaar.slice(-4), input.bank_id, amountPaise],
      terms,
      async prepareOrder() {
        const aeps = requirePartner(context.partners.banking?.aeps);
        const bank = await getAepsBank(context, input.bank_id);
        if (needsApproval) throw new Refusal('aeps_approval_required');
        await assertDeclaredSteps(context, input, isAgentVerified);
        return {
          amountPaise,
          customerNumber: input.aadhaar,
          payload: {bank_name: bank.name},
          ...buildRiskControls(context, input),
          async submit(request) {
            const outcome = await aeps.submit({
              ...request,
              service: input.service,
              ...toFingerprintProof(input, context.ipAddress),
              biometric: input.biometric,
              bankId: bank.id,
              customerMobile: input.customer_mobile ?? null,
              otpReference: input.otp_reference ?? null,
            });
            account = outcome.account ?? null;
            return outcome;
          },
        };
      },
    });
    return {transaction, account};
  },
};
