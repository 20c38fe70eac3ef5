import {gzipSync} from 'node:zlib';

import {
  DEFAULT_MAX_REQUEST_BYTES,
  listPanDocumentKinds,
  MAX_CAPTURE_LENGTH,
  MAX_PHOTO_BASE64_LENGTH,
} from '@contract';
import {serveFunctions} from '@test/support/serve-functions';
import {setUpTestServer} from '@test/support/test-server';

const LARGEST_PHOTO = 'A'.repeat(MAX_PHOTO_BASE64_LENGTH);
const OVERSIZED_TEXT = 'A'.repeat(DEFAULT_MAX_REQUEST_BYTES);

const server = setUpTestServer();
let functionsServer;

beforeEach(async () => {
  functionsServer = await serveFunctions(server.dependencies);
});
afterEach(() => functionsServer.close());

async function postBody(functionName, body, headers = {}) {
  const response = await fetch(
    `${functionsServer.functionsUrl}/${functionName}`,
    {
      method: 'POST',
      headers: {'Content-Type': 'application/json', ...headers},
      body,
    },
  );
  return (await response.json()).error.details.reason;
}

const getRefusalReason = (functionName, data) =>
  postBody(functionName, JSON.stringify({data}));

test.each([
  ['a public call', 'api', {name: 'register', input: {name: OVERSIZED_TEXT}}],
  ['an unknown call', 'files', {name: 'unknown', input: OVERSIZED_TEXT}],
  ['a dedicated function', 'verifyPin', {pin: OVERSIZED_TEXT}],
  [
    'a call with its own limit',
    'files',
    {name: 'uploadPhoto', input: {photo: LARGEST_PHOTO.repeat(2)}},
  ],
])('%s refuses an oversized body', async (_, functionName, data) => {
  expect(await getRefusalReason(functionName, data)).toBe('request_too_large');
});

test('a body of many small values is refused within the byte limit', async () => {
  const documents = Array.from({length: 10_000}, () => ({}));
  expect(await getRefusalReason('submitPan', {documents})).toBe(
    'request_too_large',
  );
});

test('a deeply nested body is refused', async () => {
  const body = `{"data":${'['.repeat(20_000)}${']'.repeat(20_000)}}`;
  expect(await postBody('verifyPin', body)).toBe('request_too_large');
});

test('a compressed body is measured after decompression', async () => {
  const body = gzipSync(JSON.stringify({data: {pin: OVERSIZED_TEXT}}));
  expect(await postBody('verifyPin', body, {'Content-Encoding': 'gzip'})).toBe(
    'request_too_large',
  );
});

test.each([
  ['files', {name: 'uploadPhoto', input: {photo: LARGEST_PHOTO}}],
  ['aepsTxn', {pid_xml: '"'.repeat(MAX_CAPTURE_LENGTH)}],
  [
    'submitPan',
    {documents: listPanDocumentKinds('correction').map(() => LARGEST_PHOTO)},
  ],
])('the largest input of %s reaches the access check', async (name, data) => {
  expect(await getRefusalReason(name, data)).toBe('unauthenticated');
});
