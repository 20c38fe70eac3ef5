import {onlineManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

import {RequestError} from './errors';

const subscribeToOnline = (onChange: () => void) =>
  onlineManager.subscribe(onChange);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnline, () =>
    onlineManager.isOnline(),
  );
}

/** Every write calls this first, so nothing is queued for a later connection. */
export function assertOnline(): void {
  if (!onlineManager.isOnline()) throw new RequestError('offline');
}
