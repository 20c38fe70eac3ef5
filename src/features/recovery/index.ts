import type {ScreenMap} from '@shared/routes';

export const recoveryScreens: ScreenMap = {};
