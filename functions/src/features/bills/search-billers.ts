import {
  BILL_CATEGORIES,
  type BillCategory,
  type BillerSummary,
  splitSearchWords,
} from '@contract';
import type {Handler} from '@server/access/handlers';
import type {BillsPartner} from '@server/partners/bills.partner';
import {defineCachedLookup, requirePartner} from '@server/partners/lookup';

const MAX_RESULT_COUNT = 30;

/** A biller with the words of its name, and their initials as one more word. */
function buildIndexEntry({id, name, category, state}: BillerSummary) {
  const words = splitSearchWords(name);
  const initials = words.map(word => word.charAt(0)).join('');
  return {biller: {id, name, category, state}, words: [...words, initials]};
}

function defineIndexLookup(category: BillCategory) {
  return defineCachedLookup(
    'bills.listBillers',
    async (partner: BillsPartner) =>
      (await partner.listBillers(category)).map(buildIndexEntry),
  );
}

const INDEX_LOOKUPS = Object.fromEntries(
  BILL_CATEGORIES.map(category => [category, defineIndexLookup(category)]),
) as Record<BillCategory, ReturnType<typeof defineIndexLookup>>;

/** Matches by word prefix. The agent's own state comes first, then national billers. */
export const searchBillers: Handler<'searchBillers'> = async (
  {partners, clock, caller},
  {category, query},
) => {
  const index = await INDEX_LOOKUPS[category](
    requirePartner(partners.bills),
    clock,
  );
  const prefixes = splitSearchWords(query);
  const matches = index
    .filter(({words}) =>
      prefixes.every(prefix => words.some(word => word.startsWith(prefix))),
    )
    .map(({biller}) => biller);
  const ranked = [
    ...matches.filter(({state}) => state === caller.state),
    ...matches.filter(({state}) => state === null),
    ...matches.filter(({state}) => state !== null && state !== caller.state),
  ];
  return {
    billers: ranked.slice(0, MAX_RESULT_COUNT),
    match_count: matches.length,
  };
};
