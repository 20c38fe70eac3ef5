import type {Transaction} from '@contract';
import {Refusal} from '@server/core/refusal';
import {type Remitter, remittersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';

export function getRemainingAllowance(
  remitter: Remitter,
  month: string,
): number {
  return Math.max(
    0,
    remitter.monthly_limit_paise - (remitter.used_by_month[month] ?? 0),
  );
}

async function changeAllowance(
  commit: Commit,
  {allowance}: Transaction,
  deltaPaise: number,
): Promise<void> {
  if (!allowance) return;
  const ref = remittersCollection(commit.db).doc(allowance.remitter_id);
  const remitter = await commit.getExisting(ref);
  const remainingPaise = getRemainingAllowance(remitter, allowance.month);
  if (deltaPaise > remainingPaise)
    throw new Refusal('monthly_limit', {remaining_paise: remainingPaise});

  const usedPaise = (remitter.used_by_month[allowance.month] ?? 0) + deltaPaise;
  const isLatestMonth = Object.keys(remitter.used_by_month).every(
    month => month <= allowance.month,
  );
  commit.update(ref, {
    used_by_month: {...remitter.used_by_month, [allowance.month]: usedPaise},
    used_paise: isLatestMonth ? usedPaise : remitter.used_paise,
  });
}

/** Consumes the remitter's monthly allowance, or refuses with `monthly_limit`. */
export function consumeAllowance(
  commit: Commit,
  transaction: Transaction,
): Promise<void> {
  return changeAllowance(commit, transaction, transaction.amount_paise);
}

/** Returns the allowance to the month from which it was consumed. */
export function restoreAllowance(
  commit: Commit,
  transaction: Transaction,
): Promise<void> {
  return changeAllowance(commit, transaction, -transaction.amount_paise);
}
