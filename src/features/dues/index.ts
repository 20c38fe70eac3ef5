import type {DuesPair} from '@contract';
import type {ScreenMap} from '@shared/routes';

import {DuesDetailsScreen} from './presentation/screens/DuesDetailsScreen';
import {DuesPaymentScreen} from './presentation/screens/DuesPaymentScreen';
import {DuesScreen} from './presentation/screens/DuesScreen';
import {SendAmountScreen} from './presentation/screens/SendAmountScreen';
import {SendMoneyScreen} from './presentation/screens/SendMoneyScreen';

declare module '@shared/routes' {
  interface RouteParams {
    DuesPayment: {pair: DuesPair};
  }
}

export const duesScreens: ScreenMap = {
  DuesDetails: DuesDetailsScreen,
  DuesPayment: DuesPaymentScreen,
};

export const duesDistributorScreens: ScreenMap = {
  Dues: DuesScreen,
  SendMoney: SendMoneyScreen,
  SendAmount: SendAmountScreen,
};
