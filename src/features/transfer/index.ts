import type {BeneficiarySummary} from '@contract';
import type {ScreenMap} from '@shared/routes';

import type {TransferSender} from './domain/transfer-form';
import {AddBeneficiaryScreen} from './presentation/screens/AddBeneficiaryScreen';
import {TransferAmountScreen} from './presentation/screens/TransferAmountScreen';
import {TransferScreen} from './presentation/screens/TransferScreen';

declare module '@shared/routes' {
  interface RouteParams {
    AddBeneficiary: {sender: TransferSender};
    TransferAmount: {sender: TransferSender; beneficiary: BeneficiarySummary};
  }
}

export const transferScreens: ScreenMap = {
  Transfer: TransferScreen,
  AddBeneficiary: AddBeneficiaryScreen,
  TransferAmount: TransferAmountScreen,
};
