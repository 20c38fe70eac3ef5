import type {
  OperatorDetection,
  RechargeCatalogue,
  RechargePlan,
  RechargeService,
} from '@contract';

import type {
  MoneyPartner,
  MoneyRequest,
  PartnerAgent,
  PartnerOutcome,
} from './money.partner';

export interface PartnerSubscriber {
  service: RechargeService;
  /** The mobile number, or the DTH subscriber id with its leading zeros. */
  number: string;
  operatorId: string;
  /** `null` for DTH. */
  circleId: string | null;
}

/** Prepaid mobile and DTH. A postpaid number is a bill: see `BillsPartner`. */
export interface RechargePartner extends MoneyPartner {
  /** Ids must satisfy `documentIdSchema`. The server caches the result for an hour. */
  getCatalogue(): Promise<RechargeCatalogue>;
  /** A live lookup that follows ported numbers; `null` if `number` is unknown. */
  detectOperator(request: {
    agent: PartnerAgent;
    number: string;
  }): Promise<OperatorDetection | null>;
  listPlans(
    request: PartnerSubscriber & {agent: PartnerAgent},
  ): Promise<RechargePlan[]>;
  /** A success carries `operator_reference` in its payload. */
  submit(request: MoneyRequest & PartnerSubscriber): Promise<PartnerOutcome>;
}
