import {type AccessLevel, canOverrule, SECOND_MS, type User} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {Refusal} from '@server/core/refusal';
import {usersCollection} from '@server/db/collections';

import {assertNotLocked} from './pin';

/** The claims of a verified Firebase ID token that the server uses. */
export interface CallerClaims {
  uid: string;
  /** Epoch seconds of the sign-in. */
  auth_time: number;
  /** Present once the PIN has been verified. */
  pin_epoch?: number;
  admin?: boolean;
}

function isSessionRevoked(user: User, claims: CallerClaims): boolean {
  if (claims.pin_epoch !== undefined)
    return claims.pin_epoch !== user.pin_epoch;
  return (
    claims.auth_time < Math.floor((user.sessions_revoked_at ?? 0) / SECOND_MS)
  );
}

function assertRole(
  user: User,
  claims: CallerClaims,
  level: AccessLevel,
): void {
  const isAdmin = user.role === 'admin';
  // Handlers at level `user` also grant by `role`, so the claim is required at every level.
  if (isAdmin && claims.admin !== true) throw new Refusal('forbidden');
  if (level === 'user') return;
  if (isAdmin && (level === 'admin' || level === 'manager')) return;

  const hasRole = level === 'agent' ? !isAdmin : user.role === 'distributor';
  if (level === 'admin' || !hasRole) throw new Refusal('forbidden');
  if (user.kyc_status !== 'approved') throw new Refusal('kyc_required');
}

/** Returns the calling user, or refuses if they do not have access at `level`. */
export async function authorizeCaller(
  {db, clock}: ServerDependencies,
  claims: CallerClaims | undefined,
  level: Exclude<AccessLevel, 'public'>,
): Promise<User> {
  const user =
    claims && (await usersCollection(db).doc(claims.uid).get()).data();
  if (!claims || !user) throw new Refusal('unauthenticated');
  if (user.status === 'disabled') throw new Refusal('account_disabled');
  if (user.status !== 'active' || isSessionRevoked(user, claims))
    throw new Refusal('session_ended');
  assertNotLocked(user, clock.now());
  if (level === 'password') return user;

  if (claims.pin_epoch === undefined) throw new Refusal('pin_required');
  assertRole(user, claims, level);
  return user;
}

/** Refuses unless `manager` is an admin or the KYC-approved distributor of `user`. Nobody manages themselves. */
export function assertManages(manager: User, user: User): void {
  const isAllowed = manager.role === 'admin' || user.parent_id === manager.id;
  if (!isAllowed || manager.id === user.id) throw new Refusal('forbidden');
  if (manager.kyc_status !== 'approved') throw new Refusal('kyc_required');
  if (user.status === 'deleted') throw new Refusal('not_found');
}

export function assertCanDecideKyc(manager: User, user: User): void {
  assertManages(manager, user);
  if (user.role === 'admin') throw new Refusal('forbidden');
  if (!canOverrule(manager.role, user.kyc_decided_by_role))
    throw new Refusal('decided_by_admin');
}
