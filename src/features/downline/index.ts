import type {ScreenMap} from '@shared/routes';

export const downlineScreens: ScreenMap = {};
