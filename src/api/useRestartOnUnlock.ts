import {useEffect, useEffectEvent} from 'react';

import {useSessionStore} from '@store/session.store';

import {getRefusalDetails} from './errors';

/**
 * The rules deny a PIN-locked user, and Firestore ends a denied listener. While
 * `error` is such a denial, this calls `restartListener` when the session is unlocked.
 */
export function useRestartOnUnlock(
  error: unknown,
  restartListener: () => void,
): void {
  const isDenied = getRefusalDetails(error) !== undefined;
  const handleUnlock = useEffectEvent(restartListener);
  useEffect(() => {
    if (!isDenied) return;
    return useSessionStore.subscribe((state, previous) => {
      if (previous.isLocked && !state.isLocked) handleUnlock();
    });
  }, [isDenied]);
}
