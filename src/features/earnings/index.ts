import type {ScreenMap} from '@shared/routes';

import {EarningsScreen} from './presentation/screens/EarningsScreen';

export const earningsScreens: ScreenMap = {Earnings: EarningsScreen};
