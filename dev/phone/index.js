// The entry of debug builds: the local emulators, and real devices except for the scanner and the card reader.
// The emulators listen on 127.0.0.1, so Android needs `adb reverse` for each of their ports.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {initializePhoneFirebase} from '@api/firebase.phone';
import {connectEmulators} from '@dev/connect-emulators';
import {addPeripherals} from '@dev/devices/stand-in-radio';
import {standInReader} from '@dev/devices/stand-in-reader';
import {standInReaderDriver} from '@dev/devices/stand-in-reader-driver';
import {standInScanner} from '@dev/devices/stand-in-scanner';
import {DEV_FIREBASE_SETTINGS, DEV_PORTS} from '@dev/environment';
import {createPhoneDevices} from '@services/phone-devices';

import {App} from '../../App';
import {name as appName} from '../../app.json';

initializePhoneFirebase(DEV_FIREBASE_SETTINGS);
connectEmulators(DEV_PORTS);

const phoneDevices = createPhoneDevices();
const devices = {
  ...phoneDevices,
  fingerprint: standInScanner,
  bluetooth: addPeripherals(phoneDevices.bluetooth, [standInReader]),
  cardReaderDriver: standInReaderDriver,
};

function DevRoot() {
  return <App devices={devices} />;
}

AppRegistry.registerComponent(appName, () => DevRoot);
