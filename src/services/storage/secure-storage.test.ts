import {getGenericPassword, setGenericPassword} from 'react-native-keychain';

import {secureStorage} from './secure-storage';

const mockAppData = new Map();
const mockKeychain = new Map();

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getItem: async key => mockAppData.get(key) ?? null,
    setItem: async (key, value) => mockAppData.set(key, value),
    removeItem: async key => mockAppData.delete(key),
  }),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: async ({service}) => mockKeychain.delete(service),
}));

const KEYSTORE_ERROR = new Error('Keystore operation failed');

/** Awaits `operation` without waiting out its retry delays. */
async function skipDelays(operation) {
  const [result] = await Promise.all([operation, jest.runAllTimersAsync()]);
  return result;
}

beforeEach(async () => {
  jest.useFakeTimers();
  getGenericPassword.mockImplementation(
    async ({service}) => mockKeychain.get(service) ?? false,
  );
  setGenericPassword.mockImplementation(async (_, password, {service}) =>
    mockKeychain.set(service, {password}),
  );
  await secureStorage.setItem('user', 'token');
});

test('a read is retried while the Keystore is busy', async () => {
  getGenericPassword.mockRejectedValueOnce(KEYSTORE_ERROR);
  expect(await skipDelays(secureStorage.getItem('user'))).toBe('token');
});

test('a write is retried while the Keystore is busy', async () => {
  setGenericPassword.mockRejectedValueOnce(KEYSTORE_ERROR);
  await skipDelays(secureStorage.setItem('user', 'new token'));
  expect(await secureStorage.getItem('user')).toBe('new token');
});

test('a value that stays unreadable counts as absent, and is not deleted', async () => {
  getGenericPassword.mockRejectedValue(KEYSTORE_ERROR);
  expect(await skipDelays(secureStorage.getItem('user'))).toBeNull();
  expect(mockKeychain.has('user')).toBe(true);
});

test('a write that keeps failing is rejected', async () => {
  setGenericPassword.mockRejectedValue(KEYSTORE_ERROR);
  await expect(
    skipDelays(secureStorage.setItem('user', 'new token')),
  ).rejects.toBe(KEYSTORE_ERROR);
});

test('a value from before a reinstall is deleted unread', async () => {
  mockAppData.clear();
  expect(await secureStorage.getItem('user')).toBeNull();
  expect(mockKeychain.has('user')).toBe(false);
});
