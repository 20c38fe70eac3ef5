import {toParty} from '@contract';
import {usersCollection} from '@server/db/collections';
import {ledgerCollection} from '@server/db/money.collections';
import {topupsCollection} from '@server/db/wallet.collections';
import {readCounterparty} from '@server/money/journal/counterparty';

import {migratePages} from './migrate-pages';
import type {MigrationContext} from './migration.types';

/** Names the user on their requests to a distributor, and the other agent on each ledger row between two wallets. */
export async function migrateParties(
  context: MigrationContext,
  userId: string,
): Promise<void> {
  const {db} = context;
  await migratePages(
    context,
    topupsCollection(db).where('user_id', '==', userId),
    async (commit, ref, topup) => {
      if (topup.terms !== undefined) return;
      const user = await commit.getExisting(usersCollection(db).doc(userId));
      commit.update(ref, {
        terms: null,
        is_sent: false,
        requester: topup.approver_id ? toParty(user) : null,
      });
    },
  );
  await migratePages(
    context,
    ledgerCollection(db)
      .where('user_id', '==', userId)
      .where('reason', 'in', ['topup', 'downline']),
    async (commit, ref, row) => {
      const topup = await commit.get(topupsCollection(db).doc(row.ref_id));
      if (!topup?.approver_id) return;
      const partyId =
        topup.user_id === userId ? topup.approver_id : topup.user_id;
      commit.update(ref, await readCounterparty(commit, partyId));
    },
  );
}
