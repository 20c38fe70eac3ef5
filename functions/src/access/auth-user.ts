import {toAuthEmail, type User} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';

/**
 * Makes `user.mobile` and `password` the credentials of the Auth user `user.id`.
 * `user` must hold the mobile's claim, so another Auth user with its email is an orphan.
 *
 * Firebase Auth lets whoever knows the password change the email or delete the Auth
 * user. Both are undone here: a foreign email could receive a password reset link.
 */
export async function saveAuthUser(
  {auth}: Pick<ServerDependencies, 'auth'>,
  user: Pick<User, 'id' | 'mobile'>,
  password: string | undefined,
): Promise<void> {
  const email = toAuthEmail(user.mobile);
  const {users: authUsers} = await auth.getUsers([{uid: user.id}, {email}]);
  const orphan = authUsers.find(({uid}) => uid !== user.id);
  if (orphan) await auth.deleteUser(orphan.uid);

  if (authUsers.some(({uid}) => uid === user.id))
    await auth.updateUser(user.id, {email, password});
  else await auth.createUser({uid: user.id, email, password});
}

/** Like `saveAuthUser` for a new `user.id`. It takes one request unless an orphan has the email. */
export async function createAuthUser(
  {auth}: Pick<ServerDependencies, 'auth'>,
  user: Pick<User, 'id' | 'mobile'>,
  password: string | undefined,
): Promise<void> {
  try {
    await auth.createUser({
      uid: user.id,
      email: toAuthEmail(user.mobile),
      password,
    });
  } catch (error) {
    if ((error as {code?: string}).code !== 'auth/email-already-exists')
      throw error;
    await saveAuthUser({auth}, user, password);
  }
}
