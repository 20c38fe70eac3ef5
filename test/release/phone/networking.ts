import {randomUUID} from 'node:crypto';
import {once} from 'node:events';

import {DEV_HOST, DEV_PROJECT_ID} from '@dev/environment';
import {TEST_PORTS} from '@test/support/ports';

/** The only addresses that the app may use, and the emulator behind each. */
const EMULATOR_URLS = {
  'https://identitytoolkit.googleapis.com': `http://${DEV_HOST}:${TEST_PORTS.auth}/identitytoolkit.googleapis.com`,
  'https://securetoken.googleapis.com': `http://${DEV_HOST}:${TEST_PORTS.auth}/securetoken.googleapis.com`,
  'https://firestore.googleapis.com': `http://${DEV_HOST}:${TEST_PORTS.firestore}`,
  [`https://asia-south1-${DEV_PROJECT_ID}.cloudfunctions.net`]: `http://${DEV_HOST}:${TEST_PORTS.functions}/${DEV_PROJECT_ID}/asia-south1`,
};

/** The modules behind React Native's `XMLHttpRequest` and `fetch`. */
export function createNetworkingModules({
  device,
  emit,
  reportError,
  connections,
}) {
  const blobs = new Map();

  function createBlob(text) {
    const blobId = randomUUID();
    blobs.set(blobId, text);
    return {blobId, offset: 0, size: Buffer.byteLength(text)};
  }

  function getEmulatorUrl(url) {
    const {origin, pathname, search} = new URL(url, 'file:');
    if (origin.endsWith('.cloudfunctions.net'))
      device.calledFunctions.add(pathname.slice(1));
    if (origin in EMULATOR_URLS)
      return EMULATOR_URLS[origin] + pathname + search;
    reportError(`The app requested ${url}, which is not a Firebase address`);
    throw new Error(`Refused ${origin}`);
  }

  async function performRequest(
    requestId,
    url,
    options,
    {responseType, isIncremental},
  ) {
    const emulatorUrl = getEmulatorUrl(url);
    // With a signal but no data, a request waits until its connection is dropped.
    if (device.network === 'no_data') await once(options.signal, 'abort');
    if (device.network === 'offline') throw new Error('Unable to resolve host');
    const response = await fetch(emulatorUrl, {...options, redirect: 'error'});
    emit('didReceiveNetworkResponse', [
      requestId,
      response.status,
      Object.fromEntries(response.headers),
      url,
    ]);
    if (isIncremental && responseType === 'text') {
      for await (const text of response.body.pipeThrough(
        new TextDecoderStream(),
      ))
        emit('didReceiveNetworkIncrementalData', [requestId, text]);
    } else {
      const text = await response.text();
      emit('didReceiveNetworkData', [
        requestId,
        responseType === 'blob' ? createBlob(text) : text,
      ]);
    }
  }

  return {
    Networking: {
      sendRequest(
        method,
        url,
        requestId,
        headers,
        body,
        responseType,
        isIncremental,
      ) {
        const connection = new AbortController();
        connections.set(requestId, connection);
        const options = {
          method,
          headers,
          body: body.string || undefined,
          signal: connection.signal,
        };
        performRequest(requestId, url, options, {
          responseType,
          isIncremental,
        }).then(
          () => emit('didCompleteNetworkResponse', [requestId, null]),
          error =>
            emit('didCompleteNetworkResponse', [requestId, error.message]),
        );
      },
      abortRequest: requestId => connections.get(requestId)?.abort(),
    },
    BlobModule: {
      getConstants: () => ({}),
      addNetworkingHandler() {},
      createFromParts: (parts, blobId) =>
        blobs.set(blobId, parts.map(({data}) => data).join('')),
      release: blobId => blobs.delete(blobId),
    },
    FileReaderModule: {readAsText: async ({blobId}) => blobs.get(blobId)},
  };
}
