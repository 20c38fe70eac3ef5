import type {BillerSummary} from '@contract';
import type {ScreenMap} from '@shared/routes';

import type {BillOrder} from './domain/bill-order';
import {BillAccountScreen} from './presentation/screens/BillAccountScreen';
import {BillComplaintScreen} from './presentation/screens/BillComplaintScreen';
import {BillersScreen} from './presentation/screens/BillersScreen';
import {BillPaymentScreen} from './presentation/screens/BillPaymentScreen';
import {BillsScreen} from './presentation/screens/BillsScreen';
import {SavedBillScreen} from './presentation/screens/SavedBillScreen';

declare module '@shared/routes' {
  interface RouteParams {
    BillAccount: {biller: BillerSummary; mobile?: string};
    BillPayment: BillOrder;
  }
}

export const billsScreens: ScreenMap = {
  Bills: BillsScreen,
  Billers: BillersScreen,
  BillAccount: BillAccountScreen,
  BillPayment: BillPaymentScreen,
  SavedBill: SavedBillScreen,
  BillComplaint: BillComplaintScreen,
};
