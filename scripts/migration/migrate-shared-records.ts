import {type BooksViolation, getUtrIdentity} from '@contract';
import type {Commit} from '@server/db/commit';
import {
  payoutsCollection,
  topupsCollection,
  type UtrClaim,
  utrsCollection,
} from '@server/db/wallet.collections';

import {migrateBills} from './migrate-bills';
import {migratePages} from './migrate-pages';
import type {MigrationContext} from './migration.types';

function readClaimingRecord(
  commit: Commit,
  {ref_type, ref_id}: UtrClaim,
): Promise<{utr: string | null; status: string}> {
  return ref_type === 'topup'
    ? commit.getExisting(topupsCollection(commit.db).doc(ref_id))
    : commit.getExisting(payoutsCollection(commit.db).doc(ref_id));
}

/** Keys each claim by its reference's shape. Of two spellings, one that has moved money keeps the claim. */
function migrateUtrClaims(context: MigrationContext): Promise<void> {
  const {db, log} = context;
  return migratePages(
    context,
    utrsCollection(db),
    async (commit, ref, claim) => {
      const record = await readClaimingRecord(commit, claim);
      const identityRef = utrsCollection(db).doc(
        getUtrIdentity(record.utr ?? ref.id),
      );
      if (identityRef.id === ref.id) return;

      commit.delete(ref);
      const otherClaim = await commit.get(identityRef);
      if (otherClaim)
        log(
          `Check reference ${identityRef.id}: ${claim.ref_type}s/${claim.ref_id} and ${otherClaim.ref_type}s/${otherClaim.ref_id} both quote it.`,
        );
      const isOtherPending =
        otherClaim &&
        (await readClaimingRecord(commit, otherClaim)).status === 'pending';
      if (!otherClaim || isOtherPending) commit.set(identityRef, claim);
    },
  );
}

function migrateBooksChecks(context: MigrationContext): Promise<void> {
  return migratePages(
    context,
    context.db.collection('booksChecks'),
    (commit, ref, check) => {
      if ('is_finished' in check) return;
      const violations = (check.violations as BooksViolation[]).map(
        ({kind, path}) => ({
          kind,
          path,
          user_id: null,
          expected_paise: 0,
          actual_paise: 0,
        }),
      );
      commit.update(ref, {is_finished: true, last_user_id: null, violations});
    },
  );
}

/** Takes the records that belong to no one wallet from format 1 to the current format. */
export async function migrateSharedRecords(
  context: MigrationContext,
): Promise<void> {
  await migrateUtrClaims(context);
  await migrateBills(context);
  await migrateBooksChecks(context);
}
