import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import {documentIdSchema} from '../input/identifiers';
import {createLineSchema, rawTextSchema} from '../input/text';

export const BILL_COMPLAINT_TYPES = [
  'account_not_updated',
  'service_not_received',
  'service_disconnected',
  'late_fee_charged',
  'paid_twice',
  'wrong_account',
  'wrong_amount',
  'no_result',
] as const;
export type BillComplaintType = (typeof BILL_COMPLAINT_TYPES)[number];
export type BillComplaintStatus = 'open' | 'resolved' | 'rejected';

/** `billComplaints/{transaction_id}`: server-only. The latest complaint about one payment. */
export interface BillComplaint {
  /** The bill system's id, which the customer quotes. */
  complaint_id: string;
  type: BillComplaintType;
  status: BillComplaintStatus;
  raised_at: number;
}

export interface TrackedBillComplaint extends BillComplaint {
  /** The partner's free text is not stored, because it may name the customer. */
  assigned_to: string | null;
  remarks: string | null;
  /** Whether the partner did not answer, so that `status` is the last known one. */
  is_stale: boolean;
}

export const billComplaintSchema = z.object({
  type: rawTextSchema.pipe(z.enum(BILL_COMPLAINT_TYPES, {error: 'required'})),
  description: createLineSchema(200),
});

export const billComplaintCalls = {
  /** While a complaint about the payment is open, it returns that one. */
  raiseBillComplaint: {
    access: 'user',
    hourlyLimit: 30,
    input: billComplaintSchema.extend({transaction_id: documentIdSchema}),
    result: declareResult<BillComplaint>(),
  },
  getBillComplaint: {
    access: 'user',
    hourlyLimit: 300,
    input: z.object({transaction_id: documentIdSchema}),
    result: declareResult<{complaint: TrackedBillComplaint | null}>(),
  },
} satisfies CallTable;
