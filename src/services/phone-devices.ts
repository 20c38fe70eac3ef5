import {Linking, Platform} from 'react-native';
import {CaptureProtection} from 'react-native-capture-protection';
import {
  getBrand,
  getBundleId,
  getModel,
  getSystemName,
  getSystemVersion,
  getUniqueId,
  getVersion,
} from 'react-native-device-info';
import {getLocales} from 'react-native-localize';

import type {DeviceDetails} from '@contract';

import {phoneRadio} from './bluetooth/bluetooth.adapter';
import {readAppStoreId} from './build-settings';
import type {Devices} from './devices';
import {phoneDocuments} from './documents/documents.adapter';
import {phoneFiles} from './files/files.adapter';
import {nativeFingerprintService} from './fingerprint/specs/NativeFingerprintService';
import {createPhoneLocation} from './location/location.adapter';
import {phonePhotoCache} from './photos/photo-cache.adapter';
import {phonePhotos} from './photos/photos.adapter';
import {phoneSpeech} from './speech/speech.adapter';
import {AndroidDayDialog} from './views/day-dialog.adapter';
import {IosDayModal} from './views/day-modal.adapter';
import {Gradient} from './views/gradient.adapter';
import {WebPage} from './views/web-page.adapter';

const APP_STORE_URL = 'itms-apps://apps.apple.com';

async function getDeviceDetails(): Promise<DeviceDetails> {
  return {
    id: await getUniqueId(),
    model: `${getBrand()} ${getModel()}`,
    os: `${getSystemName()} ${getSystemVersion()}`,
    app_version: getVersion(),
  };
}

function getStoreUrl(): string {
  if (Platform.OS === 'android')
    return `https://play.google.com/store/apps/details?id=${getBundleId()}`;
  const appStoreId = readAppStoreId();
  return appStoreId ? `${APP_STORE_URL}/app/id${appStoreId}` : APP_STORE_URL;
}

/** On Android, `MainActivity` also hides overlays while this is on. */
function setScreenProtected(isProtected: boolean): void {
  const change = isProtected
    ? CaptureProtection.prevent()
    : CaptureProtection.allow();
  // It rejects once Android has destroyed the activity, which then shows nothing.
  change.catch(() => undefined);
}

/** The real devices, which the phone entry passes to `App`. */
export function createPhoneDevices(): Devices {
  return {
    fingerprint: nativeFingerprintService ?? null,
    bluetooth: phoneRadio,
    cardReaderDriver: null,
    location: createPhoneLocation(),
    photos: phonePhotos,
    photoCache: phonePhotoCache,
    documents: phoneDocuments,
    files: phoneFiles,
    speech: phoneSpeech,
    views: {
      Gradient,
      DayPicker: Platform.OS === 'android' ? AndroidDayDialog : IosDayModal,
      WebPage,
    },
    get appVersion() {
      return getVersion();
    },
    getDeviceDetails,
    getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
    setScreenProtected,
    openStore: () => Linking.openURL(getStoreUrl()),
    openSettings: () => Linking.openSettings(),
    openUrl: url => Linking.openURL(url),
  };
}
