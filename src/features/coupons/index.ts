import type {ScreenMap} from '@shared/routes';

import {AdminCouponsScreen} from './presentation/screens/AdminCouponsScreen';
import {IssueCouponScreen} from './presentation/screens/IssueCouponScreen';

export {CouponList} from './presentation/components/CouponList';

declare module '@shared/routes' {
  interface RouteParams {
    IssueCoupon: undefined;
  }
}

export const couponsAdminScreens: ScreenMap = {
  AdminCoupons: AdminCouponsScreen,
  IssueCoupon: IssueCouponScreen,
};
