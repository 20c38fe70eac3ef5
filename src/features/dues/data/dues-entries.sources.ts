import type {DocumentSource, ListSource} from '@api/sources';
import type {PagedSource} from '@api/usePagedList';
import type {DuesEntry, DuesPair, TopupRequest} from '@contract';

const RECENT_TOPUP_COUNT = 3;

export function getDuesEntriesSource(pair: DuesPair): PagedSource<DuesEntry> {
  return {
    path: 'duesEntries',
    where: [
      ['lender_id', '==', pair.lender_id],
      ['user_id', '==', pair.user_id],
    ],
    orderBy: ['seq', 'desc'],
  };
}

export function getDuesEntrySource(entryId: string): DocumentSource<DuesEntry> {
  return {path: `duesEntries/${entryId}`};
}

/** The latest top-ups that `retailerId` requested or received from `distributorId`. */
export function getRecentFundingSource(
  distributorId: string,
  retailerId: string,
): ListSource<TopupRequest> {
  return {
    path: 'topups',
    where: [
      ['approver_id', '==', distributorId],
      ['user_id', '==', retailerId],
    ],
    orderBy: ['created_at', 'desc'],
    limit: RECENT_TOPUP_COUNT,
  };
}
