import {
  DELETION_REFUSALS,
  type DeletionBlocker,
  OPEN_PAYOUT_STATUSES,
  type User,
} from '@contract';
import {countDocuments} from '@server/db/collection';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {
  payoutsCollection,
  topupsCollection,
} from '@server/db/wallet.collections';
import {fetchUnfinishedTransactions} from '@server/money/cash/unfinished-transactions';
import {hasOpenDues} from '@server/money/dues';
import {hasUnsettledEarnings} from '@server/money/earnings/unsettled-earnings';
import {readWallet} from '@server/money/journal/wallet';

import {mayOweCustomer} from './unfinished-cash';

/** The wallet is read before the queries, so its precondition detects an item that opens or settles meanwhile. */
export async function listBlockers(
  commit: Commit,
  user: User,
): Promise<DeletionBlocker[]> {
  const {db} = commit;
  const wallet = await readWallet(commit, user.id);
  const [openPayoutCount, undecidedTopupCount, retailerCount, adminCount] =
    await Promise.all([
      countDocuments(
        payoutsCollection(db)
          .where('user_id', '==', user.id)
          .where('status', 'in', OPEN_PAYOUT_STATUSES)
          .where('in_review', '==', false),
      ),
      countDocuments(
        topupsCollection(db)
          .where('approver_id', '==', user.id)
          .where('status', '==', 'pending'),
      ),
      countDocuments(usersCollection(db).where('parent_id', '==', user.id)),
      countDocuments(
        usersCollection(db)
          .where('role', '==', 'admin')
          .where('status', '==', 'active'),
      ),
    ]);
  const isBlockedBy: Record<DeletionBlocker, boolean> = {
    debt_outstanding: wallet.debt_paise > 0,
    dues_outstanding: await hasOpenDues(commit, user.id),
    wallet_not_empty: wallet.balance_paise > 0,
    cash_owed: (await fetchUnfinishedTransactions(db, user.id)).some(
      mayOweCustomer,
    ),
    items_pending:
      wallet.open_item_count > openPayoutCount || undecidedTopupCount > 0,
    downline_not_empty: retailerCount > 0,
    earnings_unsettled: await hasUnsettledEarnings(commit, user.id),
    last_admin: user.role === 'admin' && adminCount <= 1,
  };
  return DELETION_REFUSALS.filter(blocker => isBlockedBy[blocker]);
}
