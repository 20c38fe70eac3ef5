import type {ServiceModule} from '@server/money/payments/service-module';

export const transferService: ServiceModule = {
  selectPartner: partners => partners.banking?.transfers,
};
