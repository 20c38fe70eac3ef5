import * as logger from 'firebase-functions/logger';

import {logError} from './logging';

jest.mock('firebase-functions/logger');

test('logError omits the message, which may quote request data', () => {
  logError(
    'partner_call_failed',
    new TypeError('Rejected 234123412346\n<Data>secret</Data>'),
    {},
  );
  const [entry] = logger.write.mock.calls[0];
  expect(entry).toMatchObject({
    error_name: 'TypeError',
    error_frames: expect.any(Array),
  });
  expect(JSON.stringify(entry)).not.toMatch(/234123412346|secret/);
});
