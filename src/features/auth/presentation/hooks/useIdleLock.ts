import {useEffect} from 'react';
import {AppState} from 'react-native';

import {
  ACTIVITY_RESOLUTION_MS,
  lockIfIdle,
  recordActivity,
} from '@store/session-activity';

/** A responder capture handler: it records the touch and never claims it. */
function recordTouch(): boolean {
  recordActivity();
  return false;
}

/** Locks the session after five idle minutes. Timers stop in the background, so it also checks on return. */
export function useIdleLock() {
  useEffect(() => {
    // Android can recreate the activity while the process, and this store, stay alive.
    lockIfIdle();
    const timer = setInterval(lockIfIdle, ACTIVITY_RESOLUTION_MS);
    const subscription = AppState.addEventListener('change', lockIfIdle);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return {recordTouch};
}
