import {setImmediate} from 'node:timers/promises';

import {onAuthStateChanged} from 'firebase/auth';

import {clearUserStorage} from '@store/persisted.store';

import {queryClient} from './query-client';
import {renewSession} from './sign-in';
import {watchAuthState} from './sign-out';

jest.mock('firebase/auth', () => ({
  getAuth: jest.fn(),
  onAuthStateChanged: jest.fn(),
  signInWithCustomToken: async () => {},
}));
jest.mock('@store/persisted.store', () => ({
  clearUserStorage: jest.fn(),
  createDeviceStore: () => ({setState: jest.fn()}),
}));

afterEach(() => queryClient.clear());

test("a slow cleanup after sign-out keeps the next session's data", async () => {
  clearUserStorage.mockImplementation(() => setImmediate());
  watchAuthState({
    files: {deleteSharedFiles: jest.fn()},
    photoCache: {deletePhotos: jest.fn(), deletePickerFiles: jest.fn()},
  });
  const [, reportUser] = onAuthStateChanged.mock.lastCall;

  const cleanup = reportUser(null);
  await renewSession(async () => ({token: 'sample'}));
  queryClient.setQueryData(['profile'], 'next user');
  await cleanup;

  expect(queryClient.getQueryData(['profile'])).toBe('next user');
});
