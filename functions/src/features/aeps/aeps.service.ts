import type {ServiceModule} from '@server/money/payments/service-module';

export const aepsService: ServiceModule = {
  selectPartner: partners => partners.banking?.aeps,
};
