import * as logger from 'firebase-functions/logger';

import {HOUR_MS} from '@contract';
import {createFunctions} from '@server/server';
import {setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();

test('only the listed functions keep warm instances', () => {
  const {api, files} = createFunctions(server.dependencies, {api: 2});
  expect([api, files].map(({__endpoint}) => __endpoint.minInstances)).toEqual([
    2, 0,
  ]);
});

test.each([
  [29, []],
  [31, ['books_check_overdue']],
])(
  '%i hours after a books check, the errors are %j',
  async (hourCount, expectedEvents) => {
    await server.runJob('checkBooksNightly');
    server.clock.advance(hourCount * HOUR_MS);
    logger.write.mockClear();
    await server.runJob('reportOverdueBooksCheck');
    expect(logger.write.mock.calls.map(([{message}]) => message)).toEqual(
      expectedEvents,
    );
  },
);
