import {callFunction} from '@api/call';
import {MAX_VOLUME_USER_COUNT} from '@contract';

import {fetchVolumeInBatch} from './fetch-volumes';

jest.mock('@api/call', () => ({callFunction: jest.fn()}));

const listSentIds = () =>
  jest.mocked(callFunction).mock.calls.map(([, input]) => input.user_ids);

beforeEach(() => jest.resetAllMocks());

test('simultaneous requests share one call', async () => {
  await Promise.all(['first', 'second'].map(fetchVolumeInBatch));
  expect(listSentIds()).toEqual([['first', 'second']]);
});

test('a later request sends only its own id', async () => {
  await fetchVolumeInBatch('first');
  await fetchVolumeInBatch('second');
  expect(listSentIds()).toEqual([['first'], ['second']]);
});

test('a call has at most MAX_VOLUME_USER_COUNT ids', async () => {
  await Promise.all(
    Array.from({length: MAX_VOLUME_USER_COUNT + 1}, (_, index) =>
      fetchVolumeInBatch(`user${index}`),
    ),
  );
  expect(listSentIds().map(ids => ids.length)).toEqual([
    MAX_VOLUME_USER_COUNT,
    1,
  ]);
});
