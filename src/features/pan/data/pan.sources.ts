import type {DocumentSource} from '@api/sources';
import type {PagedSource} from '@api/usePagedList';
import type {PanApplication} from '@contract';

export function getPanApplicationsSource(
  userId: string,
): PagedSource<PanApplication> {
  return {
    path: 'panApplications',
    where: [['user_id', '==', userId]],
    orderBy: ['created_at', 'desc'],
    isSaved: true,
  };
}

export function getPanApplicationSource(
  applicationId: string,
): DocumentSource<PanApplication> {
  return {path: `panApplications/${applicationId}`};
}
