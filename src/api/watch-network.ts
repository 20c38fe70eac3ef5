import {onlineManager} from '@tanstack/react-query';

import {
  type NetworkStatus,
  subscribeToNetwork,
} from '@services/network/network';

import {reconnectFirestore} from './firestore-connection';

/** Follows the phone's connectivity. A connection does not survive a change of network, so Firestore then reconnects. */
export function watchNetwork(): void {
  let previous: NetworkStatus | null = null;
  // Replaces the default listener, which expects a browser's events.
  onlineManager.setEventListener(() => undefined);
  subscribeToNetwork(status => {
    const isNewConnection =
      previous &&
      status.isOnline &&
      (!previous.isOnline || status.networkId !== previous.networkId);
    previous = status;
    if (isNewConnection) reconnectFirestore();
    onlineManager.setOnline(status.isOnline);
  });
}
