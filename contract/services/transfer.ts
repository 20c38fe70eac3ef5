import {DAY_MS} from '../time';
import {PARTNER_RECEIPT_FIELDS, type ServiceDescriptor} from './descriptor';

export const TRANSFER_SERVICE = {
  walletEffect: 'debit',
  requiresPin: true,
  limits: {minPaise: 10_000, maxPaise: 500_000, stepPaise: 100},
  receiptFields: [
    'remitter_name',
    'beneficiary_name',
    'bank_name',
    'ifsc',
    'transfer_mode',
    ...PARTNER_RECEIPT_FIELDS,
  ],
  hasOtpRefunds: true,
  canSucceed: ({awaits_refund_otp}) => !awaits_refund_otp,
  // A bank can return a NEFT on a later working day.
  listRecheckDelaysMs: ({payload}) =>
    payload.transfer_mode === 'NEFT' ? [DAY_MS, 3 * DAY_MS] : [DAY_MS],
} as const satisfies ServiceDescriptor;
