import type {
  ImageLibraryOptions,
  ImagePickerResponse,
} from 'react-native-image-picker';

import type {PhotoPicker, PhotoResult, PhotoSource} from './photos.types';

/** At this size and quality a document is legible and its JPEG is about 300 KB. */
export const PHOTO_OPTIONS = {
  mediaType: 'photo',
  selectionLimit: 1,
  maxWidth: 1400,
  maxHeight: 1400,
  quality: 0.6,
  includeBase64: true,
  // Transcodes HEIC to JPEG.
  assetRepresentationMode: 'compatible',
} as const satisfies ImageLibraryOptions;

/** Opens the camera or the gallery with `PHOTO_OPTIONS`. */
export type PhotoLauncher = (
  source: PhotoSource,
) => Promise<ImagePickerResponse>;

const PNG_SIGNATURE_BASE64 = 'iVBORw0KGg';

/** The reported type is unreliable: `image/jpg` on iOS, and `image/webp` after conversion to JPEG. */
function detectMimeType(base64: string): string {
  return base64.startsWith(PNG_SIGNATURE_BASE64) ? 'image/png' : 'image/jpeg';
}

function parseResponse(response: ImagePickerResponse): PhotoResult {
  if (response.didCancel) return {status: 'cancelled'};
  if (response.errorCode === 'permission') return {status: 'denied'};
  const base64 = response.assets?.[0]?.base64;
  if (!base64) return {status: 'unavailable'};
  return {status: 'picked', photo: {mimeType: detectMimeType(base64), base64}};
}

/** Maps the responses of react-native-image-picker to photo results. */
export function createPhotoPicker(launch: PhotoLauncher): PhotoPicker {
  return {
    async pickPhoto(source) {
      try {
        return parseResponse(await launch(source));
      } catch {
        return {status: 'unavailable'};
      }
    },
  };
}
