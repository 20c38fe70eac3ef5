import {
  listNextDayRecheck,
  PARTNER_RECEIPT_FIELDS,
  type ServiceDescriptor,
} from './descriptor';

export const BILL_SERVICE = {
  walletEffect: 'debit',
  requiresPin: true,
  limits: {minPaise: 1, maxPaise: 4_999_900, stepPaise: 1},
  receiptFields: [
    'customer_name',
    'biller_name',
    'bill_number',
    ...PARTNER_RECEIPT_FIELDS,
  ],
  listRecheckDelaysMs: listNextDayRecheck,
} as const satisfies ServiceDescriptor;
