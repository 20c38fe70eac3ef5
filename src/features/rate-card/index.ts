import type {ScreenMap} from '@shared/routes';

export const rateCardScreens: ScreenMap = {};
