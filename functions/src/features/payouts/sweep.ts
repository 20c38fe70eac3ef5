import {
  DAY_MS,
  getIstDayStart,
  getMinPayoutPaise,
  getPayoutId,
  getSendablePaise,
  getSpendablePaise,
  HOUR_MS,
  istDay,
  type RefusalDetails,
  SECOND_MS,
  type Sweep,
  type SweepRun,
  type Wallet,
} from '@contract';
import type {Handler} from '@server/access/handlers';
import type {ServerDependencies} from '@server/core/dependencies';
import {logError} from '@server/core/logging';
import {Refusal} from '@server/core/refusal';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';
import {pollDueRecords} from '@server/db/poll-due-records';
import {sweepsCollection} from '@server/db/wallet.collections';
import {readWallet, updateWallet} from '@server/money/journal/wallet';
import {assertBankNotMerged} from '@server/partners/bank-accounts';
import type {Partners} from '@server/partners/partners';

import {readPayoutAccount} from './payout-account';
import {createPayout} from './request-payout';
import {type RoutedPayout, sendRoutedPayout} from './route-payout';

const RUN_BUDGET_MS = 50 * SECOND_MS;
const CONCURRENCY = 25;

/** The first `hour` after `now` on a day that has had no run. */
function getNextSweepTime(
  hour: number,
  now: number,
  lastRun: SweepRun | null,
): number {
  const today = istDay(now);
  const dueTodayAt = getIstDayStart(today) + hour * HOUR_MS;
  const hasRunToday = lastRun && istDay(lastRun.due_at) === today;
  return dueTodayAt > now && !hasRunToday ? dueTodayAt : dueTodayAt + DAY_MS;
}

export const setSweep: Handler<'setSweep'> = (context, {rule}) =>
  commitAtomically(context, async commit => {
    const user_id = context.caller.id;
    const ref = sweepsCollection(commit.db).doc(user_id);
    const sweep = await commit.get(ref);
    if (!rule) return commit.delete(ref);

    const {ifsc} = await readPayoutAccount(commit, user_id);
    assertBankNotMerged(ifsc);
    const {last_sweep} = await readWallet(commit, user_id);
    // An unchanged hour keeps a run that is due and has not started.
    const next_check_at =
      sweep?.hour === rule.hour
        ? sweep.next_check_at
        : getNextSweepTime(rule.hour, commit.now, last_sweep);
    commit.set(ref, {...rule, user_id, next_check_at});
  });

/** The user's sweep, unless it was turned off or another run has taken it. */
async function readDueSweep(
  commit: Commit,
  userId: string,
): Promise<Sweep | null> {
  const sweep = await commit.get(sweepsCollection(commit.db).doc(userId));
  return sweep && sweep.next_check_at <= commit.now ? sweep : null;
}

/** Reports the run on the wallet and schedules the next. The precondition on `sweep` admits one run a day. */
async function recordRun(
  commit: Commit,
  sweep: Sweep,
  result:
    Pick<SweepRun, 'payout_id'> | Pick<SweepRun, 'skip_reason' | 'skip_values'>,
): Promise<void> {
  const ref = sweepsCollection(commit.db).doc(sweep.user_id);
  const wallet = await readWallet(commit, sweep.user_id);
  if (wallet.closure === 'closed') return commit.delete(ref);
  const run = {
    due_at: sweep.next_check_at,
    payout_id: null,
    skip_reason: null,
    ...result,
  };
  updateWallet(commit, wallet, {last_sweep: run});
  commit.update(ref, {
    next_check_at: getNextSweepTime(sweep.hour, commit.now, run),
  });
}

/** 0 if the surplus is below the minimum payout. */
function getSweepPaise(
  {payouts}: Partners,
  wallet: Wallet,
  {keep_paise}: Sweep,
): number {
  const spendablePaise = getSpendablePaise(wallet);
  const surplusPaise = getSendablePaise(
    spendablePaise - keep_paise,
    payouts?.requiresWholeRupees ?? false,
  );
  return surplusPaise >= getMinPayoutPaise(spendablePaise) ? surplusPaise : 0;
}

async function createSweepPayout(
  {partners}: ServerDependencies,
  commit: Commit,
  userId: string,
): Promise<RoutedPayout | null> {
  const sweep = await readDueSweep(commit, userId);
  if (!sweep) return null;
  const day = istDay(sweep.next_check_at);
  // A run on a later day would take the balance that the agent is trading with.
  const isMissed = day !== istDay(commit.now);
  const wallet = await readWallet(commit, userId);
  const amountPaise = getSweepPaise(partners, wallet, sweep);
  if (isMissed || amountPaise === 0) {
    await recordRun(commit, sweep, {
      skip_reason: isMissed ? 'missed' : 'nothing_to_move',
    });
    return null;
  }

  const routed = await createPayout(partners, commit, {
    id: getPayoutId(userId, `sweep-${day}`),
    user_id: userId,
    amount_paise: amountPaise,
    is_sweep: true,
  });
  await recordRun(commit, sweep, {payout_id: routed.payout.id});
  return routed;
}

async function runSweep(
  dependencies: ServerDependencies,
  {user_id}: Sweep,
): Promise<void> {
  try {
    const routed = await commitAtomically(dependencies, commit =>
      createSweepPayout(dependencies, commit, user_id),
    );
    if (routed) await sendRoutedPayout(dependencies, routed);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const {reason, ...values} = error.details as RefusalDetails;
    await commitAtomically(dependencies, async commit => {
      const sweep = await readDueSweep(commit, user_id);
      if (sweep)
        await recordRun(commit, sweep, {
          skip_reason: reason,
          skip_values: values,
        });
    });
  }
}

export function runDueSweeps(dependencies: ServerDependencies): Promise<void> {
  return pollDueRecords(dependencies.clock, {
    queries: [sweepsCollection(dependencies.db)],
    budgetMs: RUN_BUDGET_MS,
    concurrency: CONCURRENCY,
    checkRecord: sweep => runSweep(dependencies, sweep),
    onError: (error, {user_id}) => logError('sweep_failed', error, {user_id}),
  });
}
