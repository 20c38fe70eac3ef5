import {
  CachesDirectoryPath,
  mkdir,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import {deleteMatchingFiles} from '../files/delete-files';
import {deleteAndroidPickerFiles} from './photos.adapter';
import type {PhotoCache} from './photos.types';

const PHOTO_DIRECTORY = `${CachesDirectoryPath}/form-photos`;

async function writePhoto(name: string, base64: string): Promise<void> {
  await mkdir(PHOTO_DIRECTORY);
  await writeFile(`${PHOTO_DIRECTORY}/${name}`, base64, 'base64');
}

export const phonePhotoCache: PhotoCache = {
  // On a full disk, the open form still holds the photo.
  savePhoto: (name, base64) => writePhoto(name, base64).catch(() => undefined),
  readPhoto: name =>
    readFile(`${PHOTO_DIRECTORY}/${name}`, 'base64').catch(() => ''),
  deletePickerFiles: deleteAndroidPickerFiles,
  deletePhotos: namePrefix =>
    deleteMatchingFiles(PHOTO_DIRECTORY, ({name}) =>
      name.startsWith(namePrefix),
    ),
};
