import type {ScreenMap} from '@shared/routes';

import {AdminPayoutScreen} from './presentation/screens/AdminPayoutScreen';
import {AdminPayoutsScreen} from './presentation/screens/AdminPayoutsScreen';
import {PayoutScreen} from './presentation/screens/PayoutScreen';
import {PayoutAccountScreen} from './presentation/screens/PayoutAccountScreen';
import {PayoutDetailsScreen} from './presentation/screens/PayoutDetailsScreen';
import {SweepScreen} from './presentation/screens/SweepScreen';

export {PayoutList} from './presentation/components/PayoutList';

declare module '@shared/routes' {
  interface RouteParams {
    PayoutAccount: undefined;
    PayoutSweep: undefined;
  }
}

export const payoutsScreens: ScreenMap = {
  Payout: PayoutScreen,
  PayoutAccount: PayoutAccountScreen,
  PayoutDetails: PayoutDetailsScreen,
  PayoutSweep: SweepScreen,
};

export const payoutsAdminScreens: ScreenMap = {
  AdminPayouts: AdminPayoutsScreen,
  AdminPayout: AdminPayoutScreen,
};
