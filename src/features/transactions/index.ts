import type {ScreenMap} from '@shared/routes';

import {ReceiptScreen} from './presentation/screens/ReceiptScreen';

export const transactionsScreens: ScreenMap = {Receipt: ReceiptScreen};
