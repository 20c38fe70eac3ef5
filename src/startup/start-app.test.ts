import {watchAuthState} from '@api/sign-out';
import {restoreSavedStores} from '@store/persisted.store';
import {initializeLanguage} from '@store/preferences.store';

import {startApp} from './start-app';

jest.mock('@api/saved-queries', () => ({restoreSavedQueries: jest.fn()}));
jest.mock('@api/sign-out', () => ({watchAuthState: jest.fn()}));
jest.mock('@api/watch-network', () => ({watchNetwork: jest.fn()}));
jest.mock('@i18n/i18n', () => ({initializeTranslations: jest.fn()}));
jest.mock('@shared/saved-forms/saved-forms.store', () => ({
  discardExpiredForms: jest.fn(),
}));
jest.mock('@store/persisted.store', () => ({restoreSavedStores: jest.fn()}));
jest.mock('@store/preferences.store', () => ({initializeLanguage: jest.fn()}));
jest.mock('./migrate-saved-data', () => ({migrateSavedData: jest.fn()}));

const STORAGE_ERROR = new Error('The database is locked');

const devices = {
  getLanguageCodes: () => ['hi'],
  photoCache: {deletePickerFiles: jest.fn()},
};
const connectFirebase = jest.fn();

beforeEach(() => jest.resetAllMocks());

test('a sequence that succeeded is not repeated', async () => {
  const waitForStartup = startApp(devices, connectFirebase);
  await waitForStartup();
  await waitForStartup();
  expect(watchAuthState).toHaveBeenCalledTimes(1);
});

test('a single failure is retried before it is reported', async () => {
  restoreSavedStores.mockRejectedValueOnce(STORAGE_ERROR);
  await startApp(devices, connectFirebase)();
  expect(watchAuthState).toHaveBeenCalledTimes(1);
});

test('a failed Firebase connection is retried', async () => {
  connectFirebase.mockRejectedValueOnce(STORAGE_ERROR);
  await startApp(devices, connectFirebase)();
  expect(connectFirebase).toHaveBeenCalledTimes(2);
});

describe('when the saved stores stay unreadable', () => {
  let waitForStartup;

  beforeEach(async () => {
    restoreSavedStores.mockRejectedValue(STORAGE_ERROR);
    waitForStartup = startApp(devices, connectFirebase);
    await waitForStartup().catch(() => undefined);
  });

  test('the failure is reported', async () => {
    await expect(waitForStartup()).rejects.toBe(STORAGE_ERROR);
  });

  test("the phone's language is still applied", () => {
    expect(initializeLanguage).toHaveBeenCalledWith(['hi']);
  });

  test('a later attempt completes without connecting Firebase again', async () => {
    restoreSavedStores.mockResolvedValue();
    await waitForStartup();
    expect(watchAuthState).toHaveBeenCalledTimes(1);
    expect(connectFirebase).toHaveBeenCalledTimes(1);
  });
});
