import {
  type AgentDetails,
  buildUserSearchTokens,
  createActivation,
  istDay,
  MINUTE_MS,
  type Role,
  type User,
} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';
import {createWallet} from '@server/money/journal/wallet';

import {createAuthUser} from './auth-user';
import {NO_KYC_PHOTOS} from './kyc-photos';
import {setMobileClaim} from './mobiles';

/** Longer than a callable can run, so an expired lease has no live holder. */
const MOBILE_LEASE_MS = 2 * MINUTE_MS;

export const INITIAL_IDENTITY_FIELDS = {
  mobile_verified_at: null,
  kyc_approval: null,
  shop_change_status: null,
  has_shared_pan: false,
  recovered_at: null,
  deletion_blocker: null,
  ...NO_KYC_PHOTOS,
} satisfies Partial<User>;

export interface NewAccount {
  details: AgentDetails;
  role: Role;
  parentId: string | null;
  /** Omitted for an invitation: the owner then sets the password by OTP, before it expires. */
  password?: string;
  /** Adds writes to the commit that creates the User document. */
  onCreate?(commit: Commit, user: User): void | Promise<void>;
}

function buildUser(
  id: string,
  {details, role, parentId, password}: NewAccount,
  now: number,
): User {
  return {
    ...details,
    ...INITIAL_IDENTITY_FIELDS,
    id,
    role,
    parent_id: parentId,
    referral_code: null,
    search_tokens: buildUserSearchTokens(details),
    kyc_status: role === 'admin' ? 'approved' : 'pending',
    kyc_reason: null,
    kyc_submitted_at: now,
    kyc_decided_by_role: null,
    activation:
      password === undefined ? createActivation('invitation', now) : null,
    pin_hash: null,
    pin_fail_count: 0,
    pin_epoch: 0,
    sessions_revoked_at: null,
    locked_until: null,
    status: 'active',
    status_set_by_role: null,
    balance_level: 'low',
    last_active_day: istDay(now),
    created_at: now,
  };
}

async function createCredentials(
  dependencies: Pick<ServerDependencies, 'auth'>,
  id: string,
  {details, password, role}: NewAccount,
): Promise<void> {
  await createAuthUser(dependencies, {id, mobile: details.mobile}, password);
  if (role === 'admin')
    await dependencies.auth.setCustomUserClaims(id, {admin: true});
}

/**
 * Creates the Auth user, the User document and the wallet. Auth and Firestore
 * share no transaction, so a lease on the mobile excludes concurrent attempts.
 */
export async function createAccount(
  dependencies: Pick<ServerDependencies, 'db' | 'auth' | 'clock'>,
  account: NewAccount,
): Promise<User> {
  const userRef = usersCollection(dependencies.db).doc();
  const setClaim = (commit: Commit, leaseUntil: number | null) =>
    setMobileClaim(commit, account.details.mobile, userRef.id, leaseUntil);

  await commitAtomically(dependencies, commit =>
    setClaim(commit, commit.now + MOBILE_LEASE_MS),
  );
  try {
    await createCredentials(dependencies, userRef.id, account);
  } catch (error) {
    await commitAtomically(dependencies, commit =>
      setClaim(commit, commit.now),
    );
    throw error;
  }

  return commitAtomically(dependencies, async commit => {
    await setClaim(commit, null);
    const user = buildUser(userRef.id, account, commit.now);
    commit.set(userRef, user);
    createWallet(commit, user.id);
    await account.onCreate?.(commit, user);
    return user;
  });
}
