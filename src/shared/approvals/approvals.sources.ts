import type {DocumentSource, ListSource} from '@api/sources';
import type {PagedSource} from '@api/usePagedList';
import type {TopupRequest, UserProfile} from '@contract';

type Manager = Pick<UserProfile, 'id' | 'role'>;

/** The top-ups that were paid to `manager` (for an admin, to the company), oldest first. */
export function getPendingTopupsSource({
  id,
  role,
}: Manager): PagedSource<TopupRequest> {
  return {
    path: 'topups',
    where: [
      ['approver_id', '==', role === 'admin' ? null : id],
      ['status', '==', 'pending'],
    ],
    orderBy: ['created_at', 'asc'],
  };
}

/** The users whose KYC `manager` can decide, oldest first. */
export function getPendingKycSource({
  id,
  role,
}: Manager): PagedSource<UserProfile> {
  const where: PagedSource<UserProfile>['where'] = [
    ['kyc_status', '==', 'pending'],
    ['status', '==', 'active'],
  ];
  if (role !== 'admin')
    where.push(['parent_id', '==', id], ['kyc_decided_by_role', '==', null]);
  return {path: 'users', where, orderBy: ['kyc_submitted_at', 'asc']};
}

/** The approved agents whose request to certify edited shop details `manager` can decide. */
export function getShopChangesSource({
  id,
  role,
}: Manager): ListSource<UserProfile> {
  const where: ListSource<UserProfile>['where'] = [
    ['shop_change_status', '==', 'pending'],
    ['status', '==', 'active'],
  ];
  if (role !== 'admin')
    where.push(
      ['parent_id', '==', id],
      ['is_shop_change_for_admin', '==', false],
    );
  return {path: 'users', where};
}

export function getTopupSource(topupId: string): DocumentSource<TopupRequest> {
  return {path: `topups/${topupId}`};
}
