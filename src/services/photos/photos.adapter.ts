import {
  CachesDirectoryPath,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import ImageEditor from '@react-native-community/image-editor';
import {PermissionsAndroid, Platform} from 'react-native';
import type {ImagePickerResponse} from 'react-native-image-picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {MAX_PHOTO_BASE64_LENGTH} from '@contract';

import {deleteMatchingFiles} from '../files/delete-files';
import {createPhotoPicker, PHOTO_OPTIONS} from './photo-picker';

const ANDROID_TEMPORARY_FILE_PREFIX = 'rn_image_picker_lib_temp_';

async function takePhoto(): Promise<ImagePickerResponse> {
  if (Platform.OS === 'android') {
    const result = await PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.CAMERA,
    );
    if (result !== PermissionsAndroid.RESULTS.GRANTED)
      return {errorCode: 'permission'};
  }
  return launchCamera(PHOTO_OPTIONS);
}

/** On Android, the library caches a full-size copy that its response does not name. */
export function deleteAndroidPickerFiles(): Promise<void> {
  return deleteMatchingFiles(CachesDirectoryPath, ({name}) =>
    name.startsWith(ANDROID_TEMPORARY_FILE_PREFIX),
  );
}

function deleteTemporaryFiles(response: ImagePickerResponse): Promise<void> {
  if (Platform.OS === 'android') return deleteAndroidPickerFiles();
  const fileName = response.assets?.[0]?.fileName;
  return deleteMatchingFiles(
    TemporaryDirectoryPath,
    ({name}) => name === fileName,
  );
}

/** The picker downscales a PNG but cannot compress it. A PNG that fits stays as it is, because JPEG has no transparency. */
async function compressOversizedPhoto(
  response: ImagePickerResponse,
): Promise<ImagePickerResponse> {
  const {base64 = '', uri, width, height} = response.assets?.[0] ?? {};
  if (base64.length <= MAX_PHOTO_BASE64_LENGTH || !uri || !width || !height)
    return response;
  const jpeg = await ImageEditor.cropImage(uri, {
    offset: {x: 0, y: 0},
    size: {width, height},
    format: 'jpeg',
    quality: PHOTO_OPTIONS.quality,
    includeBase64: true,
  });
  await unlink(jpeg.path);
  return {assets: [{base64: jpeg.base64}]};
}

/** The phone's camera and system photo picker. The latter needs no permission. */
export const phonePhotos = createPhotoPicker(async source => {
  const response =
    source === 'camera'
      ? await takePhoto()
      : await launchImageLibrary(PHOTO_OPTIONS);
  try {
    return await compressOversizedPhoto(response);
  } finally {
    await deleteTemporaryFiles(response);
  }
});
