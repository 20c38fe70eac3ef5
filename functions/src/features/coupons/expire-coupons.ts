import {getCouponStatus} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {fetchPages} from '@server/db/collection';
import {commitAtomically} from '@server/db/commit-atomically';
import {couponsCollection} from '@server/db/wallet.collections';

const BATCH_SIZE = 200;

/** Stores the status `expired` on every active coupon whose time has passed. */
export async function expireCoupons(
  dependencies: ServerDependencies,
): Promise<void> {
  const coupons = couponsCollection(dependencies.db);
  const overdueQuery = coupons
    .where('status', '==', 'active')
    .where('expires_at', '<', dependencies.clock.now())
    .orderBy('expires_at');

  for await (const batch of fetchPages(overdueQuery, BATCH_SIZE)) {
    const refs = batch.map(({id}) => coupons.doc(id));
    await commitAtomically(dependencies, async commit => {
      await commit.preload(...refs);
      for (const ref of refs) {
        const coupon = await commit.getExisting(ref);
        commit.update(ref, {status: getCouponStatus(coupon, commit.now)});
      }
    });
  }
}
