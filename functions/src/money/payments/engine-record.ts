import {
  DAY_MS,
  type Service,
  SERVICE_DESCRIPTORS,
  type ServiceDescriptor,
  type Transaction,
} from '@contract';

/** The fields of a transaction that the state machine reads and changes. */
export type EngineFields = Pick<
  Transaction,
  | 'user_id'
  | 'amount_paise'
  | 'status'
  | 'transition_count'
  | 'reference'
  | 'partner_id'
  | 'provider_ref'
  | 'payload'
  | 'failure'
  | 'awaits_refund_otp'
  | 'send_by'
  | 'next_check_at'
  | 'in_review'
  | 'review_reason'
  | 'overruled_reason'
  | 'created_at'
  | 'settled_at'
>;

/** Anything that a partner's answers settle: a transaction, or an instant payout. */
export interface EngineRecord extends EngineFields {
  service: Service | 'payout';
}

type SettlementRules = Pick<
  ServiceDescriptor,
  'walletEffect' | 'hasOtpRefunds' | 'listRecheckDelaysMs'
>;

/** A partner may send a payout by NEFT, which can return up to three days later. */
const PAYOUT_RULES: SettlementRules = {
  walletEffect: 'debit',
  listRecheckDelaysMs: () => [DAY_MS, 3 * DAY_MS],
};

export function getSettlementRules({service}: EngineRecord): SettlementRules {
  return service === 'payout' ? PAYOUT_RULES : SERVICE_DESCRIPTORS[service];
}
