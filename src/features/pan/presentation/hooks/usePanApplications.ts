import {useEffect, useRef} from 'react';

import {useLiveList} from '@api/useLive';
import {refreshPagedLists, usePagedList} from '@api/usePagedList';
import {useProfile} from '@providers/profile.context';

import {
  getPanApplicationsSource,
  getPendingApplicationsSource,
} from '../../data/pan.sources';

/** The user's applications, newest first. The list reloads when a pending submission settles. */
export function usePanApplications() {
  const userId = useProfile().id;
  const pendingCount =
    useLiveList(getPendingApplicationsSource(userId)).data?.length ?? 0;
  const previousCountRef = useRef(pendingCount);

  useEffect(() => {
    if (pendingCount < previousCountRef.current) refreshPagedLists();
    previousCountRef.current = pendingCount;
  }, [pendingCount]);

  return usePagedList(getPanApplicationsSource(userId));
}
