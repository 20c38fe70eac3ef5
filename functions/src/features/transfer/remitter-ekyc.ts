import type {PartnerSteps} from '@contract';
import type {CallContext, Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import type {Remitter} from '@server/db/collections';
import {toFingerprintProof} from '@server/partners/aeps.partner';
import {requirePartner, runLookup} from '@server/partners/lookup';
import {toPartnerAgent, toPartnerOtp} from '@server/partners/money.partner';
import type {
  RemitterProfile,
  RemitterRequest,
} from '@server/partners/transfer.partner';

import {requireGrantedRemitter} from './remitter-access';

function requireRegistry({partners}: CallContext) {
  return requirePartner(partners.banking?.transfers?.remitters);
}

function toRemitterRequest(
  {caller}: CallContext,
  {mobile, name}: Remitter,
): RemitterRequest {
  return {agent: toPartnerAgent(caller), remitter: {mobile, name}};
}

/** The partner's own record of `remitter`. The partner is asked only about what `steps` declares. */
export async function fetchRemitterProfile(
  context: CallContext,
  steps: PartnerSteps,
  remitter: Remitter,
): Promise<RemitterProfile> {
  if (!steps.remitter_ekyc && !steps.remitter_limit)
    return {needsEkyc: false, remainingPaise: null};
  const registry = requireRegistry(context);
  const profile = await runLookup('transfers.getRemitterProfile', () =>
    registry.getProfile(toRemitterRequest(context, remitter)),
  );
  return {
    needsEkyc: steps.remitter_ekyc && profile.needsEkyc,
    remainingPaise: steps.remitter_limit ? profile.remainingPaise : null,
  };
}

/** Refuses, before an OTP is sent or the wallet is debited, a transfer that the partner's record of `remitter` rules out. */
export async function assertPartnerAllowsTransfer(
  context: CallContext,
  steps: PartnerSteps,
  remitter: Remitter,
  amountPaise: number,
): Promise<void> {
  const {needsEkyc, remainingPaise} = await fetchRemitterProfile(
    context,
    steps,
    remitter,
  );
  if (needsEkyc) throw new Refusal('remitter_ekyc_required');
  if (remainingPaise !== null && amountPaise > remainingPaise)
    throw new Refusal('monthly_limit', {remaining_paise: remainingPaise});
}

export const startRemitterEkyc: Handler<'startRemitterEkyc'> = async (
  context,
  input,
) => {
  const registry = requireRegistry(context);
  const remitter = await requireGrantedRemitter(context, input.remitter_id);
  const result = await runLookup('transfers.startEkyc', () =>
    registry.startEkyc({
      ...toRemitterRequest(context, remitter),
      ...toFingerprintProof(input, context.ipAddress),
      details: input.details,
    }),
  );
  if (result.status === 'rejected') throw new Refusal('ekyc_rejected');
  return {
    otp_reference: result.status === 'otp_sent' ? result.otpReference : null,
  };
};

export const confirmRemitterEkyc: Handler<'confirmRemitterEkyc'> = async (
  context,
  input,
) => {
  const registry = requireRegistry(context);
  const remitter = await requireGrantedRemitter(context, input.remitter_id);
  const {isAccepted} = await runLookup('transfers.confirmEkyc', () =>
    registry.confirmEkyc({
      ...toRemitterRequest(context, remitter),
      otp: toPartnerOtp(input),
    }),
  );
  if (!isAccepted) throw new Refusal('partner_otp_wrong', {field: 'otp'});
};
