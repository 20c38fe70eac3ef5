import {
  getAepsDailyLimit,
  isVirtualId,
  type ParsedInput,
  type Transaction,
} from '@contract';
import type {CallContext} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {transactionsCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {aepsEvidenceCollection} from '@server/db/risk.collections';
import {
  getDailyTotalsPath,
  readDayVolume,
} from '@server/money/payments/daily-totals';
import type {Order} from '@server/money/payments/reserve';

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(2));
}

/** Every reserve writes the wallet, so simultaneous withdrawals cannot both pass on the same totals. */
async function assertWithinDailyLimit(
  commit: Commit,
  transaction: Transaction,
  limitPaise: number,
): Promise<void> {
  const usedPaise = await readDayVolume(commit, transaction);
  const remainingPaise = Math.max(0, limitPaise - usedPaise);
  if (transaction.amount_paise > remainingPaise)
    throw new Refusal('aeps_daily_limit', {
      limit_paise: limitPaise,
      remaining_paise: remainingPaise,
    });
}

/** The part of an AEPS order that enforces the agent's daily limit and records the evidence. */
export function buildRiskControls(
  {db, clock, caller}: CallContext,
  {aadhaar, location, device, bank_id, biometric}: ParsedInput<'aepsTxn'>,
): Pick<Order, 'preloadRefs' | 'onReserve'> {
  return {
    preloadRefs: [getDailyTotalsPath(db, caller.id, clock.now())],
    async onReserve(commit, transaction) {
      await assertWithinDailyLimit(
        commit,
        transaction,
        getAepsDailyLimit(caller),
      );
      commit.update(transactionsCollection(db).doc(transaction.id), {
        bank_id,
        biometric,
        is_virtual_id: isVirtualId(aadhaar),
      });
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
