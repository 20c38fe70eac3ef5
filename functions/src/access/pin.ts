import {
  randomBytes,
  scrypt,
  type ScryptOptions,
  timingSafeEqual,
} from 'node:crypto';
import {promisify} from 'node:util';

import {
  isGuessablePin,
  MAX_PIN_FAILURES,
  PIN_LOCK_MS,
  type User,
} from '@contract';
import {computeKeyedHash} from '@server/core/crypto';
import type {ServerDependencies} from '@server/core/dependencies';
import {Refusal} from '@server/core/refusal';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {commitQueued} from '@server/db/commit-atomically';

import {assertSameEpoch} from './sessions';

/** The `pinHashCost` of production: 16 MiB per hash. */
export const PIN_HASH_COST = 2 ** 14;

type HashSettings = Pick<ServerDependencies, 'secrets' | 'pinHashCost'>;

const deriveKey = promisify<string, string, number, ScryptOptions, Buffer>(
  scrypt,
);

/**
 * Returns `scrypt:<salt>:<key>`. The owner's distributor can read the hash and
 * there are only 10,000 PINs, so the input is keyed with the server's secret.
 */
export async function computePinHash(
  {secrets, pinHashCost}: HashSettings,
  pin: string,
  salt = randomBytes(16).toString('base64url'),
): Promise<string> {
  const key = await deriveKey(computeKeyedHash(secrets, 'pin', pin), salt, 32, {
    N: pinHashCost,
  });
  return `scrypt:${salt}:${key.toString('base64url')}`;
}

async function matchesPinHash(
  settings: HashSettings,
  pin: string,
  pinHash: string,
): Promise<boolean> {
  const [, salt] = pinHash.split(':');
  const candidateHash = await computePinHash(settings, pin, salt);
  return timingSafeEqual(Buffer.from(candidateHash), Buffer.from(pinHash));
}

/**
 * Refuses on `field` a guessable `newPin`, or the current PIN of `user`. The answer
 * reveals the current PIN, so call it only after the caller's right to replace it is verified.
 */
export async function assertAcceptablePin(
  settings: HashSettings,
  user: User,
  newPin: string,
  field: string,
): Promise<void> {
  if (isGuessablePin(newPin))
    throw new Refusal('invalid_input', {field, code: 'pin_guessable'});
  if (user.pin_hash && (await matchesPinHash(settings, newPin, user.pin_hash)))
    throw new Refusal('invalid_input', {field, code: 'pin_unchanged'});
}

export function assertNotLocked({locked_until}: User, now: number): void {
  if (locked_until !== null && now < locked_until)
    throw new Refusal('locked', {locked_until});
}

/** Writes the failure count that follows an attempt. Returns the refusal of a wrong PIN. */
function recordPinAttempt(
  commit: Commit,
  user: User,
  isCorrect: boolean,
): Refusal | null {
  const userRef = usersCollection(commit.db).doc(user.id);
  if (isCorrect) {
    commit.update(userRef, {pin_fail_count: 0, locked_until: null});
    return null;
  }

  const hasExpiredLock = user.locked_until !== null;
  const failureCount = (hasExpiredLock ? 0 : user.pin_fail_count) + 1;
  const lockedUntil =
    failureCount >= MAX_PIN_FAILURES ? commit.now + PIN_LOCK_MS : null;
  commit.update(userRef, {
    pin_fail_count: failureCount,
    locked_until: lockedUntil,
  });
  return lockedUntil === null
    ? new Refusal('wrong_pin', {tries_left: MAX_PIN_FAILURES - failureCount})
    : new Refusal('locked', {locked_until: lockedUntil});
}

/**
 * Refuses unless `pin` is the PIN of `user`. The lock check and the failure count
 * share one commit, for a correct PIN too, so concurrent guesses are serialised.
 * `onAttempt` adds to that commit; if it refuses, the PIN is neither judged nor counted.
 */
export async function verifyUserPin(
  dependencies: ServerDependencies,
  user: User,
  pin: string,
  onAttempt?: (commit: Commit) => Promise<void>,
): Promise<void> {
  if (user.pin_hash === null) throw new Refusal('pin_not_set');
  const userRef = usersCollection(dependencies.db).doc(user.id);
  // The commit reads while the hash is computed. Its precondition covers that interval.
  const comparison = matchesPinHash(dependencies, pin, user.pin_hash);
  const attempt = commitQueued(dependencies, userRef, async commit => {
    const [current, isCorrect] = await Promise.all([
      commit.getExisting(userRef),
      comparison,
      onAttempt?.(commit),
    ]);
    assertSameEpoch(current, user);
    assertNotLocked(current, commit.now);
    return recordPinAttempt(commit, current, isCorrect);
  });
  // A queued commit has no handler on `comparison` yet.
  const [refusal] = await Promise.all([attempt, comparison]);
  if (refusal) throw refusal;
}
