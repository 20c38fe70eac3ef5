import type {Firestore} from 'firebase-admin/firestore';

import {
  getAepsDailyLimit,
  getDailyTotalsId,
  istDay,
  type ParsedInput,
  sumDailyTotals,
  type Transaction,
} from '@contract';
import type {CallContext} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import type {Commit} from '@server/db/commit';
import {dailyTotalsCollection} from '@server/db/money.collections';
import {aepsEvidenceCollection} from '@server/db/risk.collections';
import type {Order} from '@server/money/payments/reserve';

function getTotalsRef(db: Firestore, userId: string, at: number) {
  return dailyTotalsCollection(db).doc(getDailyTotalsId(userId, istDay(at)));
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(2));
}

/** Every reserve writes the wallet, so simultaneous withdrawals cannot both pass on the same totals. */
async function assertWithinDailyLimit(
  commit: Commit,
  {user_id, created_at, amount_paise}: Transaction,
  limitPaise: number,
): Promise<void> {
  const totals = await commit.get(getTotalsRef(commit.db, user_id, created_at));
  const days = totals ? [totals] : [];
  const usedPaise =
    sumDailyTotals(days, 'success', ['aeps_cw']).amount_paise +
    sumDailyTotals(days, 'pending', ['aeps_cw']).amount_paise;
  const remainingPaise = Math.max(0, limitPaise - usedPaise);
  if (amount_paise > remainingPaise)
    throw new Refusal('aeps_daily_limit', {
      limit_paise: limitPaise,
      remaining_paise: remainingPaise,
    });
}

/** The part of an AEPS order that enforces the agent's daily limit and records the evidence. */
export function buildRiskControls(
  {db, clock, caller}: CallContext,
  {location, device}: ParsedInput<'aepsTxn'>,
): Pick<Order, 'preloadRefs' | 'onReserve'> {
  return {
    preloadRefs: [getTotalsRef(db, caller.id, clock.now())],
    async onReserve(commit, transaction) {
      await assertWithinDailyLimit(
        commit,
        transaction,
        getAepsDailyLimit(caller),
      );
      commit.set(aepsEvidenceCollection(db).doc(transaction.id), {
        id: transaction.id,
        user_id: caller.id,
        consented_at: commit.now,
        device: device ?? null,
        location: {
          latitude: roundDegrees(location.latitude),
          longitude: roundDegrees(location.longitude),
        },
        next_check_at: commit.now,
      });
    },
  };
}
