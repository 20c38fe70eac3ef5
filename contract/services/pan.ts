import {
  listNextDayRecheck,
  PARTNER_RECEIPT_FIELDS,
  type ServiceDescriptor,
} from './descriptor';

export const PAN_SERVICE = {
  walletEffect: 'debit',
  requiresPin: true,
  limits: null,
  receiptFields: [
    'applicant_name',
    'pan_form',
    'ack_no',
    ...PARTNER_RECEIPT_FIELDS,
  ],
  listRecheckDelaysMs: listNextDayRecheck,
} as const satisfies ServiceDescriptor;
