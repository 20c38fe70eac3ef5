import {DAY_MS, istDay, type PartnerSteps} from '@contract';
import {updateEnrolment} from '@server/access/enrolments';
import type {CallContext, Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {defineCollection, type Expiring} from '@server/db/collection';
import {toFingerprintProof} from '@server/partners/aeps.partner';
import {requirePartner, runLookup} from '@server/partners/lookup';
import {toPartnerAgent} from '@server/partners/money.partner';
import {fetchStepsIfEnrolled} from '@server/partners/required-steps';

import {getAepsBank} from './banks';

/** `agentVerifications/{uid}`: the IST day on which the partner last verified the agent. */
const agentVerificationsCollection = defineCollection<Expiring & {day: string}>(
  'agentVerifications',
);

export async function isAgentVerifiedToday({
  db,
  clock,
  caller,
}: CallContext): Promise<boolean> {
  const verification = (
    await agentVerificationsCollection(db).doc(caller.id).get()
  ).data();
  return verification?.day === istDay(clock.now());
}

export function needsAgentFingerprint(
  steps: PartnerSteps,
  isAgentVerified: boolean,
): boolean {
  return steps.agent_daily_fingerprint && !isAgentVerified;
}

export const verifyAgentFingerprint: Handler<'verifyAgentFingerprint'> = async (
  context,
  input,
) => {
  const {db, clock, partners, caller, ipAddress} = context;
  const aeps = requirePartner(partners.banking?.aeps);
  await fetchStepsIfEnrolled(context, 'aeps_cw');
  const bank = await getAepsBank(context, input.bank_id);
  const now = clock.now();
  const {isVerified, needsEkyc} = await runLookup('aeps.verifyAgent', () =>
    aeps.verifyAgent({
      agent: toPartnerAgent(caller),
      ...toFingerprintProof(input, ipAddress),
      bankId: bank.id,
    }),
  );
  if (needsEkyc) {
    await updateEnrolment(context, {has_ekyc: false});
    throw new Refusal('enrolment_required');
  }
  if (!isVerified) throw new Refusal('agent_fingerprint_rejected');
  await agentVerificationsCollection(db)
    .doc(caller.id)
    .set({day: istDay(now), delete_at: new Date(now + DAY_MS)});
};
