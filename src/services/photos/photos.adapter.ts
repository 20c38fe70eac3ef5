import {
  CachesDirectoryPath,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import {PermissionsAndroid, Platform} from 'react-native';
import type {ImagePickerResponse} from 'react-native-image-picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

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

function deleteTemporaryFiles(response: ImagePickerResponse): Promise<void> {
  if (Platform.OS === 'android') {
    // The library also caches a full-size copy that its response does not name.
    return deleteMatchingFiles(CachesDirectoryPath, ({name}) =>
      name.startsWith(ANDROID_TEMPORARY_FILE_PREFIX),
    );
  }
  const fileName = response.assets?.[0]?.fileName;
  return deleteMatchingFiles(
    TemporaryDirectoryPath,
    ({name}) => name === fileName,
  );
}

/** The phone's camera and system photo picker. The latter needs no permission. */
export const phonePhotos = createPhotoPicker(async source => {
  const response =
    source === 'camera'
      ? await takePhoto()
      : await launchImageLibrary(PHOTO_OPTIONS);
  await deleteTemporaryFiles(response);
  return response;
});
