import type {Service} from '../services';
import type {DisplayStatus, PayloadField} from '../records/transaction';

type ReceiptField =
  | PayloadField
  | 'date'
  | 'reference'
  | 'charge'
  | 'convenience_fee'
  | 'total'
  | 'account_balance'
  | 'virtual_id';

export interface ReceiptLabels {
  services: Record<Service, string>;
  statuses: Record<DisplayStatus, string>;
  /** What `customer_ref` is the end of. */
  customerRefs: Record<Service, string>;
  fields: Record<ReceiptField, string>;
  emptyStatement: string;
  bankRefundNote: string;
  refundOtpNote: string;
  reviewNote: string;
  footer: string;
  /** Sentences that the phone speaks to the customer. */
  spoken: Record<
    | 'withdrawn'
    | 'paid'
    | 'enquired'
    | Exclude<DisplayStatus, 'success'>
    | 'test',
    string
  >;
}
