import type {Asset} from 'react-native-image-picker';
import {launchImageLibrary} from 'react-native-image-picker';

import {createPhotoPicker, PHOTO_OPTIONS} from '@services/photos/photo-picker';

import {defineSwitch} from './switches';

const getCameraState = defineSwitch('camera', ['granted', 'denied']);

/** Applies `PHOTO_OPTIONS`, which the library does only on a phone. */
async function downscaleAsset({uri = ''}: Asset): Promise<Asset> {
  const image = new Image();
  image.src = uri;
  try {
    await image.decode();
  } catch {
    // A file that is not an image is passed on unchanged, for `photoSchema` to refuse.
    return {base64: uri.split(',')[1]};
  }
  const {maxWidth, maxHeight, quality} = PHOTO_OPTIONS;
  const scale = Math.min(1, maxWidth / image.width, maxHeight / image.height);
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const [, base64] = canvas.toDataURL('image/jpeg', quality).split(',');
  return {base64};
}

/** Opens a file chooser for both sources. The camera follows the `camera` switch. */
export const browserPhotos = createPhotoPicker(async source => {
  if (source === 'camera' && getCameraState() === 'denied') {
    return {errorCode: 'permission'};
  }
  const response = await launchImageLibrary(PHOTO_OPTIONS);
  const asset = response.assets?.[0];
  return asset ? {assets: [await downscaleAsset(asset)]} : response;
});
