import type {DeviceDetails} from '@contract';

import type {BluetoothRadio} from './bluetooth/bluetooth.types';
import type {CardReaderDriver} from './card-reader/card-reader.types';
import type {DocumentPicker} from './documents/documents.types';
import type {FileService} from './files/files.types';
import type {FingerprintModule} from './fingerprint/fingerprint.types';
import type {LocationService} from './location/location.types';
import type {PhotoCache, PhotoPicker} from './photos/photos.types';
import type {SpeechEngine} from './speech/speech.types';
import type {NativeViews} from './views/views.types';

/** Everything that the app needs from the phone. The entry file passes it to `App`. */
export interface Devices {
  /** `null` on iOS, which has no registered device services. */
  fingerprint: FingerprintModule | null;
  bluetooth: BluetoothRadio;
  /** Comes with the acquiring bank. Without one, Micro ATM says that readers are not supported. */
  cardReaderDriver: CardReaderDriver | null;
  location: LocationService;
  photos: PhotoPicker;
  photoCache: PhotoCache;
  documents: DocumentPicker;
  files: FileService;
  speech: SpeechEngine;
  views: NativeViews;
  /** The version name of this build. */
  appVersion: string;
  getDeviceDetails(): Promise<DeviceDetails>;
  /** Returns the ISO 639 codes of the phone's languages, most preferred first. */
  getLanguageCodes(): string[];
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Opens the store from which this app is updated. */
  openStore(): Promise<void>;
  /** Blocks or allows screenshots, screen recording and, on Android, other apps' overlays. */
  setScreenProtected(isProtected: boolean): void;
  /** Opens `url` in another app; rejects if none handles it. */
  openUrl(url: string): Promise<void>;
}
