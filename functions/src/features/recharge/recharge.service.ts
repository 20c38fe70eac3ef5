import type {ServiceModule} from '@server/money/payments/service-module';

export const rechargeService: ServiceModule = {
  selectPartner: partners => partners.recharge,
};
