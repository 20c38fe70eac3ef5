import type {ScreenMap} from '@shared/routes';

import {AdminWalletHistoryScreen} from './presentation/screens/AdminWalletHistoryScreen';

export {WalletScreen} from './presentation/screens/WalletScreen';

export const walletAdminScreens: ScreenMap = {
  AdminWalletHistory: AdminWalletHistoryScreen,
};
