import {isDeepStrictEqual} from 'node:util';

import type {Account, JournalLeg, LedgerReason} from '@contract';

/** A leg to post. `reason` labels the ledger row of a wallet that it moves. */
export interface PlannedLeg extends JournalLeg {
  reason: LedgerReason;
}

export function createLeg(
  debitAccount: Account,
  creditAccount: Account,
  amountPaise: number,
  reason: LedgerReason,
): PlannedLeg {
  if (!Number.isSafeInteger(amountPaise) || amountPaise < 0)
    throw new RangeError(
      `amountPaise must be a non-negative integer, got ${amountPaise}`,
    );
  if (debitAccount === creditAccount)
    throw new RangeError(`A leg needs two accounts, got ${debitAccount} twice`);
  return {
    debit_account: debitAccount,
    credit_account: creditAccount,
    amount_paise: amountPaise,
    reason,
  };
}

/** The user whose wallet `account` is; `null` for any other account. */
export function getWalletOwnerId(account: Account): string | null {
  return account.match(/^wallet:(.+)/)?.[1] ?? null;
}

/** The credits to `account` in `legs`, less its debits. */
export function sumAccountChange(legs: JournalLeg[], account: Account): number {
  let changePaise = 0;
  for (const leg of legs) {
    if (leg.credit_account === account) changePaise += leg.amount_paise;
    if (leg.debit_account === account) changePaise -= leg.amount_paise;
  }
  return changePaise;
}

function reverseLeg(leg: PlannedLeg): PlannedLeg {
  const reason = leg.reason === 'commission' ? 'commission' : 'reversal';
  return createLeg(
    leg.credit_account,
    leg.debit_account,
    leg.amount_paise,
    reason,
  );
}

function excludeLegs(legs: PlannedLeg[], excluded: PlannedLeg[]): PlannedLeg[] {
  return legs.filter(
    leg => !excluded.some(other => isDeepStrictEqual(leg, other)),
  );
}

/** The legs that take a record from having posted `previous` to having posted `next`. */
export function getLegDifference(
  previous: PlannedLeg[],
  next: PlannedLeg[],
): PlannedLeg[] {
  return [
    ...excludeLegs(previous, next).map(reverseLeg),
    ...excludeLegs(next, previous),
  ].filter(leg => leg.amount_paise > 0);
}
