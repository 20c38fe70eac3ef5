import {
  type BillAccount,
  type Biller,
  type BillerField,
  type BillHistory,
  createBillAmountSchema,
  exceedsBillRemainder,
  type FetchedBill,
  getBillCustomerNumber,
  MAX_CASH_PAYMENT_PAISE,
  type ReceiptRow,
  rupeesSchema,
  type SavedAccount,
  sumBillPayments,
} from '@contract';

/** Everything that a payment needs except its amount. */
export interface BillOrder {
  biller: Biller;
  account: BillAccount | SavedAccount;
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

export function isSavedAccount(
  account: BillOrder['account'],
): account is SavedAccount {
  return 'masked_number' in account;
}

/** The value that identifies the account; masked if it is a saved one. */
export function getCustomerNumber({biller, account}: BillOrder): string {
  return isSavedAccount(account)
    ? account.masked_number
    : getBillCustomerNumber(biller, account);
}

/** The biller's field names with the values entered for them. A saved account has only its masked number. */
export function listAccountRows({biller, account}: BillOrder): ReceiptRow[] {
  if (isSavedAccount(account)) {
    const field = biller.fields.find(({options}) => !options);
    return [{label: field?.name ?? '', value: account.masked_number}];
  }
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

/** The payable amount, or without a bill a saved account's last amount. */
export function getInitialPaise({
  bill,
  history,
  account,
}: BillOrder): number | null {
  if (bill) return getPayablePaise(bill, history);
  return isSavedAccount(account) ? account.last_amount_paise : null;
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
