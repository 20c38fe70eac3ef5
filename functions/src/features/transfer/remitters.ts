import {
  getIstMonth,
  type ParsedInput,
  type PartnerSteps,
  type RemitterSummary,
} from '@contract';
import type {CallContext, Handler} from '@server/access/handlers';
import {
  consumeVerifiedOtp,
  issueOtp,
  type OtpScope,
  assertOtpValid,
} from '@server/access/otp';
import {computeKeyedHash} from '@server/core/crypto';
import {Refusal} from '@server/core/refusal';
import {type Remitter, remittersCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';
import {getRemainingAllowance} from '@server/money/payments/allowance';
import {requirePartner, runLookup} from '@server/partners/lookup';
import {toPartnerAgent} from '@server/partners/money.partner';
import {fetchStepsIfEnrolled} from '@server/partners/required-steps';

import {listBeneficiaries} from './beneficiaries';
import {fetchRemitter, getGrantRef} from './remitter-access';
import {fetchRemitterProfile} from './remitter-ekyc';
import {replaceHolder} from './replace-holder';

const MONTHLY_LIMIT_PAISE = 2_500_000;

/** Transactions carry this id and there are few enough mobiles to try them all, so the hash is keyed. */
function getRemitterId({secrets}: CallContext, mobile: string): string {
  return computeKeyedHash(secrets, 'remitter-id', mobile);
}

function getAccessOtpScope({caller}: CallContext, mobile: string): OtpScope {
  return {purpose: 'remitter_access', mobile, binding: [caller.id]};
}

async function summarizeRemitter(
  context: CallContext,
  steps: PartnerSteps,
  remitter: Remitter,
): Promise<RemitterSummary> {
  const {db, clock} = context;
  const [profile, beneficiaries] = await Promise.all([
    fetchRemitterProfile(context, steps, remitter),
    listBeneficiaries(db, remitter.id),
  ]);
  return {
    id: remitter.id,
    name: remitter.name,
    monthly_limit_paise: remitter.monthly_limit_paise,
    remaining_paise: Math.min(
      getRemainingAllowance(remitter, getIstMonth(clock.now())),
      profile.remainingPaise ?? Infinity,
    ),
    needs_ekyc: profile.needsEkyc,
    beneficiaries,
  };
}

/** Registers a new remitter with the partner and returns the record to store, without the ID document. */
async function registerWithPartner(
  context: CallContext,
  {mobile, name, id_document}: ParsedInput<'verifyRemitter'>,
): Promise<Remitter> {
  const transfers = requirePartner(context.partners.banking?.transfers);
  const steps = await fetchStepsIfEnrolled(context, 'dmt');
  if (!name)
    throw new Refusal('invalid_input', {field: 'name', code: 'required'});
  if (steps.remitter_id_document && !id_document) {
    throw new Refusal('invalid_input', {
      field: 'id_document',
      code: 'id_document_required',
    });
  }

  const {isAccepted} = await runLookup('transfers.registerRemitter', () =>
    transfers.registerRemitter({
      agent: toPartnerAgent(context.caller),
      remitter: {mobile, name},
      idDocument: steps.remitter_id_document ? (id_document ?? null) : null,
    }),
  );
  if (!isAccepted) throw new Refusal('remitter_rejected');
  return {
    id: getRemitterId(context, mobile),
    mobile,
    name,
    monthly_limit_paise: MONTHLY_LIMIT_PAISE,
    used_paise: 0,
    used_by_month: {},
  };
}

export const lookUpRemitter: Handler<'lookUpRemitter'> = async (
  context,
  {mobile},
) => {
  const steps = await fetchStepsIfEnrolled(context, 'dmt');
  const {remitter, isGranted, hasLapsed} = await fetchRemitter(
    context,
    getRemitterId(context, mobile),
  );
  return {
    is_registered: remitter !== undefined,
    has_lapsed: hasLapsed,
    remitter:
      remitter && isGranted
        ? await summarizeRemitter(context, steps, remitter)
        : null,
    steps,
  };
};

export const sendRemitterOtp: Handler<'sendRemitterOtp'> = async (
  context,
  {mobile},
) => {
  requirePartner(context.partners.banking?.transfers);
  await issueOtp(
    context,
    getAccessOtpScope(context, mobile),
    context.caller.id,
  );
};

export const verifyRemitter: Handler<'verifyRemitter'> = async (
  context,
  input,
) => {
  const otpScope = getAccessOtpScope(context, input.mobile);
  await assertOtpValid(context, otpScope, input.otp);

  const remitterRef = remittersCollection(context.db).doc(
    getRemitterId(context, input.mobile),
  );
  const grantRef = getGrantRef(context, remitterRef.id);
  const isRegistered = (await remitterRef.get()).exists;
  const newRemitter =
    isRegistered && !input.is_new_holder
      ? null
      : await registerWithPartner(context, input);

  await commitAtomically(context, async commit => {
    await commit.preload(remitterRef, grantRef);
    await consumeVerifiedOtp(commit, context, otpScope);
    if (newRemitter && !(await commit.get(remitterRef)))
      commit.set(remitterRef, newRemitter);
    else if (newRemitter && input.is_new_holder)
      await replaceHolder(commit, newRemitter);
    commit.set(grantRef, {
      user_id: context.caller.id,
      remitter_id: remitterRef.id,
      granted_at: commit.now,
    });
  });
};
