import {
  listNextDayRecheck,
  PARTNER_RECEIPT_FIELDS,
  type ServiceDescriptor,
} from './descriptor';

/** The limits of every AEPS service that takes an amount. */
export const AEPS_LIMITS = {
  minPaise: 10_000,
  maxPaise: 1_000_000,
  stepPaise: 5000,
};

export const AEPS_WITHDRAWAL_SERVICE = {
  walletEffect: 'credit',
  requiresPin: false,
  limits: AEPS_LIMITS,
  receiptFields: ['customer_name', 'bank_name', ...PARTNER_RECEIPT_FIELDS],
  listRecheckDelaysMs: listNextDayRecheck,
} as const satisfies ServiceDescriptor;

/** Balance enquiry and mini statement. */
export const AEPS_ENQUIRY_SERVICE = {
  ...AEPS_WITHDRAWAL_SERVICE,
  walletEffect: 'none',
  limits: null,
  listRecheckDelaysMs: () => [],
} as const satisfies ServiceDescriptor;
