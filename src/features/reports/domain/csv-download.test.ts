import {createCsvDownload} from './csv-download';

const CURSOR = {transaction_id: 'last-of-first-chunk'};
let fetchChunk, onProgress, download;

function buildChunk(text, next_cursor) {
  return {
    file: {base64: Buffer.from(text).toString('base64')},
    row_count: 1,
    next_cursor,
  };
}

async function serveChunk(cursor) {
  return cursor
    ? buildChunk('कुल\r\n', null)
    : buildChunk('\ufeffनाम\r\n', CURSOR);
}

beforeEach(() => {
  fetchChunk = jest.fn(serveChunk);
  onProgress = jest.fn();
  download = createCsvDownload({fetchChunk, onProgress});
});

test('joins the bytes of the chunks', async () => {
  const {base64} = await download.fetchFile();
  expect(Buffer.from(base64, 'base64').toString()).toBe('\ufeffनाम\r\nकुल\r\n');
});

test('reports the received rows until the file is complete', async () => {
  await download.fetchFile();
  expect(onProgress.mock.calls.flat()).toEqual([0, 1, null]);
});

test('resumes at the chunk that failed', async () => {
  fetchChunk
    .mockImplementationOnce(serveChunk)
    .mockRejectedValueOnce(new Error('unreachable'));
  await expect(download.fetchFile()).rejects.toThrow('unreachable');
  await download.fetchFile();
  expect(fetchChunk.mock.calls.flat()).toEqual([null, CURSOR, CURSOR]);
});

test('starts again after a complete download', async () => {
  await download.fetchFile();
  await download.fetchFile();
  expect(fetchChunk.mock.calls.flat()).toEqual([null, CURSOR, null, CURSOR]);
});

test('requests no further chunk once cancelled', async () => {
  const file = download.fetchFile();
  download.cancel();
  await expect(file).rejects.toThrow('cancelled');
  expect(fetchChunk).toHaveBeenCalledTimes(1);
});
