import {IDLE_LOCK_MS} from '@config/app.config';
import {SECOND_MS} from '@contract';

import {useSessionStore} from './session.store';

/** The period of the idle check, and the least time between two stored activity timestamps. */
export const ACTIVITY_RESOLUTION_MS = 2 * SECOND_MS;

export function lockIfIdle(): void {
  const {isLocked, lastActiveAt} = useSessionStore.getState();
  const idleMs = Date.now() - lastActiveAt;
  // A negative value means that the phone's clock was set back.
  if (isLocked || (idleMs > -ACTIVITY_RESOLUTION_MS && idleMs < IDLE_LOCK_MS))
    return;
  useSessionStore.setState({isLocked: true});
}

/** Postpones the idle lock after a touch or a keystroke, unless the lock is already due. */
export function recordActivity(): void {
  lockIfIdle();
  const {isLocked, lastActiveAt} = useSessionStore.getState();
  if (!isLocked && Date.now() - lastActiveAt > ACTIVITY_RESOLUTION_MS)
    useSessionStore.setState({lastActiveAt: Date.now()});
}
