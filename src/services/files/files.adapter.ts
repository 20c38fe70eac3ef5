import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  DownloadDirectoryPath,
  exists,
  mkdir,
  scanFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {PermissionsAndroid, Platform} from 'react-native';
import Share from 'react-native-share';

import {HOUR_MS} from '@contract';

import {deleteMatchingFiles} from './delete-files';
import {findUnusedPath, sanitizeFileName} from './file-names';
import type {FileContent, FileService} from './files.types';

/** Inside the cache directory, which react-native-share's FileProvider exposes. */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

/** The receiving app reads the file after the share sheet has closed. */
const SHARED_FILE_LIFETIME_MS = HOUR_MS;

/** From Android 11, an app creates files in Downloads without a permission. */
const ANDROID_11_API_LEVEL = 30;

async function writeNewFile(
  directory: string,
  file: FileContent,
): Promise<string> {
  await mkdir(directory);
  const path = await findUnusedPath(
    directory,
    sanitizeFileName(file.name),
    exists,
  );
  await writeFile(path, file.data, file.encoding);
  return path;
}

async function requireStoragePermission(): Promise<void> {
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE,
  );
  if (result !== PermissionsAndroid.RESULTS.GRANTED) {
    throw new Error(`WRITE_EXTERNAL_STORAGE request returned "${result}"`);
  }
}

/** Shares through the system sheet. Saves to Downloads on Android, and to the Files app on iOS. */
export const phoneFiles: FileService = {
  async shareFile(file) {
    const expiryTime = Date.now() - SHARED_FILE_LIFETIME_MS;
    await deleteMatchingFiles(
      SHARE_DIRECTORY,
      ({mtime}) => (mtime?.getTime() ?? 0) < expiryTime,
    );
    const path = await writeNewFile(SHARE_DIRECTORY, file);
    await Share.open({
      url: encodeURI(`file://${path}`),
      type: file.mimeType,
      failOnCancel: false,
    });
  },

  deleteSharedFiles: () => deleteMatchingFiles(SHARE_DIRECTORY, () => true),

  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },

  async saveFile(file) {
    if (Platform.OS !== 'android') {
      await writeNewFile(DocumentDirectoryPath, file);
      return;
    }
    if (Platform.Version < ANDROID_11_API_LEVEL)
      await requireStoragePermission();
    await scanFile(await writeNewFile(DownloadDirectoryPath, file));
  },
};
