import {getAuth, signInWithEmailAndPassword, signOut} from 'firebase/auth';

import {getPasswordCheckAuth} from './firebase';
import {assertOnline} from './online';
import {rethrowAuthError} from './sign-in';

/** Checks the signed-in user's password, and returns the proof that callables take as `password_proof`. */
export async function createPasswordProof(password: string): Promise<string> {
  assertOnline();
  const auth = getPasswordCheckAuth();
  const {user} = await signInWithEmailAndPassword(
    auth,
    getAuth().currentUser?.email ?? '',
    password,
  ).catch(error => rethrowAuthError(error, 'wrong_password'));
  const idToken = await user.getIdToken();
  await signOut(auth);
  return idToken;
}
