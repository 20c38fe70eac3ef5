import type {UtrClaim} from '@server/db/wallet.collections';
import {addUtrClaim, listConflictingClaims} from '@server/money/utr';

import {migratePages} from './migrate-pages';
import type {MigrationContext} from './migration.types';

const REF_TYPES: UtrClaim['ref_type'][] = ['topup', 'payout'];

/** Claims each stored bank reference under its current keys, and reports those that are quoted twice. */
export async function migrateUtrClaims(
  context: MigrationContext,
): Promise<void> {
  for (const ref_type of REF_TYPES) {
    const records = context.db.collection(`${ref_type}s`);
    await migratePages(context, records, async (commit, ref, {utr, status}) => {
      if (!utr || status === 'rejected') return;
      const owner = {ref_type, ref_id: ref.id};
      for (const other of await listConflictingClaims(commit, utr, owner))
        context.log(
          `Check reference ${utr}: ${ref.path} and ${other.ref_type}s/${other.ref_id} both quote it.`,
        );
      await addUtrClaim(commit, utr, owner);
    });
  }
}
