import type {ScreenMap} from '@shared/routes';

export const walletScreens: ScreenMap = {};

export const walletAdminScreens: ScreenMap = {};
