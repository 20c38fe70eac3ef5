import {randomBytes} from 'node:crypto';

import {createSampleCapture} from '@dev/devices/sample-capture';
import {DEV_FIREBASE_SETTINGS} from '@dev/environment';

import {createInertModule} from './core-modules';

const BUILD_SETTINGS = {
  FIREBASE_API_KEY: DEV_FIREBASE_SETTINGS.apiKey,
  FIREBASE_PROJECT_ID: DEV_FIREBASE_SETTINGS.projectId,
  FIREBASE_APP_ID: DEV_FIREBASE_SETTINGS.appId,
};

/** The first and last markers of a JPEG. */
export const SAMPLE_PHOTO_BASE64 = '/9j/2Q==';

export function getNetInfoState({network}) {
  return network === 'offline'
    ? {
        type: 'none',
        isConnected: false,
        isInternetReachable: false,
        details: {},
      }
    : {
        type: 'cellular',
        isConnected: true,
        isInternetReachable: true,
        details: {carrier: 'Sample Carrier'},
      };
}

/** The native modules of the app and its libraries, other than storage and networking. */
export function createLibraryModules({device}) {
  return {
    BlePlx: createInertModule([]),
    CaptureProtection: {
      ...createInertModule([]),
      prevent: async () => (device.isScreenProtected = true),
      allow: async () => (device.isScreenProtected = false),
    },
    FingerprintService: {
      listServices: async () => [
        {packageName: 'com.example.scanner', label: 'Sample Scanner'},
      ],
      startForResult: async () => ({PID_DATA: createSampleCapture()}),
    },
    ImagePicker: {
      launchCamera: (_options, respond) =>
        respond({assets: [{base64: SAMPLE_PHOTO_BASE64}]}),
    },
    RNCConfigModule: {getConfig: () => ({config: BUILD_SETTINGS})},
    RNCGeolocation: {
      ...createInertModule(['setConfiguration']),
      getCurrentPosition: (_options, report) =>
        report({
          coords: {latitude: 19.07, longitude: 72.87, accuracy: 20},
          timestamp: Date.now(),
        }),
    },
    RNCImageEditor: createInertModule([]),
    RNCNetInfo: {
      ...createInertModule(['configure']),
      getCurrentState: async () => getNetInfoState(device),
    },
    RNCWebViewModule: createInertModule([]),
    RNLocalize: {
      getLocales: () =>
        device.languageCodes.map(languageCode => ({languageCode})),
    },
    RNDeviceInfo: {
      ...createInertModule([], {
        appVersion: device.appVersion,
        brand: 'Sample',
        model: 'Phone',
        systemName: 'Android',
        systemVersion: '13',
      }),
      getUniqueId: async () => 'sample-device',
    },
    RNDocumentPicker: createInertModule([]),
    RNGestureHandlerModule: {
      ...createInertModule([
        'attachGestureHandler',
        'createGestureHandler',
        'dropGestureHandler',
        'flushOperations',
        'handleClearJSResponder',
        'handleSetJSResponder',
        'updateGestureHandler',
      ]),
      install: () => true,
    },
    RNGetRandomValues: {
      getRandomBase64: byteCount => randomBytes(byteCount).toString('base64'),
    },
    RNShare: createInertModule([]),
    RNSpeech: {
      ...createInertModule(['stop']),
      speakWithOptions: async text => (device.spokenText = text),
      getAvailableVoices: async () => [{language: 'en-IN'}],
    },
  };
}
