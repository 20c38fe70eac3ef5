import type {ScreenMap} from '@shared/routes';

import {HomeScreen} from './presentation/screens/HomeScreen';

export const dashboardScreens: ScreenMap = {Dashboard: HomeScreen};
