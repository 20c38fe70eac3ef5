import type {ParsedInput} from '@contract';
import {type Secret, useSessionStore} from '@store/session.store';

import {callFunction} from './call';
import {getRefusalDetails, isReplyLost, LostChangeError} from './errors';
import {createPasswordProof} from './password-proof';
import {isSignedIn, renewSession, signInWithPassword} from './sign-in';

/** Runs `send`. After a lost reply, resolves only if `checkIsApplied` confirms the change. */
async function sendSecretChange(
  secret: Secret,
  send: () => Promise<unknown>,
  checkIsApplied: () => Promise<boolean>,
): Promise<void> {
  const {changedSecret: earlierSecret} = useSessionStore.getState();
  // Saved first, because the app may be closed before any reply arrives.
  useSessionStore.setState({changedSecret: secret});
  try {
    await send();
  } catch (error) {
    // A retry is refused if an earlier, unconfirmed attempt was applied.
    const mayBeApplied = isReplyLost(error) || earlierSecret === secret;
    const isApplied =
      mayBeApplied &&
      (await checkIsApplied().catch(() => {
        throw new LostChangeError(secret, 'unconfirmed');
      }));
    if (isApplied) return;
    // `changedSecret` stays set, because the lost request may still commit after the check.
    if (isReplyLost(error)) throw new LostChangeError(secret, 'unchanged');
    useSessionStore.setState({changedSecret: null});
    throw error;
  }
}

/** Whether `signIn` succeeds. It rejects for any failure other than a wrong password. */
async function isPasswordAccepted(signIn: Promise<unknown>): Promise<boolean> {
  try {
    await signIn;
    return true;
  } catch (error) {
    const code = getRefusalDetails(error)?.code;
    if (code === 'wrong_password' || code === 'wrong_credentials') return false;
    throw error;
  }
}

/** If the server has ended the session, this also signs out. */
async function checkSessionEnded(): Promise<boolean> {
  try {
    await callFunction('getPinStatus', {});
    return false;
  } catch (error) {
    if (isSignedIn()) throw error;
    return true;
  }
}

/** `requestToken` replaces the PIN, which ends the current session. */
export function changePin(
  requestToken: () => Promise<{token: string}>,
): Promise<void> {
  return sendSecretChange(
    'pin',
    () => renewSession(requestToken),
    checkSessionEnded,
  );
}

export function changePassword(
  password: string,
  new_password: string,
): Promise<void> {
  return sendSecretChange(
    'password',
    async () => {
      const password_proof = await createPasswordProof(password);
      await renewSession(() =>
        callFunction('changePassword', {password_proof, new_password}),
      );
    },
    async () => {
      if (await checkSessionEnded()) return true;
      // The server replaces the password before it ends the sessions, and may have failed in between.
      return isPasswordAccepted(createPasswordProof(new_password));
    },
  );
}

/** Sets the password by OTP and signs in. Resolves to false if it was set but the sign-in failed. */
export async function resetPassword(
  input: ParsedInput<'resetPassword'>,
): Promise<boolean> {
  const signIn = () =>
    isPasswordAccepted(signInWithPassword(input.mobile, input.new_password));
  useSessionStore.setState({isResetUnconfirmed: true});
  await sendSecretChange(
    'password',
    () => callFunction('resetPassword', input),
    signIn,
  );
  useSessionStore.setState({isResetUnconfirmed: false});
  return signIn().catch(() => false);
}
