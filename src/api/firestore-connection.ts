import {getApp} from 'firebase/app';
import {
  disableNetwork,
  enableNetwork,
  type Firestore,
  initializeFirestore,
} from 'firebase/firestore';

let latestReconnection = Promise.resolve();

/** Returns the one Firestore instance. The first call creates it, so start-up does not load the SDK. */
export function getDatabase(): Firestore {
  // React Native's networking does not stream responses.
  return initializeFirestore(getApp(), {experimentalForceLongPolling: true});
}

/**
 * Opens a new connection now. After a failure, the SDK backs off for up to a minute and
 * rejects every server read meanwhile; on React Native it gets no connectivity events.
 */
export function reconnectFirestore(): void {
  const firestore = getDatabase();
  latestReconnection = disableNetwork(firestore).then(() =>
    enableNetwork(firestore),
  );
}

/** A server read that starts during `reconnectFirestore` is rejected, so it awaits this first. */
export function waitForReconnection(): Promise<void> {
  return latestReconnection;
}
