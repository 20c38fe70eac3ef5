import type {AgentDetails, User} from '@contract';

/** Whether `user` already has every field of `details`; this identifies a retry after a lost reply. */
export function hasSameDetails(
  user: User,
  details: Partial<AgentDetails>,
): boolean {
  return Object.entries(details).every(
    ([field, value]) => user[field as keyof AgentDetails] === value,
  );
}
