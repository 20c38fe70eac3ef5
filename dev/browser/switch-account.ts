import {callFunction} from '@api/call';
import {renewSession, signInWithPassword} from '@api/sign-in';
import {endSession} from '@api/sign-out';

/** Signs in through the app's own password and PIN calls, without the typing. */
export async function switchAccount({
  mobile,
  password,
  pin,
}: {
  mobile: string;
  password: string;
  pin: string;
}): Promise<void> {
  await endSession();
  await signInWithPassword(mobile, password);
  await renewSession(() => callFunction('verifyPin', {pin}));
}

/** Opens the session of the custom token in the URL's fragment, which a browser test supplies. */
export async function openSessionFromUrl(): Promise<void> {
  const token = location.hash.slice(1);
  if (!token) return;
  // A reload must find only the saved session.
  history.replaceState(null, '', location.pathname);
  await endSession();
  await renewSession(async () => ({token}));
}
