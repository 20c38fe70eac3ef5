import type {ScreenMap} from '@shared/routes';

import {RateCardScreen} from './presentation/screens/RateCardScreen';

export const rateCardScreens: ScreenMap = {RateCard: RateCardScreen};
