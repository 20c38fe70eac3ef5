import * as fs from '@dr.pogodin/react-native-fs';
import {PermissionsAndroid, Platform} from 'react-native';
import Share from 'react-native-share';

import {phoneFiles} from './files.adapter';

jest.mock('react-native', () => ({
  Platform: {},
  PermissionsAndroid: {
    PERMISSIONS: {},
    RESULTS: {GRANTED: 'granted'},
    request: jest.fn(async () => 'denied'),
  },
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  DownloadDirectoryPath: '/downloads',
  exists: async () => false,
  mkdir: jest.fn(),
  readDir: jest.fn(() => Promise.reject(new Error('ENOENT'))),
  scanFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const file = {
  name: 'report.csv',
  mimeType: 'text/csv',
  encoding: 'utf8',
  data: 'a,b',
};

beforeEach(() => jest.clearAllMocks());

describe('shareFile', () => {
  it('shares a cache file and allows cancelling', async () => {
    await phoneFiles.shareFile(file);
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/shared/report.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  it('deletes only expired shared files', async () => {
    fs.readDir.mockResolvedValueOnce([
      {path: 'expired.png', mtime: new Date(0)},
      {path: 'recent.png', mtime: new Date()},
    ]);
    await phoneFiles.shareFile(file);
    expect(fs.unlink.mock.calls).toEqual([['expired.png']]);
  });
});

describe('deleteSharedFiles', () => {
  it('deletes a shared file that has not expired', async () => {
    fs.readDir.mockResolvedValueOnce([{path: 'recent.png', mtime: new Date()}]);
    await phoneFiles.deleteSharedFiles();
    expect(fs.unlink.mock.calls).toEqual([['recent.png']]);
  });
});

describe('saveFile', () => {
  it.each([
    [{OS: 'android', Version: 30}, '/downloads/report.csv'],
    [{OS: 'ios', Version: '18.0'}, '/documents/report.csv'],
  ])('needs no permission on %j to write %s', async (platform, path) => {
    Object.assign(Platform, platform);
    await phoneFiles.saveFile(file);
    expect(fs.writeFile).toHaveBeenCalledWith(path, 'a,b', 'utf8');
  });

  it('indexes the file on Android 10 once permission is granted', async () => {
    Object.assign(Platform, {OS: 'android', Version: 29});
    PermissionsAndroid.request.mockResolvedValueOnce('granted');
    await phoneFiles.saveFile(file);
    expect(fs.scanFile).toHaveBeenCalledWith('/downloads/report.csv');
  });

  it('rejects on Android 10 when permission is refused', async () => {
    Object.assign(Platform, {OS: 'android', Version: 29});
    await expect(phoneFiles.saveFile(file)).rejects.toThrow(
      'WRITE_EXTERNAL_STORAGE',
    );
  });
});
