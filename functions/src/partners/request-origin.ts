import type {PartnerSteps} from '@contract';
import {Refusal} from '@server/core/refusal';

import type {RequestOrigin} from './money.partner';

/** Refuses with `location_required` if `steps` declares `agent_location` and `location` is absent. */
export function resolveRequestOrigin(
  {ipAddress}: {ipAddress: string},
  steps: PartnerSteps,
  {location = null, device = null}: Partial<Omit<RequestOrigin, 'ipAddress'>>,
): RequestOrigin {
  if (steps.agent_location && !location) throw new Refusal('location_required');
  return {ipAddress, location, device};
}
