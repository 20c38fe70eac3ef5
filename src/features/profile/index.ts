import type {ScreenMap} from '@shared/routes';

export const profileScreens: ScreenMap = {};
