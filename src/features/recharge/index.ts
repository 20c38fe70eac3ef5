import type {ScreenMap} from '@shared/routes';

import {DthScreen} from './presentation/screens/DthScreen';
import {RechargeScreen} from './presentation/screens/RechargeScreen';
import {SavedRechargeScreen} from './presentation/screens/SavedRechargeScreen';

export const rechargeScreens: ScreenMap = {
  Recharge: RechargeScreen,
  Dth: DthScreen,
  SavedRecharge: SavedRechargeScreen,
};
