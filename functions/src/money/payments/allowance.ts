import {isFailedStatus, type Transaction} from '@contract';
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

/** The part of its remitter's allowance that `transaction` uses. */
function getAllowanceUsePaise(transaction: Transaction | null): number {
  return transaction && !isFailedStatus(transaction.status)
    ? transaction.amount_paise
    : 0;
}

/**
 * Makes the allowance of the transaction's own month follow its status. Only a new transaction,
 * for which `previous` is `null`, is refused with `monthly_limit`: a correction has already been paid.
 */
export async function updateAllowance(
  commit: Commit,
  previous: Transaction | null,
  next: Transaction,
): Promise<void> {
  const {allowance} = next;
  const deltaPaise =
    getAllowanceUsePaise(next) - getAllowanceUsePaise(previous);
  if (!allowance || deltaPaise === 0) return;
  const ref = remittersCollection(commit.db).doc(allowance.remitter_id);
  const remitter = await commit.getExisting(ref);
  const remainingPaise = getRemainingAllowance(remitter, allowance.month);
  if (!previous && deltaPaise > remainingPaise)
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
