import {Refusal} from '@server/core/refusal';

import type {StatementEntry} from './parse-entry';

/** The rows of `entries` whose balance does not follow from the previous row's. */
function listMismatches(entries: StatementEntry[]) {
  return entries.flatMap((entry, index) => {
    const previousPaise = entries[index - 1]?.balancePaise ?? null;
    if (previousPaise === null || entry.balancePaise === null) return [];
    const expectedPaise = previousPaise + entry.creditPaise - entry.debitPaise;
    if (expectedPaise === entry.balancePaise) return [];
    return {
      row: entry.rowNumber,
      expected_paise: expectedPaise,
      actual_paise: entry.balancePaise,
    };
  });
}

/**
 * Returns `entries` oldest first, and refuses them unless every balance follows from the previous one.
 * Some banks list the newest first, and within one day only the balances show which.
 */
export function orderByRunningBalance(
  entries: StatementEntry[],
): StatementEntry[] {
  const reversed = [...entries].reverse();
  const hasDescendingDays = (entries[0]?.day ?? '') > (reversed[0]?.day ?? '');
  const [likelyOrder, otherOrder] = hasDescendingDays
    ? [reversed, entries]
    : [entries, reversed];
  const ordered =
    listMismatches(otherOrder).length < listMismatches(likelyOrder).length
      ? otherOrder
      : likelyOrder;
  const [mismatch] = listMismatches(ordered);
  if (mismatch) throw new Refusal('statement_balance_differs', mismatch);
  return ordered;
}
