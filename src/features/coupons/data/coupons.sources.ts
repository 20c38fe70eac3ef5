import type {ListSource} from '@api/sources';
import type {PagedSource} from '@api/usePagedList';
import type {Coupon, UserProfile} from '@contract';

/** For admins. */
export function getAllCouponsSource(): PagedSource<Coupon> {
  return {path: 'coupons', orderBy: ['created_at', 'desc']};
}

/** For admins. */
export function getUserByMobileSource(mobile: string): ListSource<UserProfile> {
  return {path: 'users', where: [['mobile', '==', mobile]], limit: 1};
}
