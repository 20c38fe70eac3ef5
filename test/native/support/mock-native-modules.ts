/** Replaces each library's native module, with the library's own mock where it ships one. */
import '@shopify/flash-list/jestSetup';
import {NativeModules} from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () => ({
  ...jest.requireActual(
    'react-native-device-info/jest/react-native-device-info-mock',
  ),
  getVersion: () => '2.0.0',
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageCode: 'en'}],
}));
jest.mock('react-native-config', () => ({
  FIREBASE_API_KEY: 'sample-key',
  FIREBASE_PROJECT_ID: 'demo-khidki',
  FIREBASE_APP_ID: 'sample-app',
}));

function createNativeModule(methodNames, constants = {}) {
  const methods = [...methodNames, 'addListener', 'removeListeners'].map(
    name => [name, jest.fn(async () => undefined)],
  );
  return {
    ...Object.fromEntries(methods),
    ...constants,
    getConstants: () => constants,
  };
}

// TurboModuleRegistry falls back to NativeModules, so these libraries' JavaScript runs unchanged.
Object.assign(NativeModules, {
  BlePlx: createNativeModule(
    [
      'createClient',
      'state',
      'startDeviceScan',
      'stopDeviceScan',
      'isDeviceConnected',
      'connectToDevice',
      'cancelDeviceConnection',
      'discoverAllServicesAndCharacteristicsForDevice',
      'servicesForDevice',
      'characteristicsForService',
      'writeCharacteristic',
      'monitorCharacteristic',
      'cancelTransaction',
    ],
    {
      ScanEvent: 'ScanEvent',
      ReadEvent: 'ReadEvent',
      StateChangeEvent: 'StateChangeEvent',
      DisconnectionEvent: 'DisconnectionEvent',
    },
  ),
  CaptureProtection: createNativeModule(['allow', 'prevent']),
  DeviceEventManager: createNativeModule(['invokeDefaultBackPressHandler']),
  FingerprintService: {
    listServices: jest.fn(async () => [
      {packageName: 'com.example.scanner', label: 'Sample Scanner'},
    ]),
    startForResult: jest.fn(async () => null),
  },
  ImagePicker: createNativeModule(['launchCamera', 'launchImageLibrary']),
  PermissionsAndroid: createNativeModule([
    'checkPermission',
    'requestPermission',
    'requestMultiplePermissions',
  ]),
  ReactNativeFs: createNativeModule(
    [
      'exists',
      'mkdir',
      'readDir',
      'readFile',
      'scanFile',
      'unlink',
      'writeFile',
    ],
    {
      CachesDirectoryPath: '/cache',
      DocumentDirectoryPath: '/documents',
      DownloadDirectoryPath: '/downloads',
      TemporaryDirectoryPath: '/temporary',
    },
  ),
  RNCDatePicker: createNativeModule(['open', 'dismiss']),
  RNCTimePicker: createNativeModule(['open', 'dismiss']),
  RNCMaterialDatePicker: createNativeModule(['open', 'dismiss']),
  RNCMaterialTimePicker: createNativeModule(['open', 'dismiss']),
  RNCGeolocation: {
    ...createNativeModule(['setConfiguration']),
    getCurrentPosition: jest.fn((_options, report) =>
      report({
        coords: {latitude: 19.07, longitude: 72.87, accuracy: 20},
        timestamp: Date.now(),
      }),
    ),
  },
  RNCImageEditor: createNativeModule(['cropImage']),
  RNCWebViewModule: createNativeModule(['shouldStartLoadWithLockIdentifier']),
  RNDocumentPicker: createNativeModule(['keepLocalCopy', 'pick']),
  RNKeychainManager: createNativeModule([
    'getGenericPasswordForOptions',
    'resetGenericPasswordForOptions',
    'setGenericPasswordForOptions',
  ]),
  RNShare: createNativeModule(['isBase64File', 'open']),
  RNSpeech: {
    ...createNativeModule(['speakWithOptions', 'stop']),
    getAvailableVoices: jest.fn(async () => [{language: 'en-IN'}]),
  },
  RNViewShot: createNativeModule(['captureRef']),
});
