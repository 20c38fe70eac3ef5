import {listUnexpiredCoupons} from '@contract';
import {usersCollection} from '@server/db/collections';
import {couponsCollection} from '@server/db/wallet.collections';

import {migratePages} from './migrate-pages';
import type {MigrationContext} from './migration.types';

/** Lists each active coupon in its agent's profile, from which the Dashboard marks it. */
export function migrateCoupons(context: MigrationContext): Promise<void> {
  return migratePages(
    context,
    couponsCollection(context.db).where('status', '==', 'active'),
    async (commit, _ref, {id, assigned_to, expires_at}) => {
      const userRef = usersCollection(commit.db).doc(assigned_to);
      const listed = listUnexpiredCoupons(
        await commit.getExisting(userRef),
        commit.now,
      );
      if (expires_at < commit.now || listed.some(coupon => coupon.id === id))
        return;
      commit.update(userRef, {
        unredeemed_coupons: [...listed, {id, expires_at}],
      });
    },
  );
}
