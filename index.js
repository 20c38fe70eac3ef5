// Must be first: it installs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {initializePhoneFirebase} from '@api/firebase.phone';
import {readFirebaseSettings} from '@services/build-settings';
import {createPhoneDevices} from '@services/phone-devices';
import {startApp} from '@startup/start-app';

import {App} from './App';
import {name as appName} from './app.json';

const devices = createPhoneDevices();
const firebaseSettings = readFirebaseSettings();
const waitForStartup = startApp(devices, () =>
  initializePhoneFirebase(firebaseSettings),
);

function Root() {
  return <App devices={devices} waitForStartup={waitForStartup} />;
}

AppRegistry.registerComponent(appName, () => Root);
