import {
  COMPANY_ACCOUNTS,
  type EarningsAccount,
  getEarningsTotalsId,
  istDay,
  SECOND_MS,
  sumEarningsTotals,
} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {logError} from '@server/core/logging';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';
import {
  earningsCollection,
  earningsTotalsCollection,
} from '@server/db/earnings.collections';
import {pollDueRecords} from '@server/db/poll-due-records';

import {createLeg, type PlannedLeg, sumAccountChange} from '../journal/legs';
import {postJournal} from '../journal/post-journal';
import {sumJournal} from '../journal/totals';
import {readWallet} from '../journal/wallet';
import {getPaymentTime} from './count-sales';

const RUN_BUDGET_MS = 50 * SECOND_MS;
const CONCURRENCY = 10;

/** Posts `leg`, and applies it to the balance of `account`. The schedule adds only sales to that balance. */
async function postEarningsLeg(
  commit: Commit,
  {user_id, balance_paise, transition_count}: EarningsAccount,
  leg: PlannedLeg,
): Promise<void> {
  await postJournal(commit, {
    refType: 'earnings',
    refId: `${user_id}_${istDay(commit.now)}`,
    transitionCount: transition_count,
    legs: [leg],
    isMandatory: true,
  });
  commit.update(earningsCollection(commit.db).doc(user_id), {
    balance_paise: balance_paise + sumAccountChange([leg], `earnings:${user_id}`),
    transition_count: transition_count + 1,
  });
}

/** Moves a deleted distributor's balance, of either sign, to the company. */
async function forfeitBalance(
  commit: Commit,
  account: EarningsAccount,
): Promise<void> {
  const {user_id, balance_paise, forfeited_paise} = account;
  const earnings = `earnings:${user_id}` as const;
  const company = COMPANY_ACCOUNTS.distributorShares;
  await postEarningsLeg(
    commit,
    account,
    balance_paise >= 0
      ? createLeg(earnings, company, balance_paise, 'earnings')
      : createLeg(company, earnings, -balance_paise, 'earnings'),
  );
  commit.update(earningsCollection(commit.db).doc(user_id), {
    forfeited_paise: forfeited_paise + balance_paise,
  });
}

/** Pays the shares of the days before today, less every counted reversal, unless today's payment is made. */
async function payClosedDays(
  commit: Commit,
  account: EarningsAccount,
): Promise<void> {
  const {db} = commit;
  const {user_id, balance_paise, last_paid_day} = account;
  const today = istDay(commit.now);
  if (last_paid_day !== null && last_paid_day >= today) return;

  const todayTotals = await commit.get(
    earningsTotalsCollection(db).doc(getEarningsTotalsId(user_id, today)),
  );
  const amountPaise =
    balance_paise - Math.max(0, sumEarningsTotals(todayTotals).share_paise);
  if (amountPaise <= 0) return;

  await postEarningsLeg(
    commit,
    account,
    createLeg(`earnings:${user_id}`, `wallet:${user_id}`, amountPaise, 'earnings'),
  );
  commit.update(earningsCollection(db).doc(user_id), {last_paid_day: today});
}

async function settleAccount(commit: Commit, userId: string): Promise<void> {
  const ref = earningsCollection(commit.db).doc(userId);
  const account = await commit.getExisting(ref);
  const {closure} = await readWallet(commit, userId);
  if (closure === 'closed') await forfeitBalance(commit, account);
  else await payClosedDays(commit, account);

  const {balance_paise} = await commit.getExisting(ref);
  commit.update(ref, {
    next_check_at: balance_paise > 0 ? getPaymentTime(commit.now) : null,
  });
}

/** Makes each distributor's one payment of the day, however runs overlap or stop. */
export async function payEarnings(
  dependencies: ServerDependencies,
): Promise<void> {
  const {db, clock} = dependencies;
  const accounts = earningsCollection(db);
  const dueQuery = accounts.where('next_check_at', '<=', clock.now());
  if ((await dueQuery.limit(1).get()).empty) return;

  // The entries of the day's last minute belong in this payment.
  await sumJournal(dependencies);
  await pollDueRecords(clock, {
    queries: [accounts],
    budgetMs: RUN_BUDGET_MS,
    concurrency: CONCURRENCY,
    checkRecord: ({user_id}) =>
      commitAtomically(dependencies, commit => settleAccount(commit, user_id)),
    onError: (error, {user_id}) =>
      logError('earnings_payment_failed', error, {user_id}),
  });
}
