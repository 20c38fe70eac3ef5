import {DAY_MS} from '@contract';
import type {CallContext} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {
  type Remitter,
  remittersCollection,
  transactionsCollection,
} from '@server/db/collections';
import {
  type RemitterGrant,
  remitterGrantsCollection,
} from '@server/db/transfer.collections';

/** Operators give an unused number to someone else, so a grant lapses this long after its OTP or latest transfer. */
const GRANT_LIFETIME_MS = 365 * DAY_MS;

export function getGrantRef({db, caller}: CallContext, remitterId: string) {
  return remitterGrantsCollection(db).doc(`${caller.id}_${remitterId}`);
}

/** The remitter, if registered, and whether they have given an OTP at the caller's shop. */
export interface RemitterAccess {
  remitter: Remitter | undefined;
  isGranted: boolean;
  hasLapsed: boolean;
}

async function hasGrantLapsed(
  {db, clock}: CallContext,
  grant: RemitterGrant,
): Promise<boolean> {
  const cutoffAt = clock.now() - GRANT_LIFETIME_MS;
  if (grant.granted_at > cutoffAt) return false;
  const recentTransfers = await transactionsCollection(db)
    .where('allowance.remitter_id', '==', grant.remitter_id)
    .where('user_id', '==', grant.user_id)
    .where('created_at', '>', cutoffAt)
    .orderBy('created_at', 'desc')
    .limit(1)
    .get();
  return recentTransfers.empty;
}

export async function fetchRemitter(
  context: CallContext,
  remitterId: string,
): Promise<RemitterAccess> {
  const [remitterSnapshot, grantSnapshot] = await Promise.all([
    remittersCollection(context.db).doc(remitterId).get(),
    getGrantRef(context, remitterId).get(),
  ]);
  const grant = grantSnapshot.data();
  const hasLapsed = grant ? await hasGrantLapsed(context, grant) : false;
  return {
    remitter: remitterSnapshot.data(),
    isGranted: grantSnapshot.exists && !hasLapsed,
    hasLapsed,
  };
}

/** Refuses with `remitter_otp_required` unless the caller's shop has access to the remitter. */
export function requireGrant({remitter, isGranted}: RemitterAccess): Remitter {
  if (!remitter || !isGranted) throw new Refusal('remitter_otp_required');
  return remitter;
}

export async function requireGrantedRemitter(
  context: CallContext,
  remitterId: string,
): Promise<Remitter> {
  return requireGrant(await fetchRemitter(context, remitterId));
}
