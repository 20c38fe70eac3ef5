import {
  type EnrolmentStep,
  isBlockedByEnrolment,
  type PartnerSteps,
  type Service,
  type User,
} from '@contract';
import {Refusal} from '@server/core/refusal';

import {requirePartner} from './lookup';
import type {Partners} from './partners';

interface AgentContext {
  partners: Partners;
  caller: User;
}

/** The first declared one-time step that `caller` has not completed. */
export function findEnrolmentStep(
  {partners, caller}: AgentContext,
  steps: PartnerSteps,
): EnrolmentStep | null {
  const partnerId = partners.banking?.enrolment?.id;
  const enrolment = partnerId ? caller.enrolments?.[partnerId] : undefined;
  if (steps.agent_enrolment && !enrolment?.agent_code) return 'agent_enrolment';
  return steps.agent_ekyc && !enrolment?.has_ekyc ? 'agent_ekyc' : null;
}

/** The declared steps. Refuses with `enrolment_required` if a one-time step must precede `service`. */
export async function fetchStepsIfEnrolled(
  context: AgentContext,
  service: Service,
): Promise<PartnerSteps> {
  const steps = await requirePartner(context.partners.banking).getRequiredSteps(
    context.caller.id,
  );
  const step = findEnrolmentStep(context, steps);
  if (step && isBlockedByEnrolment(service, step))
    throw new Refusal('enrolment_required');
  return steps;
}
