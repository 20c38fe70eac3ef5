import type {User} from '@contract';
import {Refusal} from '@server/core/refusal';

import {requirePartner} from './lookup';
import type {RequestOrigin} from './money.partner';
import type {Partners} from './partners';

/** Refuses with `location_required` if the banking partner declares `agent_location` and `location` is absent. */
export async function resolveRequestOrigin(
  {
    partners,
    caller,
    ipAddress,
  }: {partners: Partners; caller: User; ipAddress: string},
  {location = null, device = null}: Partial<Omit<RequestOrigin, 'ipAddress'>>,
): Promise<RequestOrigin> {
  const steps = await requirePartner(partners.banking).getRequiredSteps(
    caller.id,
  );
  if (steps.agent_location && !location) throw new Refusal('location_required');
  return {ipAddress, location, device};
}
