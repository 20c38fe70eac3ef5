import {mockConnection} from './mock-connection';
import {CALL_RESULTS} from './sample-server';

const TOKEN_LIFETIME_SECONDS = 3600;

function createAuthResponses(userId) {
  const issuedAt = Math.floor(Date.now() / 1000);
  const claims = {
    sub: userId,
    iat: issuedAt,
    exp: issuedAt + TOKEN_LIFETIME_SECONDS,
  };
  const session = {
    localId: userId,
    idToken: `header.${btoa(JSON.stringify(claims))}.signature`,
    refreshToken: 'sample-refresh-token',
    expiresIn: String(TOKEN_LIFETIME_SECONDS),
  };
  return {
    'accounts:signInWithPassword': session,
    'accounts:signInWithCustomToken': session,
    'accounts:lookup': {users: [{localId: userId}]},
  };
}

function getEndpoint(url) {
  return new URL(url).pathname.split('/').at(-1);
}

/** `api` and `files` take the call's name in their data. */
function readCall(url, {body}) {
  const endpoint = getEndpoint(url);
  const {data} = JSON.parse(body);
  return ['api', 'files'].includes(endpoint)
    ? data
    : {name: endpoint, input: data};
}

/** Answers the requests of the real Auth and Functions SDKs. Any password signs in as `userId`. */
export function mockFirebaseFetch(userId) {
  const authResponses = createAuthResponses(userId);
  globalThis.fetch = jest.fn(async (url, options) => {
    if (mockConnection.state === 'stalled') await new Promise(() => {});
    if (mockConnection.state === 'unreachable')
      throw new TypeError('Network request failed');
    const {name} = readCall(url, options);
    if (name in authResponses) return Response.json(authResponses[name]);
    if (!(name in CALL_RESULTS))
      console.error(`CALL_RESULTS has no entry for "${name}"`);
    return Response.json({result: CALL_RESULTS[name]});
  });
}

/** The inputs that callable `name` has received. */
export function listCallInputs(name) {
  return fetch.mock.calls
    .map(([url, options]) => readCall(url, options))
    .filter(call => call.name === name)
    .map(({input}) => input);
}

/** Answers the next request with an error. */
export function rejectNextRequest(error) {
  fetch.mockResolvedValueOnce(Response.json({error}, {status: 400}));
}
