import {COMPANY_ACCOUNTS, type Payout} from '@contract';
import type {Commit} from '@server/db/commit';
import {
  createLeg,
  getLegDifference,
  type PlannedLeg,
} from '@server/money/journal/legs';
import {postJournal} from '@server/money/journal/post-journal';

const {bank, inTransit} = COMPANY_ACCOUNTS;

/** Every leg that the status of `payout` calls for. */
function listPayoutLegs({user_id, amount_paise, status}: Payout): PlannedLeg[] {
  if (status === 'rejected') return [];
  const reservation = createLeg(
    `wallet:${user_id}`,
    inTransit,
    amount_paise,
    'payout',
  );
  return status === 'paid'
    ? [reservation, createLeg(inTransit, bank, amount_paise, 'payout')]
    : [reservation];
}

/** Posts the request of a payout, for which `previous` is `null`, or its one decision. */
export function postPayoutChange(
  commit: Commit,
  previous: Payout | null,
  next: Payout,
): Promise<void> {
  return postJournal(commit, {
    refType: 'payout',
    refId: next.id,
    transitionCount: previous ? 1 : 0,
    legs: getLegDifference(
      previous ? listPayoutLegs(previous) : [],
      listPayoutLegs(next),
    ),
  });
}
