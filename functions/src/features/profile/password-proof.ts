import {MINUTE_MS, SECOND_MS} from '@contract';
import type {CallContext} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';

const PROOF_LIFETIME_MS = 5 * MINUTE_MS;

/**
 * Refuses unless `idToken` is from the caller's own password sign-in in the last
 * five minutes. The Admin SDK cannot check a password itself.
 */
export async function assertPasswordProof(
  {auth, clock, caller}: CallContext,
  idToken: string,
): Promise<void> {
  const token = await auth.verifyIdToken(idToken).catch(() => null);
  const earliestAt = Math.max(
    clock.now() - PROOF_LIFETIME_MS,
    caller.sessions_revoked_at ?? 0,
  );
  const isValid =
    token?.uid === caller.id &&
    token.firebase.sign_in_provider === 'password' &&
    token.auth_time >= Math.floor(earliestAt / SECOND_MS);
  if (!isValid) throw new Refusal('password_proof_required');
}
