import type {ScreenMap} from '@shared/routes';

import {HistoryScreen} from './presentation/screens/HistoryScreen';
import {ReceiptScreen} from './presentation/screens/ReceiptScreen';

export const transactionsScreens: ScreenMap = {
  Transactions: HistoryScreen,
  Receipt: ReceiptScreen,
};
