import {usePagedList} from '@api/usePagedList';
import {useProfile} from '@providers/profile.context';

import {getPanApplicationsSource} from '../../data/pan.sources';

/** The user's applications, newest first. */
export function usePanApplications() {
  return usePagedList(getPanApplicationsSource(useProfile().id));
}
