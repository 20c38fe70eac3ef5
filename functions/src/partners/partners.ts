import type {Service} from '@contract';

import type {BankingPartner} from './banking.partner';
import type {BillsPartner} from './bills.partner';
import type {MoneyPartner} from './money.partner';
import type {PanPartner} from './pan.partner';
import type {RechargePartner} from './recharge.partner';
import type {SmsPartner} from './sms.partner';
import type {UpiCollectionPartner} from './upi-collection.partner';

/** The connected partners. A service whose partner is absent is unavailable. */
export interface Partners {
  banking?: BankingPartner;
  bills?: BillsPartner;
  recharge?: RechargePartner;
  pan?: PanPartner;
  sms?: SmsPartner;
  /** Without it, only an admin confirms a QR top-up. */
  upiCollection?: UpiCollectionPartner;
}

/** The partner that carries `service`, if it is connected. */
export function findMoneyPartner(
  partners: Partners,
  service: Service,
): MoneyPartner | undefined {
  const partnerByService: Record<Service, MoneyPartner | undefined> = {
    aeps_cw: partners.banking?.aeps,
    aeps_be: partners.banking?.aeps,
    aeps_ms: partners.banking?.aeps,
    dmt: partners.banking?.transfers,
    matm: partners.banking?.cards,
    recharge: partners.recharge,
    dth: partners.recharge,
    bill: partners.bills,
    pan: partners.pan,
  };
  return partnerByService[service];
}
