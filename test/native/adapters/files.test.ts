import {NativeModules, Platform} from 'react-native';

import {phoneFiles} from '@services/files/files.adapter';

import {answerPermissionPrompts, setApiLevel} from '../support/mock-android';

const {ReactNativeFs, RNShare} = NativeModules;
const file = {
  name: 'report.csv',
  mimeType: 'text/csv',
  encoding: 'utf8',
  data: 'a,b',
};

beforeEach(() => {
  jest.clearAllMocks();
  setApiLevel(34);
  answerPermissionPrompts('granted');
  ReactNativeFs.readDir.mockResolvedValue([]);
  RNShare.open.mockResolvedValue({success: false, message: 'CANCELED'});
});

it('shares a cache file, and resolves when the user cancels', async () => {
  await phoneFiles.shareFile(file);
  expect(RNShare.open.mock.lastCall).toMatchObject([
    {url: 'file:///cache/shared/report.csv', type: 'text/csv'},
  ]);
});

it('can delete a shared file that has not expired', async () => {
  ReactNativeFs.readDir.mockResolvedValue([
    {path: 'recent.png', mtime: Date.now() / 1000},
  ]);
  await phoneFiles.deleteSharedFiles();
  expect(ReactNativeFs.unlink.mock.calls).toEqual([['recent.png']]);
});

it('deletes only expired shared files', async () => {
  ReactNativeFs.readDir.mockResolvedValue([
    {path: 'expired.png', mtime: 1},
    {path: 'recent.png', mtime: Date.now() / 1000},
  ]);
  await phoneFiles.shareFile(file);
  expect(ReactNativeFs.unlink.mock.calls).toEqual([['expired.png']]);
});

it.each([
  ['android', '/downloads/report.csv'],
  ['ios', '/documents/report.csv'],
])('needs no permission on %s to write %s', async (platform, path) => {
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
  answerPermissionPrompts('denied');
  await phoneFiles.saveFile(file).finally(replacedPlatform.restore);
  expect(ReactNativeFs.writeFile).toHaveBeenCalledWith(
    path,
    btoa('a,b'),
    expect.anything(),
  );
});

it('indexes the saved file on Android 10 once permission is granted', async () => {
  setApiLevel(29);
  await phoneFiles.saveFile(file);
  expect(ReactNativeFs.scanFile).toHaveBeenCalledWith('/downloads/report.csv');
});

it('rejects a save on Android 10 when permission is refused', async () => {
  setApiLevel(29);
  answerPermissionPrompts('denied');
  await expect(phoneFiles.saveFile(file)).rejects.toThrow(
    'WRITE_EXTERNAL_STORAGE',
  );
});
