import type {ScreenMap} from '@shared/routes';

import {AddRetailerScreen} from './presentation/screens/AddRetailerScreen';
import {DownlineScreen} from './presentation/screens/DownlineScreen';
import {RetailerScreen} from './presentation/screens/RetailerScreen';

declare module '@shared/routes' {
  interface RouteParams {
    AddRetailer: undefined;
    Retailer: {userId: string; isJustAdded?: boolean};
  }
}

export const downlineScreens: ScreenMap = {
  Downline: DownlineScreen,
  AddRetailer: AddRetailerScreen,
  Retailer: RetailerScreen,
};
