import {
  type Activation,
  type AuditRecord,
  createActivation,
  createKycApproval,
  groupBySharedPan,
  type User,
} from '@contract';
import {INITIAL_IDENTITY_FIELDS} from '@server/access/accounts';
import {fetchAll} from '@server/db/collection';
import {auditCollection, usersCollection} from '@server/db/collections';

import {migratePages} from './migrate-pages';
import type {MigrationContext} from './migration.types';

/** The time of the latest audited `action`, by the id of the user whom it affected. */
async function fetchActionTimes(
  {db}: MigrationContext,
  action: string,
): Promise<Map<AuditRecord['user_id'], number>> {
  const records = await fetchAll(
    auditCollection(db).where('action', '==', action),
  );
  records.sort((left, right) => left.at - right.at);
  return new Map(records.map(({user_id, at}) => [user_id, at]));
}

function isApproved({status, kyc_status}: User): boolean {
  return status !== 'deleted' && kyc_status === 'approved';
}

/** Logs each group of approved accounts that share a PAN, and returns their ids. */
async function reportSharedPans({
  db,
  log,
}: MigrationContext): Promise<Set<string>> {
  const users = await fetchAll(
    usersCollection(db).where('kyc_status', '==', 'approved'),
  );
  const groups = groupBySharedPan(users.filter(isApproved)).map(([, holders]) =>
    holders.map(({id}) => id),
  );
  for (const userIds of groups)
    log(
      `Approved accounts share one PAN: ${userIds.map(id => `users/${id}`).join(', ')}. See Shared PANs in the Admin console.`,
    );
  return new Set(groups.flat());
}

function getLatestActivation(
  invitedAt: number | undefined,
  resetAt: number | undefined,
): Activation | null {
  if (resetAt !== undefined) return createActivation('reset', resetAt);
  return invitedAt === undefined
    ? null
    : createActivation('invitation', invitedAt);
}

/** Adds the identity fields. Format 1 did not keep the approved details, so the current ones count as approved. */
export async function migrateUsers(context: MigrationContext): Promise<void> {
  const [invitationTimes, resetTimes, decisionTimes, sharedPanUserIds] =
    await Promise.all([
      fetchActionTimes(context, 'addRetailer'),
      fetchActionTimes(context, 'resetCredentials'),
      fetchActionTimes(context, 'decideKyc'),
      reportSharedPans(context),
    ]);

  await migratePages(
    context,
    usersCollection(context.db),
    (commit, ref, user) => {
      if (Object.hasOwn(user, 'has_shared_pan')) return;
      const activation = getLatestActivation(
        invitationTimes.get(user.id),
        resetTimes.get(user.id),
      );
      const hasPin = user.pin_hash !== null;
      const approvedAt = decisionTimes.get(user.id) ?? user.kyc_submitted_at;
      const identityFields: Partial<User> = {
        ...INITIAL_IDENTITY_FIELDS,
        // Only an OTP completes an activation.
        mobile_verified_at:
          activation && hasPin ? user.sessions_revoked_at : null,
        activation: hasPin || user.status === 'deleted' ? null : activation,
        recovered_at: resetTimes.get(user.id) ?? null,
        kyc_approval: isApproved(user)
          ? createKycApproval(user, approvedAt)
          : null,
        has_shared_pan: sharedPanUserIds.has(user.id),
      };
      // A field that the deployed functions have already set is kept.
      commit.update(ref, {...identityFields, ...user});
    },
  );
}
