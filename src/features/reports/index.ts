import type {ScreenMap} from '@shared/routes';

export const reportsScreens: ScreenMap = {};
