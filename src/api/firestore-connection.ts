import {disableNetwork, enableNetwork, getFirestore} from 'firebase/firestore';

let latestReconnection = Promise.resolve();

/**
 * Opens a new connection now. After a failure, the SDK backs off for up to a minute and
 * rejects every server read meanwhile; on React Native it gets no connectivity events.
 */
export function reconnectFirestore(): void {
  const firestore = getFirestore();
  latestReconnection = disableNetwork(firestore).then(() =>
    enableNetwork(firestore),
  );
}

/** A server read that starts during `reconnectFirestore` is rejected, so it awaits this first. */
export function waitForReconnection(): Promise<void> {
  return latestReconnection;
}
