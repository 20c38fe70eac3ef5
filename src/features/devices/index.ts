import type {ScreenMap} from '@shared/routes';

export const devicesScreens: ScreenMap = {};
