import type {ParsedInput, PartnerSteps} from '@contract';
import type {CallContext, Handler} from '@server/access/handlers';
import {
  consumeVerifiedOtp,
  issueOtp,
  type OtpScope,
  assertOtpValid,
} from '@server/access/otp';
import {Refusal} from '@server/core/refusal';
import type {Order} from '@server/money/payments/reserve';
import {requirePartner, runLookup} from '@server/partners/lookup';
import {toPartnerAgent} from '@server/partners/money.partner';
import {fetchStepsIfEnrolled} from '@server/partners/required-steps';
import type {TransferRequest} from '@server/partners/transfer.partner';

import {
  fetchPartyRecords,
  requireParties,
  toPartnerParties,
  type TransferParties,
} from './parties';
import {prepareParties} from './prepare-parties';

interface OtpCheck {
  /** An OTP that the partner issued, and checks itself. */
  partnerOtp: TransferRequest['otp'];
  /** Consumes Khidki's own OTP in the reserve commit, so a refused transfer leaves it valid. */
  onReserve?: Order['onReserve'];
}

function getTransferOtpScope(
  {caller}: CallContext,
  {remitter, beneficiary}: TransferParties,
  amountPaise: number,
): OtpScope {
  return {
    purpose: 'transfer',
    mobile: remitter.mobile,
    binding: [caller.id, beneficiary.id, amountPaise],
  };
}

export const sendTransferOtp: Handler<'sendTransferOtp'> = async (
  context,
  input,
) => {
  const transfers = requirePartner(context.partners.banking?.transfers);
  const storedParties = requireParties(
    await fetchPartyRecords(context, input.beneficiary_id),
  );
  const steps = await fetchStepsIfEnrolled(context, 'dmt');
  const parties = await prepareParties(
    context,
    steps,
    storedParties,
    input.amount_paise,
  );
  const sendPartnerOtp = transfers.sendTransferOtp?.bind(transfers);
  if (!sendPartnerOtp) {
    const scope = getTransferOtpScope(context, parties, input.amount_paise);
    await issueOtp(context, scope, context.caller.id);
    return {otp_reference: null};
  }
  const {otpReference} = await runLookup('transfers.sendTransferOtp', () =>
    sendPartnerOtp({
      ...toPartnerParties(parties),
      agent: toPartnerAgent(context.caller),
      amountPaise: input.amount_paise,
    }),
  );
  return {otp_reference: otpReference};
};

/** Enforces the `transfer_otp` step, if the partner declares it. */
export async function checkTransferOtp(
  context: CallContext,
  steps: PartnerSteps,
  parties: TransferParties,
  {otp, otp_reference, amount_paise}: ParsedInput<'sendTransfer'>,
): Promise<OtpCheck> {
  if (!steps.transfer_otp) return {partnerOtp: null};
  if (!otp)
    throw new Refusal('invalid_input', {
      field: 'otp',
      code: 'transfer_otp_required',
    });

  if (context.partners.banking?.transfers?.sendTransferOtp) {
    if (!otp_reference) throw new Refusal('otp_expired', {field: 'otp'});
    return {partnerOtp: {code: otp, reference: otp_reference}};
  }
  const scope = getTransferOtpScope(context, parties, amount_paise);
  await assertOtpValid(context, scope, otp);
  return {
    partnerOtp: null,
    onReserve: commit => consumeVerifiedOtp(commit, context, scope),
  };
}
