// The entry of debug builds: the local emulators, and real devices except for the scanner.
// The emulators listen on 127.0.0.1, so Android needs `adb reverse` for each of their ports.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {initializePhoneFirebase} from '@api/firebase.phone';
import {connectEmulators} from '@dev/connect-emulators';
import {standInScanner} from '@dev/devices/stand-in-scanner';
import {DEV_FIREBASE_SETTINGS, DEV_PORTS} from '@dev/environment';
import {createPhoneDevices} from '@services/phone-devices';

import {App} from '../../App';
import {name as appName} from '../../app.json';

initializePhoneFirebase(DEV_FIREBASE_SETTINGS);
connectEmulators(DEV_PORTS);

const devices = {...createPhoneDevices(), fingerprint: standInScanner};

function DevRoot() {
  return <App devices={devices} />;
}

AppRegistry.registerComponent(appName, () => DevRoot);
