import type {User} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {Refusal} from '@server/core/refusal';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';

/** The custom token of a PIN-verified session. */
export async function createSessionToken(
  {auth}: ServerDependencies,
  user: Pick<User, 'id' | 'pin_epoch'>,
): Promise<{token: string}> {
  return {
    token: await auth.createCustomToken(user.id, {pin_epoch: user.pin_epoch}),
  };
}

/** Refuses if the user's sessions were ended after the call read `authorizedUser`. */
export function assertSameEpoch(currentUser: User, authorizedUser: User): void {
  if (currentUser.pin_epoch !== authorizedUser.pin_epoch)
    throw new Refusal('session_ended');
}

/**
 * Applies the changes from `buildChanges` to a user and ends all of their sessions:
 * the same commit raises `pin_epoch`, and their refresh tokens are then revoked.
 */
export async function updateUserAndEndSessions(
  dependencies: ServerDependencies,
  userId: string,
  buildChanges: (
    user: User,
    commit: Commit,
  ) => Partial<User> | Promise<Partial<User>>,
): Promise<User> {
  const userRef = usersCollection(dependencies.db).doc(userId);
  const updatedUser = await commitAtomically(dependencies, async commit => {
    const user = await commit.getExisting(userRef);
    commit.update(userRef, {
      ...(await buildChanges(user, commit)),
      pin_epoch: user.pin_epoch + 1,
      sessions_revoked_at: commit.now,
    });
    return commit.getExisting(userRef);
  });
  await dependencies.auth.revokeRefreshTokens(userId);
  return updatedUser;
}
