import type {ScreenMap} from '@shared/routes';

import {AdminPayoutScreen} from './presentation/screens/AdminPayoutScreen';
import {AdminPayoutsScreen} from './presentation/screens/AdminPayoutsScreen';
import {PayoutScreen} from './presentation/screens/PayoutScreen';
import {PayoutAccountScreen} from './presentation/screens/PayoutAccountScreen';
import {PayoutDetailsScreen} from './presentation/screens/PayoutDetailsScreen';

export {PayoutList} from './presentation/components/PayoutList';

declare module '@shared/routes' {
  interface RouteParams {
    PayoutAccount: undefined;
  }
}

export const payoutsScreens: ScreenMap = {
  Payout: PayoutScreen,
  PayoutAccount: PayoutAccountScreen,
  PayoutDetails: PayoutDetailsScreen,
};

export const payoutsAdminScreens: ScreenMap = {
  AdminPayouts: AdminPayoutsScreen,
  AdminPayout: AdminPayoutScreen,
};
