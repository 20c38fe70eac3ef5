import {SECOND_MS} from '@contract';

/**
 * The Auth emulator stamps users with the real time, and treats a token with an earlier
 * `auth_time` as revoked. A test that verifies tokens sets its clock to this time.
 */
export const TOKEN_CLOCK_TIME = '2099-03-10T10:00:00+05:30';

const encodePart = part =>
  Buffer.from(JSON.stringify(part)).toString('base64url');

/** An ID token as the Auth emulator issues it (unsigned), for a sign-in at the server clock's time. */
export function createIdToken({projectId, clock}, uid, provider = 'password') {
  const issuedAt = Math.floor(Date.now() / SECOND_MS);
  const payload = {
    sub: uid,
    aud: projectId,
    iss: `https://securetoken.google.com/${projectId}`,
    iat: issuedAt,
    exp: issuedAt + 3600,
    auth_time: clock.now() / SECOND_MS,
    firebase: {sign_in_provider: provider},
  };
  return `${encodePart({alg: 'none', typ: 'JWT'})}.${encodePart(payload)}.`;
}
