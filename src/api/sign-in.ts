import {
  getAuth,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import {type RefusalDetails, toAuthEmail} from '@contract';
import {useSessionStore} from '@store/session.store';

import {RequestError} from './errors';
import {assertOnline} from './online';

const WRONG_CREDENTIALS: RefusalDetails = {
  reason: 'invalid_input',
  field: 'password',
  code: 'wrong_credentials',
};

const REFUSAL_BY_AUTH_CODE: Record<string, RefusalDetails> = {
  'auth/invalid-credential': WRONG_CREDENTIALS,
  'auth/wrong-password': WRONG_CREDENTIALS,
  'auth/user-not-found': WRONG_CREDENTIALS,
  'auth/too-many-requests': {...WRONG_CREDENTIALS, code: 'too_many_passwords'},
  'auth/user-disabled': {reason: 'account_disabled'},
};

/** Rethrows a Firebase Auth error as a `RequestError`. */
export function rethrowAuthError(error: {code?: string}): never {
  const refusal = REFUSAL_BY_AUTH_CODE[error.code ?? ''];
  throw new RequestError(refusal ? 'refused' : 'unreachable', refusal);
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

export function unlockSession(): void {
  useSessionStore.setState({
    isPinVerified: true,
    isLocked: false,
    lockedUntil: null,
    lastActiveAt: Date.now(),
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
    await signInWithCustomToken(getAuth(), token).catch(rethrowAuthError);
    unlockSession();
  } finally {
    useSessionStore.setState({isRenewing: false});
  }
}
