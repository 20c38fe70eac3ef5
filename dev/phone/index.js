// The entry of debug builds: the local emulators, and real devices except for the card reader.
// The emulators listen on 127.0.0.1, so Android needs `adb reverse` for each of their ports.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {initializePhoneFirebase} from '@api/firebase.phone';
import {connectEmulators, getEmulatorSettings} from '@dev/connect-emulators';
import {addPeripherals} from '@dev/devices/stand-in-radio';
import {standInReader} from '@dev/devices/stand-in-reader';
import {standInReaderDriver} from '@dev/devices/stand-in-reader-driver';
import {preferInstalledScanner} from '@dev/devices/stand-in-scanner';
import {DEV_PORTS} from '@dev/environment';
import {createPhoneDevices} from '@services/phone-devices';
import {startApp} from '@startup/start-app';

import {App} from '../../App';
import {name as appName} from '../../app.json';

const phoneDevices = createPhoneDevices();
const devices = {
  ...phoneDevices,
  fingerprint: preferInstalledScanner(phoneDevices.fingerprint),
  bluetooth: addPeripherals(phoneDevices.bluetooth, [standInReader]),
  cardReaderDriver: standInReaderDriver,
};
const waitForStartup = startApp(devices, async () => {
  await initializePhoneFirebase(getEmulatorSettings(DEV_PORTS));
  connectEmulators(DEV_PORTS);
});

function DevRoot() {
  return <App devices={devices} waitForStartup={waitForStartup} />;
}

AppRegistry.registerComponent(appName, () => DevRoot);
