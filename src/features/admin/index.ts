import type {ScreenMap} from '@shared/routes';

export const adminScreens: ScreenMap = {};
