import type {ScreenMap} from '@shared/routes';

export const certificateScreens: ScreenMap = {};
