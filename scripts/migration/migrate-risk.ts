import {
  payoutAccountsCollection,
  topupsCollection,
} from '@server/db/wallet.collections';
import {reportSharedAccount} from '@server/features/payouts/shared-account';
import {
  findUtrRejection,
  recordUtrRejection,
} from '@server/money/utr-rejections';

import {migratePages} from './migrate-pages';
import type {MigrationContext} from './migration.types';

/** Records each UTR that an approver rejected, and marks the waiting top-ups that quote one. */
async function migrateUtrRejections(context: MigrationContext): Promise<void> {
  const topups = topupsCollection(context.db);
  await migratePages(
    context,
    topups.where('status', '==', 'rejected'),
    async (commit, _ref, topup) => {
      const {utr, decided_by, decided_at, amount_paise} = topup;
      if (utr && decided_by && decided_at)
        await recordUtrRejection(commit, utr, {at: decided_at, amount_paise});
    },
  );
  await migratePages(
    context,
    topups.where('status', '==', 'pending'),
    async (commit, ref, {utr}) => {
      const rejection = utr && (await findUtrRejection(commit, utr));
      if (rejection) commit.update(ref, {utr_rejection: rejection});
    },
  );
}

/** Derives the warnings that format 1 did not record. */
export async function migrateRiskRecords(
  context: MigrationContext,
): Promise<void> {
  await migrateUtrRejections(context);
  await migratePages(
    context,
    payoutAccountsCollection(context.db),
    (commit, _ref, account) => reportSharedAccount(commit, account),
  );
}
