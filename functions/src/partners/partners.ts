import type {BankingPartner} from './banking.partner';
import type {BillsPartner} from './bills.partner';
import type {MoneyPartner} from './money.partner';
import type {PanPartner} from './pan.partner';
import type {PayoutPartner} from './payout.partner';
import type {RechargePartner} from './recharge.partner';
import type {SmsPartner} from './sms.partner';
import type {UpiCollectionPartner} from './upi-collection.partner';
import type {WebhookPartner} from './webhook.partner';

/** The connected partners. A service whose partner is absent is unavailable. */
export interface Partners {
  banking?: BankingPartner;
  bills?: BillsPartner;
  recharge?: RechargePartner;
  pan?: PanPartner;
  /** Without it, an admin pays every payout from the bank. */
  payouts?: PayoutPartner;
  sms?: SmsPartner;
  /** Without it, only an admin confirms a QR top-up. */
  upiCollection?: UpiCollectionPartner;
  /** One for each partner that calls `partnerWebhook`. Without them, results wait for the schedule. */
  webhooks?: WebhookPartner[];
  /** Replaced partners. They take nothing new, and are still asked about the transactions that they took. */
  retired?: Partners[];
}

/** Every adapter that moves money, current ones first. Several may share an `id`. */
export function listMoneyPartners(partners: Partners): MoneyPartner[] {
  return [partners, ...(partners.retired ?? [])]
    .flatMap(({banking, bills, recharge, pan, payouts}) => [
      banking?.aeps,
      banking?.transfers,
      banking?.cards,
      bills,
      recharge,
      pan,
      payouts,
    ])
    .filter(partner => partner !== undefined);
}
