import type {ScreenMap} from '@shared/routes';

export const booksScreens: ScreenMap = {};
