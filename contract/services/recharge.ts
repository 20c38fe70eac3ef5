import {
  listNextDayRecheck,
  PARTNER_RECEIPT_FIELDS,
  type ServiceDescriptor,
} from './descriptor';

/** Mobile and DTH recharge. */
export const RECHARGE_SERVICE = {
  walletEffect: 'debit',
  requiresPin: true,
  limits: {minPaise: 1000, maxPaise: 4_999_900, stepPaise: 100},
  receiptFields: [
    'customer_name',
    'operator_name',
    'circle_name',
    ...PARTNER_RECEIPT_FIELDS,
  ],
  listRecheckDelaysMs: listNextDayRecheck,
} as const satisfies ServiceDescriptor;
