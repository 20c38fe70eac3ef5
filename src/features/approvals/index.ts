import type {ScreenMap} from '@shared/routes';

export const approvalsScreens: ScreenMap = {};

export const kycScreens: ScreenMap = {};
