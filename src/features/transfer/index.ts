import type {ScreenMap} from '@shared/routes';

export const transferScreens: ScreenMap = {};
