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
