import type {ScreenMap} from '@shared/routes';

export const supportScreens: ScreenMap = {};

export const supportAdminScreens: ScreenMap = {};
