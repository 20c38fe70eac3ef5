import {
  type BillAccount,
  type Biller,
  type BillerField,
  type BillHistory,
  createBillAmountSchema,
  exceedsBillRemainder,
  type FetchedBill,
  MAX_CASH_PAYMENT_PAISE,
  type ReceiptRow,
  rupeesSchema,
  sumBillPayments,
} from '@contract';

/** Everything that a payment needs except its amount. */
export interface BillOrder {
  biller: Biller;
  account: BillAccount;
  /** `null` for a payment without a fetch. */
  bill: FetchedBill | null;
  history: BillHistory;
}

/** The account form's initial values. `mobile` also fills each field that asks for a mobile number. */
export function getInitialValues(fields: BillerField[], mobile = '') {
  return {
    values: fields.map(({name, options}) =>
      !options && /mobile/i.test(name) ? mobile : '',
    ),
    customer_mobile: mobile,
    payer_name: '',
  };
}

/** The biller's field names with the values entered for them. */
export function listAccountRows({biller, account}: BillOrder): ReceiptRow[] {
  return biller.fields
    .map(({name, options}, index) => {
      const value = account.values[index] ?? '';
      const option = options?.find(candidate => candidate.value === value);
      return {label: name, value: option?.label ?? value};
    })
    .filter(({value}) => value !== '');
}

function acceptsPartPayment({amount_rule}: FetchedBill): boolean {
  return amount_rule === 'at_most' || amount_rule === 'any';
}

/** The due amount, less the part payments that the biller has not deducted. */
export function getPayablePaise(
  bill: FetchedBill,
  history: BillHistory,
): number {
  return history.remaining_paise ?? bill.due_paise;
}

/** Typed rupees to the paise that may be paid for `order`. */
export function createOrderAmountSchema({bill, history}: BillOrder) {
  return rupeesSchema.pipe(
    createBillAmountSchema(bill).refine(
      paise => !exceedsBillRemainder(history, paise),
      {error: 'bill_amount_above_remainder'},
    ),
  );
}

/** Why no amount satisfies the bill's amount rule, or `null` if one does. */
export function findPaymentBlocker({
  bill,
  history,
}: BillOrder): 'overCashLimit' | 'remainderNotAccepted' | null {
  if (!bill || acceptsPartPayment(bill)) return null;
  if (bill.due_paise > MAX_CASH_PAYMENT_PAISE) return 'overCashLimit';
  return exceedsBillRemainder(history, bill.due_paise)
    ? 'remainderNotAccepted'
    : null;
}

/** The paise left if the unmatched payments were for this bill; `null` if there is no such amount to offer. */
export function computeUnmatchedRemainder({
  bill,
  history,
}: BillOrder): number | null {
  const paidPaise = sumBillPayments(history.unmatched_payments);
  if (!bill || !acceptsPartPayment(bill) || paidPaise === 0) return null;
  const remainderPaise = getPayablePaise(bill, history) - paidPaise;
  return remainderPaise > 0 ? remainderPaise : null;
}
