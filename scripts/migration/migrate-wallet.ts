import {
  COMPANY_ACCOUNTS,
  getAgentNetPaise,
  getHeldPaise,
  isOpenStatus,
  istDay,
  TRANSACTION_STATUSES,
} from '@contract';
import {adjustmentsCollection} from '@server/db/admin.collections';
import {fetchAll} from '@server/db/collection';
import {transactionsCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {
  journalCollection,
  ledgerCollection,
  walletsCollection,
} from '@server/db/money.collections';
import {payoutsCollection} from '@server/db/wallet.collections';
import {getJournalEntryId} from '@server/money/journal/post-journal';
import {FORMAT_VERSION} from '@server/money/journal/wallet';

import {migrateActivity} from './migrate-activity';
import {fetchCommissionSums} from './migrate-commission';
import {migrateDayMovements} from './migrate-day-movements';
import {migratePages} from './migrate-pages';
import {migrateParties} from './migrate-parties';
import {migratePayouts} from './migrate-payouts';
import {migrateTransaction} from './migrate-transaction';
import type {MigrationContext} from './migration.types';

function sumPaise(amounts: number[]): number {
  return amounts.reduce((sum, amountPaise) => sum + amountPaise, 0);
}

/** What the user's open payments and payouts have taken from the wallet. */
async function fetchInTransitPaise(
  {db}: Commit,
  userId: string,
): Promise<number> {
  const [transactions, payouts] = await Promise.all([
    fetchAll(
      transactionsCollection(db)
        .where('user_id', '==', userId)
        .where('status', 'in', TRANSACTION_STATUSES.filter(isOpenStatus)),
    ),
    fetchAll(
      payoutsCollection(db)
        .where('user_id', '==', userId)
        .where('status', 'in', ['pending', 'claimed']),
    ),
  ]);
  return sumPaise([
    ...transactions.map(
      transaction => -getAgentNetPaise(transaction, 'pending'),
    ),
    ...payouts.map(payout => payout.amount_paise),
  ]);
}

/** Carries the wallet into the journal, and marks it current, which lets money calls use it again. */
async function openWalletInJournal(
  commit: Commit,
  userId: string,
): Promise<void> {
  const {db} = commit;
  const walletRef = walletsCollection(db).doc(userId);
  const wallet = await commit.getExisting(walletRef);
  if (wallet.format_version === FORMAT_VERSION) return;

  const reviews = await fetchAll(
    transactionsCollection(db)
      .where('user_id', '==', userId)
      .where('in_review', '==', true),
  );
  commit.update(walletRef, {
    format_version: FORMAT_VERSION,
    held_paise: sumPaise(reviews.map(getHeldPaise)),
    debt_paise: 0,
    debt_transaction_ids: [],
    tax: await fetchCommissionSums(db, userId),
    is_on_hold: false,
    last_sweep: null,
    open_item_count:
      wallet.open_item_count +
      reviews.filter(({status}) => !isOpenStatus(status)).length,
  });

  const {opening, inTransit} = COMPANY_ACCOUNTS;
  const legs = [
    {
      debit_account: opening,
      credit_account: `wallet:${userId}` as const,
      amount_paise: wallet.balance_paise,
    },
    {
      debit_account: opening,
      credit_account: inTransit,
      amount_paise: await fetchInTransitPaise(commit, userId),
    },
  ].filter(leg => leg.amount_paise > 0);
  if (legs.length === 0) return;
  const id = getJournalEntryId({refType: 'migration', refId: userId});
  commit.create(journalCollection(db).doc(id), {
    id,
    ref_type: 'migration',
    ref_id: userId,
    service: null,
    legs,
    user_ids: [userId],
    is_counted: false,
    day: istDay(commit.now),
    at: commit.now,
  });
}

/** Takes one user's records from format 1 to the current format. The wallet changes last, so an interrupted run resumes here. */
export async function migrateWallet(
  context: MigrationContext,
  userId: string,
): Promise<void> {
  const {db, runCommit} = context;
  await migratePages(
    context,
    transactionsCollection(db).where('user_id', '==', userId),
    migrateTransaction,
  );
  await migratePayouts(context, userId);
  // Format 1 wrote a wallet's first balance as an adjustment that has no record.
  await migratePages(
    context,
    ledgerCollection(db)
      .where('user_id', '==', userId)
      .where('reason', '==', 'adjustment'),
    async (commit, ref, row) => {
      const lacksRecord =
        row.ref_type === 'adjustment' &&
        !(await commit.get(adjustmentsCollection(db).doc(row.ref_id)));
      if (row.seq === 1 && lacksRecord)
        commit.update(ref, {ref_type: 'opening'});
    },
  );
  await migrateParties(context, userId);
  await migrateDayMovements(context, userId);
  await runCommit(commit => migrateActivity(commit, userId));
  await runCommit(commit => openWalletInJournal(commit, userId));
}
