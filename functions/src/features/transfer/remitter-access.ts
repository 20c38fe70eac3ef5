import type {CallContext} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {type Remitter, remittersCollection} from '@server/db/collections';
import {remitterGrantsCollection} from '@server/db/transfer.collections';

export function getGrantRef({db, caller}: CallContext, remitterId: string) {
  return remitterGrantsCollection(db).doc(`${caller.id}_${remitterId}`);
}

/** The remitter, if registered, and whether they have given an OTP at the caller's shop. */
export interface RemitterAccess {
  remitter: Remitter | undefined;
  isGranted: boolean;
}

export async function fetchRemitter(
  context: CallContext,
  remitterId: string,
): Promise<RemitterAccess> {
  const [remitterSnapshot, grantSnapshot] = await Promise.all([
    remittersCollection(context.db).doc(remitterId).get(),
    getGrantRef(context, remitterId).get(),
  ]);
  return {remitter: remitterSnapshot.data(), isGranted: grantSnapshot.exists};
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
