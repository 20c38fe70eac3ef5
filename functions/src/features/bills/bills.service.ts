import type {ServiceModule} from '@server/money/payments/service-module';

export const billService: ServiceModule = {
  selectPartner: partners => partners.bills,
};
