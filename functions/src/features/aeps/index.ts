import type {aepsCalls} from '@contract';
import {needsAepsApproval} from '@server/access/aeps-approval';
import type {Handlers} from '@server/access/handlers';
import {requirePartner, runLookup} from '@server/partners/lookup';
import {toPartnerAgent} from '@server/partners/money.partner';
import {fetchStepsIfEnrolled} from '@server/partners/required-steps';

import {aepsTxn} from './aeps-txn';
import {
  isAgentVerifiedToday,
  needsAgentFingerprint,
  verifyAgentFingerprint,
} from './agent-fingerprint';
import {listBanksWithOutages} from './bank-health';
import {getAepsBank} from './banks';

export const aepsHandlers: Handlers<typeof aepsCalls> = {
  aepsTxn,
  verifyAgentFingerprint,

  async getAepsSetup(context) {
    const banks = await listBanksWithOutages(context);
    const steps = await requirePartner(
      context.partners.banking,
    ).getRequiredSteps(context.caller.id);
    const [needsApproval, isAgentVerified] = await Promise.all([
      needsAepsApproval(context),
      isAgentVerifiedToday(context),
    ]);
    return {
      banks,
      steps,
      needs_approval: needsApproval,
      needs_agent_fingerprint: needsAgentFingerprint(steps, isAgentVerified),
    };
  },

  async sendAepsOtp(context, input) {
    const aeps = requirePartner(context.partners.banking?.aeps);
    await fetchStepsIfEnrolled(context, 'aeps_cw');
    const bank = await getAepsBank(context, input.bank_id);
    const {otpReference} = await runLookup('aeps.sendCustomerOtp', () =>
      aeps.sendCustomerOtp({
        agent: toPartnerAgent(context.caller),
        aadhaar: input.aadhaar,
        bankId: bank.id,
        amountPaise: input.amount_paise,
        customerMobile: input.customer_mobile ?? null,
        location: input.location,
      }),
    );
    return {otp_reference: otpReference};
  },
};
