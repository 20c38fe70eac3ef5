import type {TopupMatches, WaitingTopup} from '@contract';

import {truncateList} from '../truncate-list';
import type {Candidate, CreditIndex, MatchableTopup} from './credit-index';

function toWaitingTopup(topup: MatchableTopup): WaitingTopup {
  const {id, user_id, requester, amount_paise, utr, created_at} = topup;
  return {id, user_id, requester, amount_paise, utr, created_at};
}

/** The credits that paid `approvedTopups`. An approval by hand names none, so it takes its likeliest credit. */
function listUsedCreditIds(
  index: CreditIndex,
  approvedTopups: MatchableTopup[],
): Set<string> {
  const usedIds = new Set(
    approvedTopups.flatMap(topup => topup.bank_credit_id ?? []),
  );
  for (const topup of approvedTopups) {
    if (topup.bank_credit_id) continue;
    const candidate = index
      .listCandidates(topup)
      .find(({credit}) => !usedIds.has(credit.id));
    if (candidate) usedIds.add(candidate.credit.id);
  }
  return usedIds;
}

/** Sorts `pendingTopups` into matched, doubtful and not found. No credit matches twice. */
export function matchTopups(
  index: CreditIndex,
  pendingTopups: MatchableTopup[],
  approvedTopups: MatchableTopup[],
): TopupMatches {
  const usedIds = listUsedCreditIds(index, approvedTopups);
  const isUnused = ({credit}: Candidate) => !usedIds.has(credit.id);

  // Matches take their credits before any suggestion is made.
  const matched: TopupMatches['matched'] = [];
  const unmatched: [WaitingTopup, Candidate[]][] = [];
  for (const topup of pendingTopups) {
    const candidates = index.listCandidates(topup);
    const match = candidates.filter(isUnused).find(({doubt}) => !doubt);
    if (match) {
      usedIds.add(match.credit.id);
      matched.push({...toWaitingTopup(topup), credit: match.credit});
    } else {
      unmatched.push([toWaitingTopup(topup), candidates]);
    }
  }

  const suggestedIds = new Set<string>();
  const doubtful: TopupMatches['doubtful'] = [];
  const notFound: WaitingTopup[] = [];
  for (const [topup, candidates] of unmatched) {
    const unused = candidates.filter(isUnused);
    const suggestion =
      unused.find(({credit}) => !suggestedIds.has(credit.id)) ??
      unused[0] ??
      candidates[0];
    if (!suggestion) {
      notFound.push(topup);
      continue;
    }
    const doubt = (isUnused(suggestion) && suggestion.doubt) || 'credit_used';
    suggestedIds.add(suggestion.credit.id);
    doubtful.push({...topup, credit: suggestion.credit, doubt});
  }

  const unclaimed = index.credits
    .filter(({id}) => !usedIds.has(id) && !suggestedIds.has(id))
    .reverse();
  return {
    matched,
    doubtful,
    not_found: notFound,
    unclaimed: truncateList(unclaimed).items,
    unclaimed_count: unclaimed.length,
    unclaimed_paise: unclaimed.reduce(
      (sum, credit) => sum + credit.amount_paise,
      0,
    ),
  };
}
