import {connectAuthEmulator, getAuth} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';

import {type FirebaseSettings, getPasswordCheckAuth} from '@api/firebase';
import {getDatabase} from '@api/firestore-connection';

import {DEV_FIREBASE_SETTINGS, DEV_HOST, type Ports} from './environment';
import {getFunctionsUrl} from './send-dev-command';

/** The settings with which a dev entry initialises Firebase. */
export function getEmulatorSettings(ports: Ports): FirebaseSettings {
  return {...DEV_FIREBASE_SETTINGS, functionsUrl: getFunctionsUrl(ports)};
}

/** Points the app's initialised Auth and Firestore clients at the local emulators. */
export function connectEmulators(ports: Ports): void {
  for (const auth of [getAuth(), getPasswordCheckAuth()]) {
    connectAuthEmulator(auth, `http://${DEV_HOST}:${ports.auth}`, {
      disableWarnings: true,
    });
  }
  connectFirestoreEmulator(getDatabase(), DEV_HOST, ports.firestore);
}
