import {useLiveList} from '@api/useLive';
import type {CommissionSlab} from '@contract';

/** The live slabs of every service, by ascending lower bound. */
export function useSlabs() {
  return useLiveList<CommissionSlab>({
    path: 'slabs',
    orderBy: ['min_paise', 'asc'],
    isSaved: true,
  });
}
