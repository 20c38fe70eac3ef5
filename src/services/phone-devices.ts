import {Linking, Platform} from 'react-native';
import DeviceInfo from 'react-native-device-info';

import type {DeviceDetails} from '@contract';

import {phoneRadio} from './bluetooth/bluetooth.adapter';
import type {Devices} from './devices';
import {phoneFiles} from './files/files.adapter';
import {nativeFingerprintService} from './fingerprint/specs/NativeFingerprintService';
import {createPhoneLocation} from './location/location.adapter';
import {phonePhotos} from './photos/photos.adapter';
import {AndroidDayDialog} from './views/day-dialog.adapter';
import {IosDayModal} from './views/day-modal.adapter';
import {Gradient} from './views/gradient.adapter';
import {WebPage} from './views/web-page.adapter';

async function getDeviceDetails(): Promise<DeviceDetails> {
  return {
    id: await DeviceInfo.getUniqueId(),
    model: `${DeviceInfo.getBrand()} ${DeviceInfo.getModel()}`,
    os: `${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`,
    app_version: DeviceInfo.getVersion(),
  };
}

/** The real devices, which the phone entry passes to `App`. */
export function createPhoneDevices(): Devices {
  return {
    fingerprint: nativeFingerprintService ?? null,
    bluetooth: phoneRadio,
    cardReaderDriver: null,
    location: createPhoneLocation(),
    photos: phonePhotos,
    files: phoneFiles,
    views: {
      Gradient,
      DayPicker: Platform.OS === 'android' ? AndroidDayDialog : IosDayModal,
      WebPage,
    },
    getDeviceDetails,
    openSettings: () => Linking.openSettings(),
    openUrl: url => Linking.openURL(url),
  };
}
