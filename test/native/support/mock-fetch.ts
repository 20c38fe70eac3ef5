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

/** Answers the requests of the real Auth and Functions SDKs. Any password signs in as `userId`. */
export function mockFirebaseFetch(userId) {
  const authResponses = createAuthResponses(userId);
  globalThis.fetch = jest.fn(async url => {
    const endpoint = getEndpoint(url);
    if (endpoint in authResponses)
      return Response.json(authResponses[endpoint]);
    if (!(endpoint in CALL_RESULTS))
      console.error(`CALL_RESULTS has no entry for "${endpoint}"`);
    return Response.json({result: CALL_RESULTS[endpoint]});
  });
}

/** The inputs that callable `name` has received. */
export function listCallInputs(name) {
  return fetch.mock.calls
    .filter(([url]) => getEndpoint(url) === name)
    .map(([, {body}]) => JSON.parse(body).data);
}
