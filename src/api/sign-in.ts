import {
  getAuth,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import {toAuthEmail} from '@contract';
import {useSessionStore} from '@store/session.store';

import {getRefusalDetails, RequestError} from './errors';
import {assertOnline} from './online';
import {queryClient} from './query-client';
import {waitForSignOutCleanup} from './sign-out';

/** Rethrows a Firebase Auth error as a `RequestError`. A wrong password is a field error with `wrongPasswordCode`. */
export function rethrowAuthError(
  error: {code?: string},
  wrongPasswordCode = 'wrong_credentials',
): never {
  const createFieldError = (code: string) =>
    new RequestError('refused', {
      reason: 'invalid_input',
      field: 'password',
      code,
    });
  switch (error.code) {
    case 'auth/invalid-credential':
    case 'auth/wrong-password':
    case 'auth/user-not-found':
      throw createFieldError(wrongPasswordCode);
    case 'auth/too-many-requests':
      throw createFieldError('too_many_passwords');
    case 'auth/user-disabled':
      throw new RequestError('refused', {reason: 'account_disabled'});
    default:
      throw new RequestError('unreachable');
  }
}

export async function signInWithPassword(
  mobile: string,
  password: string,
): Promise<void> {
  assertOnline();
  await signInWithEmailAndPassword(
    getAuth(),
    toAuthEmail(mobile),
    password,
  ).catch(rethrowAuthError);
}

export function isSignedIn(): boolean {
  return getAuth().currentUser !== null;
}

/** Also repeats the queries that the server refused while the account was locked. */
export function unlockSession(): void {
  useSessionStore.setState({
    isPinVerified: true,
    isLocked: false,
    lockedUntil: null,
    changedSecret: null,
    isResetUnconfirmed: false,
    lastActiveAt: Date.now(),
  });
  void queryClient.invalidateQueries({
    predicate: ({state}) => getRefusalDetails(state.error) !== undefined,
  });
}

/**
 * Replaces the session with the PIN-verified one that `requestToken` returns. The
 * call may end the current session, so listeners are detached until it is replaced.
 */
export async function renewSession(
  requestToken: () => Promise<{token: string}>,
): Promise<void> {
  useSessionStore.setState({isRenewing: true});
  try {
    const {token} = await requestToken();
    await waitForSignOutCleanup();
    await signInWithCustomToken(getAuth(), token).catch(rethrowAuthError);
    unlockSession();
  } finally {
    useSessionStore.setState({isRenewing: false});
  }
}
