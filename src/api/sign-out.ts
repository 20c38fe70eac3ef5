import {getAuth, onAuthStateChanged, signOut} from 'firebase/auth';

import type {Devices} from '@services/devices';
import {clearUserStorage} from '@store/persisted.store';
import {type SignOutReason, useSessionStore} from '@store/session.store';

import {queryClient} from './query-client';

let latestCleanup = Promise.resolve();

/** A sign-out's cleanup would also clear the data of a session that starts before it ends. */
export async function waitForSignOutCleanup(): Promise<void> {
  await Promise.allSettled([latestCleanup]);
}

/** Signs out. Sign in then shows `reason`, if the server ended the session. */
export async function endSession(
  reason: SignOutReason | null = null,
): Promise<void> {
  await getAuth().authStateReady();
  if (!getAuth().currentUser) return;
  useSessionStore.setState({signOutReason: reason});
  if (reason !== 'session_ended')
    useSessionStore.setState({changedSecret: null, claimableUserId: null});
  await signOut(getAuth());
}

/** Sign in is already showing. Its queries restart, because a removed one would load for ever. */
function clearQueries(): void {
  queryClient.removeQueries({type: 'inactive'});
  void queryClient.resetQueries();
}

/** Mirrors Firebase Auth into the session store, and wipes the user's data on any sign-out. */
export function watchAuthState({files, photoCache}: Devices): void {
  onAuthStateChanged(getAuth(), async user => {
    if (user) {
      useSessionStore.setState(({closingUserId}) => ({
        userId: user.uid,
        signOutReason: null,
        closingUserId: closingUserId === user.uid ? closingUserId : null,
      }));
      return;
    }
    useSessionStore.setState({
      userId: null,
      isPinVerified: false,
      isLocked: true,
      lockedUntil: null,
    });
    latestCleanup = clearUserStorage().then(clearQueries);
    await latestCleanup;
    await Promise.all([
      files.deleteSharedFiles(),
      photoCache.deletePhotos(''),
      photoCache.deletePickerFiles(),
    ]);
  });
}
