import {FieldValue} from 'firebase-admin/firestore';

import {fetchedBillsCollection} from '@server/db/bills.collections';
import {recordBillAttempt} from '@server/features/bills/attempts';

import {migratePages} from './migrate-pages';
import type {MigrationContext} from './migration.types';

/** A claim keeps its id, a one-way digest from which its account cannot be recovered. */
function migrateBillClaims(context: MigrationContext): Promise<void> {
  return migratePages(
    context,
    context.db.collection('billClaims'),
    (commit, ref, {transaction_id}) => {
      if (transaction_id)
        commit.update(ref, {
          transaction_id: FieldValue.delete(),
          transaction_ids: [transaction_id],
        });
    },
  );
}

/**
 * Records the payment of each fetch that the TTL policy has not deleted. `account_digest`
 * is the account's id if the biller has no optional field and the values were in normal form.
 */
function migratePaidFetches(context: MigrationContext): Promise<void> {
  return migratePages(
    context,
    fetchedBillsCollection(context.db),
    async (commit, _ref, bill) => {
      const {account_digest, transaction_id} = bill;
      if (transaction_id)
        await recordBillAttempt(commit, account_digest, transaction_id, bill);
    },
  );
}

/** Takes the records of bill payments from format 1 to the current format. */
export async function migrateBills(context: MigrationContext): Promise<void> {
  await migrateBillClaims(context);
  await migratePaidFetches(context);
}
