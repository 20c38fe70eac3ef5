import {
  payoutAccountsCollection,
  payoutsCollection,
} from '@server/db/wallet.collections';

import {migratePages} from './migrate-pages';
import type {MigrationContext} from './migration.types';

/** A payout of format 1 never goes to a partner, because an admin may have paid it. */
export async function migratePayouts(
  context: MigrationContext,
  userId: string,
): Promise<void> {
  const {db, runCommit} = context;
  await migratePages(
    context,
    payoutsCollection(db).where('user_id', '==', userId),
    (commit, ref, payout) => {
      if (payout.transition_count !== undefined) return;
      commit.update(ref, {
        queue_reason: 'migrated',
        transition_count: payout.decided_at === null ? 0 : 1,
        is_blocked: false,
        is_sweep: false,
        partner_id: null,
        reference: null,
        sent_at: null,
        provider_ref: null,
        failure: null,
        next_check_at: null,
        in_review: false,
        review_reason: null,
      });
    },
  );
  await runCommit(async commit => {
    const ref = payoutAccountsCollection(db).doc(userId);
    const account = await commit.get(ref);
    if (account && !account.name_decisions)
      commit.update(ref, {name_decisions: []});
  });
}
