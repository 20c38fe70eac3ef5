import {connectAuthEmulator, getAuth} from 'firebase/auth';
import {connectFirestoreEmulator, getFirestore} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';

import {getPasswordCheckAuth, getRegionalFunctions} from '@api/firebase';

import {DEV_HOST, type Ports} from './environment';

/** Points the app's initialised Firebase clients at the local emulators. */
export function connectEmulators(ports: Ports): void {
  for (const auth of [getAuth(), getPasswordCheckAuth()]) {
    connectAuthEmulator(auth, `http://${DEV_HOST}:${ports.auth}`, {
      disableWarnings: true,
    });
  }
  connectFirestoreEmulator(getFirestore(), DEV_HOST, ports.firestore);
  connectFunctionsEmulator(getRegionalFunctions(), DEV_HOST, ports.functions);
}
