// Must be first: it installs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {initializePhoneFirebase} from '@api/firebase.phone';
import {readFirebaseSettings} from '@services/build-settings';
import {createPhoneDevices} from '@services/phone-devices';

import {App} from './App';
import {name as appName} from './app.json';

initializePhoneFirebase(readFirebaseSettings());

const devices = createPhoneDevices();

function Root() {
  return <App devices={devices} />;
}

AppRegistry.registerComponent(appName, () => Root);
