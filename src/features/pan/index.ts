import type {ScreenMap} from '@shared/routes';

export const panScreens: ScreenMap = {};
