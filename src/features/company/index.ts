import type {ScreenMap} from '@shared/routes';

import {BalancesScreen} from './presentation/screens/BalancesScreen';
import {CompanyEntryScreen} from './presentation/screens/CompanyEntryScreen';
import {CompanyScreen} from './presentation/screens/CompanyScreen';

declare module '@shared/routes' {
  interface RouteParams {
    AdminCompanyEntry: {partnerIds: string[]};
  }
}

export const companyScreens: ScreenMap = {
  AdminCompany: CompanyScreen,
  AdminBalances: BalancesScreen,
  AdminCompanyEntry: CompanyEntryScreen,
};
