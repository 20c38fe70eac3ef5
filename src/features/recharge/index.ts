import type {ScreenMap} from '@shared/routes';

import {DthScreen} from './presentation/screens/DthScreen';
import {RechargeScreen} from './presentation/screens/RechargeScreen';

export const rechargeScreens: ScreenMap = {
  Recharge: RechargeScreen,
  Dth: DthScreen,
};
