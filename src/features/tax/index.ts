import type {ScreenMap} from '@shared/routes';

import {PriorTaxScreen} from './presentation/screens/PriorTaxScreen';
import {TaxScreen} from './presentation/screens/TaxScreen';
import {TdsReportScreen} from './presentation/screens/TdsReportScreen';
import {UserTaxScreen} from './presentation/screens/UserTaxScreen';

declare module '@shared/routes' {
  interface RouteParams {
    AdminPriorTax: {userId: string; year: number};
  }
}

export const taxScreens: ScreenMap = {Tax: TaxScreen};

export const taxAdminScreens: ScreenMap = {
  AdminTax: TdsReportScreen,
  AdminUserTax: UserTaxScreen,
  AdminPriorTax: PriorTaxScreen,
};
