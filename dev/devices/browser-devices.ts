import type {Devices} from '@services/devices';

import {version} from '../../package.json';
import {browserDocuments} from './browser-documents';
import {browserFiles} from './browser-files';
import {browserPhotoCache} from './browser-photo-cache';
import {browserPhotos} from './browser-photos';
import {browserViews} from './browser-views';
import {recordDeviceEvent} from './events';
import {standInLocation} from './stand-in-location';
import {standInPrinter} from './stand-in-printer';
import {addPeripherals, standInRadio} from './stand-in-radio';
import {standInReader} from './stand-in-reader';
import {standInReaderDriver} from './stand-in-reader-driver';
import {standInScanner} from './stand-in-scanner';
import {standInSpeech} from './stand-in-speech';
import {defineSwitch} from './switches';

const getDriverState = defineSwitch('card_reader_driver', [
  'installed',
  'missing',
]);

/** The devices that the browser entry passes to `App`. */
export function createBrowserDevices(): Devices {
  return {
    fingerprint: standInScanner,
    bluetooth: addPeripherals(standInRadio, [standInReader, standInPrinter]),
    get cardReaderDriver() {
      return getDriverState() === 'installed' ? standInReaderDriver : null;
    },
    location: standInLocation,
    photos: browserPhotos,
    photoCache: browserPhotoCache,
    documents: browserDocuments,
    files: browserFiles,
    speech: standInSpeech,
    views: browserViews,
    appVersion: version,
    getDeviceDetails: async () => ({
      id: 'browser-preview',
      model: 'Browser preview',
      os: 'web',
      app_version: version,
    }),
    getLanguageCodes: () =>
      navigator.languages.map(tag => tag.replace(/-.*/, '')),
    openSettings: async () => recordDeviceEvent('Opened app settings'),
    openStore: async () => recordDeviceEvent('Opened the app store'),
    // A browser cannot block screenshots.
    setScreenProtected() {},
    openUrl: async url => recordDeviceEvent(`Opened ${url}`),
  };
}
