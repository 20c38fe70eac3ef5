import {MINUTE_MS} from '@contract';
import {computeKeyedHash, generateCode} from '@server/core/crypto';
import type {ServerDependencies} from '@server/core/dependencies';
import {Refusal} from '@server/core/refusal';
import {defineCollection, type Expiring} from '@server/db/collection';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';
import {requirePartner, runLookup} from '@server/partners/lookup';
import type {OtpPurpose} from '@server/partners/sms.partner';

import {consumeRateLimit} from './rate-limit';

const OTP_LIFETIME_MS = 5 * MINUTE_MS;
const MAX_OTP_FAILURES = 5;
const HOURLY_SENDS_PER_MOBILE = 10;
const HOURLY_SENDS_PER_REQUESTER = 120;

const otpsCollection = defineCollection<
  Expiring & {code_hash: string; fail_count: number; expires_at: number}
>('otps');

/** What an OTP is valid for. Verification must present the same values. */
export interface OtpScope {
  purpose: OtpPurpose;
  mobile: string;
  /** Further values that the code authorises, such as the agent's id and the amount. */
  binding: (string | number)[];
}

function getOtpRef(
  {db, secrets}: ServerDependencies,
  {purpose, mobile, binding}: OtpScope,
) {
  return otpsCollection(db).doc(
    computeKeyedHash(secrets, 'otp-id', [purpose, mobile, binding]),
  );
}

/**
 * Sends a new code by SMS, replacing any earlier one for `scope`.
 * `requester` is the caller's user id, or the IP address for a public call.
 */
export async function issueOtp(
  dependencies: ServerDependencies,
  scope: OtpScope,
  requester: string,
): Promise<void> {
  const {secrets, partners} = dependencies;
  const sms = requirePartner(partners.sms);
  const ref = getOtpRef(dependencies, scope);
  const code = generateCode(6, '0123456789');

  await commitAtomically(dependencies, async commit => {
    await consumeRateLimit(commit, secrets, {
      operation: `otp-mobile-${scope.purpose}`,
      subject: scope.mobile,
      hourlyLimit: HOURLY_SENDS_PER_MOBILE,
    });
    await consumeRateLimit(commit, secrets, {
      operation: 'otp-requester',
      subject: requester,
      hourlyLimit: HOURLY_SENDS_PER_REQUESTER,
    });
    const expiresAt = commit.now + OTP_LIFETIME_MS;
    await commit.preload(ref);
    commit.set(ref, {
      code_hash: computeKeyedHash(secrets, 'otp-code', [ref.id, code]),
      fail_count: 0,
      expires_at: expiresAt,
      delete_at: new Date(expiresAt),
    });
  });
  await runLookup('sms.sendOtp', () =>
    sms.sendOtp({mobile: scope.mobile, purpose: scope.purpose, code}),
  );
}

/**
 * Refuses with `otp_wrong` or `otp_expired` on field `otp` unless `code` is valid
 * for `scope`. The code stays valid until `consumeVerifiedOtp` is committed.
 */
export async function assertOtpValid(
  dependencies: ServerDependencies,
  scope: OtpScope,
  code: string,
): Promise<void> {
  const ref = getOtpRef(dependencies, scope);
  const codeHash = computeKeyedHash(dependencies.secrets, 'otp-code', [
    ref.id,
    code,
  ]);

  const refusal = await commitAtomically(dependencies, async commit => {
    const otp = await commit.get(ref);
    if (
      !otp ||
      commit.now >= otp.expires_at ||
      otp.fail_count >= MAX_OTP_FAILURES
    ) {
      throw new Refusal('otp_expired', {field: 'otp'});
    }
    if (otp.code_hash === codeHash) {
      // The write serialises a correct guess with concurrent wrong ones.
      commit.update(ref, {});
      return null;
    }
    const failureCount = otp.fail_count + 1;
    commit.update(ref, {fail_count: failureCount});
    return new Refusal('otp_wrong', {
      field: 'otp',
      tries_left: MAX_OTP_FAILURES - failureCount,
    });
  });
  if (refusal) throw refusal;
}

/** Consumes a code that passed `assertOtpValid`, in the commit of the action that it authorises. */
export async function consumeVerifiedOtp(
  commit: Commit,
  dependencies: ServerDependencies,
  scope: OtpScope,
): Promise<void> {
  const ref = getOtpRef(dependencies, scope);
  if (!(await commit.get(ref)))
    throw new Refusal('otp_expired', {field: 'otp'});
  commit.delete(ref);
}

/** Consumes the code for `scope`, or refuses with `otp_wrong` or `otp_expired` on field `otp`. */
export async function consumeOtp(
  dependencies: ServerDependencies,
  scope: OtpScope,
  code: string,
): Promise<void> {
  await assertOtpValid(dependencies, scope, code);
  await commitAtomically(dependencies, commit =>
    consumeVerifiedOtp(commit, dependencies, scope),
  );
}
