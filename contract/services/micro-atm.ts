import {
  listNextDayRecheck,
  PARTNER_RECEIPT_FIELDS,
  type ServiceDescriptor,
} from './descriptor';

export const MICRO_ATM_SERVICE = {
  walletEffect: 'credit',
  requiresPin: false,
  limits: {minPaise: 10_000, maxPaise: 1_000_000, stepPaise: 100},
  receiptFields: [
    'customer_name',
    'bank_name',
    'card_network',
    ...PARTNER_RECEIPT_FIELDS,
  ],
  listRecheckDelaysMs: listNextDayRecheck,
  // A withdrawal that the card did not approve is being reversed.
  canSucceed: ({card_decision}) => card_decision === 'confirm',
} as const satisfies ServiceDescriptor;
