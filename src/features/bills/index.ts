import type {ScreenMap} from '@shared/routes';

export const billsScreens: ScreenMap = {};
