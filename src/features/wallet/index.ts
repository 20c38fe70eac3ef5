import type {ScreenMap} from '@shared/routes';

import {AdminCouponsScreen} from './presentation/screens/AdminCouponsScreen';
import {AdminPayoutScreen} from './presentation/screens/AdminPayoutScreen';
import {AdminPayoutsScreen} from './presentation/screens/AdminPayoutsScreen';
import {AdminWalletHistoryScreen} from './presentation/screens/AdminWalletHistoryScreen';
import {IssueCouponScreen} from './presentation/screens/IssueCouponScreen';
import {PayoutAccountScreen} from './presentation/screens/PayoutAccountScreen';
import {PayoutDetailsScreen} from './presentation/screens/PayoutDetailsScreen';
import {PayoutScreen} from './presentation/screens/PayoutScreen';
import {TopupDetailsScreen} from './presentation/screens/TopupDetailsScreen';
import {TopupScreen} from './presentation/screens/TopupScreen';
import {WalletScreen} from './presentation/screens/WalletScreen';

declare module '@shared/routes' {
  interface RouteParams {
    TopupDetails: {topupId: string};
    PayoutAccount: undefined;
    PayoutDetails: {payoutId: string};
    AdminPayout: {payoutId: string};
    IssueCoupon: undefined;
  }
}

export const walletScreens: ScreenMap = {
  Wallet: WalletScreen,
  Topup: TopupScreen,
  TopupDetails: TopupDetailsScreen,
  Payout: PayoutScreen,
  PayoutAccount: PayoutAccountScreen,
  PayoutDetails: PayoutDetailsScreen,
};

export const walletAdminScreens: ScreenMap = {
  AdminWalletHistory: AdminWalletHistoryScreen,
  AdminPayouts: AdminPayoutsScreen,
  AdminPayout: AdminPayoutScreen,
  AdminCoupons: AdminCouponsScreen,
  IssueCoupon: IssueCouponScreen,
};
