import type {BooksViolation} from '@contract';
import {fetchAll} from '@server/db/collection';
import {auditCollection} from '@server/db/collections';

import {migrateBills} from './migrate-bills';
import {migrateCoupons} from './migrate-coupons';
import {migratePages} from './migrate-pages';
import {migrateRiskRecords} from './migrate-risk';
import {migrateUsers} from './migrate-users';
import {migrateUtrClaims} from './migrate-utr-claims';
import type {MigrationContext} from './migration.types';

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
      commit.update(ref, {
        is_finished: true,
        last_user_id: null,
        last_day: null,
        violations,
      });
    },
  );
}

/** `keep_wallet` could mean that the admin settled the difference by hand, which only they know. */
async function reportKeptWallets({db, log}: MigrationContext): Promise<void> {
  const decisions = await fetchAll(
    auditCollection(db).where('action', '==', 'resolveReview'),
  );
  for (const {target_id, details} of decisions) {
    if (details.resolution === 'keep_wallet')
      log(
        `Check transactions/${target_id}: an admin kept its status against the partner's. If the wallet was adjusted by hand, do not correct it again.`,
      );
  }
}

/** Takes the records that belong to no one wallet from format 1 to the current format. */
export async function migrateSharedRecords(
  context: MigrationContext,
): Promise<void> {
  await migrateUsers(context);
  await migrateUtrClaims(context);
  await migrateRiskRecords(context);
  await migrateBills(context);
  await migrateBooksChecks(context);
  await migrateCoupons(context);
  await reportKeptWallets(context);
}
