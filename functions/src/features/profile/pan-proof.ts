import type {User} from '@contract';
import {consumeRateLimit} from '@server/access/rate-limit';
import type {ServerDependencies} from '@server/core/dependencies';
import {Refusal} from '@server/core/refusal';
import {commitAtomically} from '@server/db/commit-atomically';

const HOURLY_ATTEMPT_LIMIT = 5;

/** An imported account has a balance before its first sign-in, so an OTP alone must not open it. */
export function needsPanProof({is_imported, pin_hash}: User): boolean {
  return is_imported === true && pin_hash === null;
}

export async function assertPanProof(
  dependencies: ServerDependencies,
  user: User,
  pan: string | null | undefined,
): Promise<void> {
  if (!pan)
    throw new Refusal('invalid_input', {field: 'pan', code: 'required'});
  await commitAtomically(dependencies, commit =>
    consumeRateLimit(commit, dependencies.secrets, {
      operation: 'pan-proof',
      subject: user.id,
      hourlyLimit: HOURLY_ATTEMPT_LIMIT,
    }),
  );
  if (pan !== user.pan) throw new Refusal('pan_wrong', {field: 'pan'});
}
