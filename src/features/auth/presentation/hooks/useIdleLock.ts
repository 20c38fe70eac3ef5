import {useEffect} from 'react';
import {AppState, Keyboard} from 'react-native';

import {IDLE_LOCK_MS} from '@config/app.config';
import {SECOND_MS} from '@contract';
import {useSessionStore} from '@store/session.store';

/** The period of the idle check, and the least time between two stored activity timestamps. */
const RESOLUTION_MS = 2 * SECOND_MS;

function lockIfIdle(): void {
  const {isLocked, lastActiveAt} = useSessionStore.getState();
  const idleMs = Date.now() - lastActiveAt;
  // A negative value means that the phone's clock was set back.
  if (isLocked || (idleMs > -RESOLUTION_MS && idleMs < IDLE_LOCK_MS)) return;
  Keyboard.dismiss();
  useSessionStore.setState({isLocked: true});
}

/** A responder capture handler: it records the touch and never claims it. */
function recordTouch(): boolean {
  lockIfIdle();
  const {isLocked, lastActiveAt} = useSessionStore.getState();
  if (!isLocked && Date.now() - lastActiveAt > RESOLUTION_MS)
    useSessionStore.setState({lastActiveAt: Date.now()});
  return false;
}

/** Locks the session after five idle minutes. Timers stop in the background, so it also checks on return. */
export function useIdleLock() {
  useEffect(() => {
    // Android can recreate the activity while the process, and this store, stay alive.
    lockIfIdle();
    const timer = setInterval(lockIfIdle, RESOLUTION_MS);
    const subscription = AppState.addEventListener('change', lockIfIdle);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return {recordTouch};
}
