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
