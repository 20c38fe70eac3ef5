import {setImmediate} from 'node:timers/promises';

import {QueryObserver} from '@tanstack/react-query';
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

/** Reports a sign-out on slow storage, and returns the promise of its cleanup. */
function startSlowSignOut() {
  clearUserStorage.mockImplementation(() => setImmediate());
  watchAuthState({
    files: {deleteSharedFiles: jest.fn()},
    photoCache: {deletePhotos: jest.fn(), deletePickerFiles: jest.fn()},
  });
  const [, reportUser] = onAuthStateChanged.mock.lastCall;
  return reportUser(null);
}

test("a sign-out removes the session's data", async () => {
  queryClient.setQueryData(['profile'], 'previous user');

  await startSlowSignOut();

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test("a slow cleanup after sign-out keeps the next session's data", async () => {
  const cleanup = startSlowSignOut();
  await renewSession(async () => ({token: 'sample'}));
  queryClient.setQueryData(['profile'], 'next user');
  await cleanup;

  expect(queryClient.getQueryData(['profile'])).toBe('next user');
});

test('a query that Sign in starts during the cleanup still loads', async () => {
  const cleanup = startSlowSignOut();
  const observer = new QueryObserver(queryClient, {
    queryKey: ['contact'],
    queryFn: () => cleanup.then(() => 'support contact'),
  });
  const unsubscribe = observer.subscribe(() => {});
  await cleanup;
  await setImmediate();

  expect(observer.getCurrentResult().data).toBe('support contact');
  unsubscribe();
});
