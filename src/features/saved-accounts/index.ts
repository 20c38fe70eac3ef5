import type {ScreenMap} from '@shared/routes';

import {SavedAccountsScreen} from './presentation/screens/SavedAccountsScreen';

export const savedAccountsScreens: ScreenMap = {
  SavedAccounts: SavedAccountsScreen,
};
