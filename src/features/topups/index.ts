import type {ScreenMap} from '@shared/routes';

import {TopupScreen} from './presentation/screens/TopupScreen';
import {TopupDetailsScreen} from './presentation/screens/TopupDetailsScreen';

export {TopupList} from './presentation/components/TopupList';

export const topupsScreens: ScreenMap = {
  Topup: TopupScreen,
  TopupDetails: TopupDetailsScreen,
};
