import type {DocumentSource} from '@api/sources';
import type {PagedSource} from '@api/usePagedList';
import type {EarningsAccount, RetailerEarnings} from '@contract';

export function getEarningsAccountSource(
  distributorId: string,
): DocumentSource<EarningsAccount> {
  return {path: `earnings/${distributorId}`};
}

/** The distributor's retailers who had a transaction in `period`, highest share first. */
export function getRetailerEarningsSource(
  distributorId: string,
  period: string,
): PagedSource<RetailerEarnings> {
  return {
    path: 'retailerEarnings',
    where: [
      ['user_id', '==', distributorId],
      ['period', '==', period],
    ],
    orderBy: ['share_paise', 'desc'],
  };
}
