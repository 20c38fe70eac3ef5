import type {DocumentSource} from '@api/sources';
import type {PagedSource} from '@api/usePagedList';
import {type Dues, type DuesPair, getDuesId} from '@contract';

export function getDuesSource(pair: DuesPair): DocumentSource<Dues> {
  return {path: `dues/${getDuesId(pair)}`};
}

/** The unpaid dues in which `userId` is on `side`, largest first. */
export function getOpenDuesSource(
  side: keyof DuesPair,
  userId: string,
): PagedSource<Dues> {
  return {
    path: 'dues',
    where: [
      [side, '==', userId],
      ['due_paise', '>', 0],
    ],
    orderBy: ['due_paise', 'desc'],
    isSaved: true,
  };
}
