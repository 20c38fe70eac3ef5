import type {ServiceModule} from '@server/money/payments/service-module';
import type {TransferPartner} from '@server/partners/transfer.partner';

export const transferService: ServiceModule<TransferPartner> = {
  selectPartner: partners => partners.banking?.transfers,
};
