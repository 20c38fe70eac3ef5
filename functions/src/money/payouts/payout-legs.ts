import {
  type Account,
  COMPANY_ACCOUNTS,
  isPayoutRefunded,
  type Payout,
} from '@contract';
import type {Commit} from '@server/db/commit';

import {createLeg, getLegDifference, type PlannedLeg} from '../journal/legs';
import {postJournal} from '../journal/post-journal';

const {bank, inTransit} = COMPANY_ACCOUNTS;

/** Every leg that the status of `payout` calls for. */
function listPayoutLegs(payout: Payout): PlannedLeg[] {
  if (isPayoutRefunded(payout)) return [];
  const {user_id, amount_paise, status, partner_id} = payout;
  const payer: Account = partner_id === null ? bank : `partner:${partner_id}`;
  const reservation = createLeg(
    `wallet:${user_id}`,
    inTransit,
    amount_paise,
    'payout',
  );
  return status === 'paid'
    ? [reservation, createLeg(inTransit, payer, amount_paise, 'payout')]
    : [reservation];
}

/** Posts the difference between the legs of `previous`, which is `null` at the request, and those of `next`. */
export function postPayoutChange(
  commit: Commit,
  previous: Payout | null,
  next: Payout,
): Promise<void> {
  return postJournal(commit, {
    refType: 'payout',
    refId: next.id,
    transitionCount: next.transition_count,
    legs: getLegDifference(
      previous ? listPayoutLegs(previous) : [],
      listPayoutLegs(next),
    ),
    isMandatory: previous !== null,
  });
}
