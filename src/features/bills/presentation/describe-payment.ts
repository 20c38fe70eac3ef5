import {
  formatIst,
  formatRupees,
  type Language,
  type PastBillPayment,
} from '@contract';

/** The `amount` and `date` of `payment`, as the agent reads them. */
export function describePayment(payment: PastBillPayment, language: Language) {
  return {
    amount: formatRupees(payment.amount_paise),
    date: formatIst(payment.paid_at, 'dateTime', language),
  };
}
