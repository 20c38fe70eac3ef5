import type {ScreenMap} from '@shared/routes';

export const microAtmScreens: ScreenMap = {};
