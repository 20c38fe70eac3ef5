import type {ScreenMap} from '@shared/routes';

export const rechargeScreens: ScreenMap = {};
