import type {ScreenMap} from '@shared/routes';

import {DayCloseScreen} from './presentation/screens/DayCloseScreen';
import {ReportsScreen} from './presentation/screens/ReportsScreen';

export const reportsScreens: ScreenMap = {
  Reports: ReportsScreen,
  DayClose: DayCloseScreen,
};
