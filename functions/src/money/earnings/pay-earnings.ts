import pMap from 'p-map';

import {COMPANY_ACCOUNTS, type EarningsAccount, istDay} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {Refusal} from '@server/core/refusal';
import {fetchAll} from '@server/db/collection';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';
import {earningsCollection} from '@server/db/earnings.collections';

import {createLeg, type PlannedLeg, sumAccountChange} from '../journal/legs';
import {type Posting, postJournal} from '../journal/post-journal';
import {sumJournal} from '../journal/totals';
import {readWallet} from '../journal/wallet';
import {
  postCommissionCredit,
  postCommissionReversal,
} from '../tax/post-commission';

const CONCURRENCY = 10;

/** Posts `leg`, which moves the whole balance of `account`. `sumJournal` adds only sales to that balance. */
async function postBalance(
  commit: Commit,
  {user_id, transition_count}: EarningsAccount,
  leg: PlannedLeg,
): Promise<void> {
  const posting: Posting = {
    refType: 'earnings',
    refId: `${user_id}_${istDay(commit.now)}`,
    transitionCount: transition_count,
    legs: [leg],
  };
  const changePaise = sumAccountChange([leg], `wallet:${user_id}`);
  const commission = {
    userId: user_id,
    amountPaise: leg.amount_paise,
    source: 'earnings',
  } as const;
  if (changePaise > 0) await postCommissionCredit(commit, posting, commission);
  else if (changePaise < 0)
    await postCommissionReversal(commit, posting, commission, 0);
  else await postJournal(commit, posting);
  commit.update(earningsCollection(commit.db).doc(user_id), {
    balance_paise: 0,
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
  const leg =
    balance_paise >= 0
      ? createLeg(earnings, company, balance_paise, 'earnings')
      : createLeg(company, earnings, -balance_paise, 'earnings');
  await postBalance(commit, account, leg);
  commit.update(earningsCollection(commit.db).doc(user_id), {
    forfeited_paise: forfeited_paise + balance_paise,
  });
}

/** Pays the balance to the wallet, once a day. A negative balance stays, and lowers the next payment. */
async function payBalance(
  commit: Commit,
  account: EarningsAccount,
): Promise<void> {
  const {user_id, balance_paise, last_paid_day} = account;
  const today = istDay(commit.now);
  if (balance_paise <= 0 || last_paid_day === today) return;

  await postBalance(
    commit,
    account,
    createLeg(
      `earnings:${user_id}`,
      `wallet:${user_id}`,
      balance_paise,
      'earnings',
    ),
  );
  commit.update(earningsCollection(commit.db).doc(user_id), {
    last_paid_day: today,
  });
}

/** Clears a negative balance from the wallet. It refuses if the balance is below `-maxAmountPaise`. */
export async function repayBalance(
  commit: Commit,
  userId: string,
  maxAmountPaise: number,
): Promise<void> {
  const account = await commit.get(earningsCollection(commit.db).doc(userId));
  if (!account || account.balance_paise >= 0) return;
  const amount_paise = -account.balance_paise;
  if (amount_paise > maxAmountPaise)
    throw new Refusal('earnings_changed', {amount_paise});
  await postBalance(
    commit,
    account,
    createLeg(
      `wallet:${userId}`,
      `earnings:${userId}`,
      amount_paise,
      'earnings',
    ),
  );
}

async function settleAccount(commit: Commit, userId: string): Promise<void> {
  const account = await commit.getExisting(
    earningsCollection(commit.db).doc(userId),
  );
  const {closure} = await readWallet(commit, userId);
  if (closure === 'closed') await forfeitBalance(commit, account);
  else await payBalance(commit, account);
}

/** Makes each distributor's payment of the day. One that fails stops no other, and stays in the balance. */
export async function payEarnings(
  dependencies: ServerDependencies,
): Promise<void> {
  // A reversal that is not yet counted must lower this payment.
  await sumJournal(dependencies);
  const accounts = await fetchAll(
    earningsCollection(dependencies.db).where('balance_paise', '!=', 0),
  );
  await pMap(
    accounts,
    ({user_id}) =>
      commitAtomically(dependencies, commit => settleAccount(commit, user_id)),
    {concurrency: CONCURRENCY, stopOnError: false},
  );
}
