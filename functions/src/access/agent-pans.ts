import {HOUR_MS, type PanStanding, type User} from '@contract';
import {computeKeyedHash} from '@server/core/crypto';
import type {Secrets} from '@server/core/dependencies';
import {Refusal} from '@server/core/refusal';
import {fetchAll} from '@server/db/collection';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {
  panLocksCollection,
  restrictedPansCollection,
} from '@server/db/identity.collections';
import {readWallet} from '@server/money/journal/wallet';

function computePanHash(secrets: Secrets, {pan}: User): string {
  return computeKeyedHash(secrets, 'agent-pan', pan);
}

function getRestrictionRef({db}: Commit, secrets: Secrets, user: User) {
  return restrictedPansCollection(db).doc(computePanHash(secrets, user));
}

/** A resubmission keeps `kyc_decided_by_role`, so it does not lift an admin's rejection. */
async function isStoppedByAdmin(commit: Commit, user: User): Promise<boolean> {
  return (
    (user.kyc_status !== 'approved' && user.kyc_decided_by_role === 'admin') ||
    (user.status === 'disabled' && user.status_set_by_role === 'admin') ||
    (await readWallet(commit, user.id)).is_on_hold
  );
}

export async function readPanStanding(
  commit: Commit,
  secrets: Secrets,
  user: User,
): Promise<PanStanding> {
  const holders = await fetchAll(
    usersCollection(commit.db).where('pan', '==', user.pan),
  );
  const otherHolders = holders.filter(({id}) => id !== user.id);
  const stoppedFlags = await Promise.all(
    otherHolders.map(holder => isStoppedByAdmin(commit, holder)),
  );
  // Read after the holders, because a holder's deletion creates the restriction.
  const restriction = await commit.get(
    getRestrictionRef(commit, secrets, user),
  );
  return {
    is_taken: otherHolders.some(({kyc_status}) => kyc_status === 'approved'),
    is_restricted: Boolean(restriction) || stoppedFlags.includes(true),
  };
}

/** Call in the commit that approves `user`. An admin's approval lifts the PAN's restriction. */
export async function claimPan(
  commit: Commit,
  secrets: Secrets,
  user: User,
  approver: User,
): Promise<void> {
  // The lock is read before the query, so its precondition detects a concurrent approval.
  const lockRef = panLocksCollection(commit.db).doc(
    computePanHash(secrets, user),
  );
  await commit.preload(lockRef);
  const {is_taken, is_restricted} = await readPanStanding(
    commit,
    secrets,
    user,
  );
  if (is_taken) throw new Refusal('pan_taken');
  if (is_restricted && approver.role !== 'admin')
    throw new Refusal('pan_restricted');

  commit.set(lockRef, {delete_at: new Date(commit.now + HOUR_MS)});
  commit.delete(getRestrictionRef(commit, secrets, user));
}

/** Call in the commit that removes the PAN from `user`, so that an admin's decision against it persists. */
export async function retainPanRestriction(
  commit: Commit,
  secrets: Secrets,
  user: User,
): Promise<void> {
  if (!(await isStoppedByAdmin(commit, user))) return;
  const restrictionRef = getRestrictionRef(commit, secrets, user);
  await commit.preload(restrictionRef);
  commit.set(restrictionRef, {is_restricted: true});
}
