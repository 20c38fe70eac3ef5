import {getAuth, onAuthStateChanged, signOut} from 'firebase/auth';

import type {FileService} from '@services/files/files.types';
import {clearUserStorage} from '@store/persisted.store';
import {type SignOutReason, useSessionStore} from '@store/session.store';

import {queryClient} from './query-client';

/** Signs out. Sign in then shows `reason`, if the server ended the session. */
export async function endSession(
  reason: SignOutReason | null = null,
): Promise<void> {
  await getAuth().authStateReady();
  if (!getAuth().currentUser) return;
  useSessionStore.setState({signOutReason: reason});
  await signOut(getAuth());
}

/** Mirrors Firebase Auth into the session store, and wipes the user's data on any sign-out. */
export function watchAuthState(files: FileService): () => void {
  return onAuthStateChanged(getAuth(), async user => {
    // A write before hydration would overwrite the saved state with the defaults.
    if (!useSessionStore.persist.hasHydrated())
      await useSessionStore.persist.rehydrate();
    if (user) {
      useSessionStore.setState({userId: user.uid, signOutReason: null});
      return;
    }
    useSessionStore.setState({
      userId: null,
      isPinVerified: false,
      isLocked: true,
      lockedUntil: null,
    });
    await clearUserStorage();
    queryClient.clear();
    await files.deleteSharedFiles();
  });
}
