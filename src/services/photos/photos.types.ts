export type PhotoSource = 'camera' | 'gallery';

export interface PickedPhoto {
  mimeType: string;
  base64: string;
}

export type PhotoResult =
  | {status: 'picked'; photo: PickedPhoto}
  | {status: 'cancelled' | 'denied' | 'unavailable'};

export interface PhotoPicker {
  /** Picks one photo, downscaled to about 300 KB. Leaves no file behind and never rejects. */
  pickPhoto(source: PhotoSource): Promise<PhotoResult>;
}

/** Keeps the photos of unsent forms, as base64, in the app's private cache. No method rejects. */
export interface PhotoCache {
  savePhoto(name: string, base64: string): Promise<void>;
  /** Resolves with empty text if the photo was not saved, or the system has cleared the cache. */
  readPhoto(name: string): Promise<string>;
  deletePhotos(namePrefix: string): Promise<void>;
  /** Deletes what the camera wrote for a picker that was killed before it could. */
  deletePickerFiles(): Promise<void>;
}
