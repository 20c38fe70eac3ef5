import {
  type BillAccount,
  type Biller,
  type BillerField,
  type FetchedBill,
  MAX_CASH_PAYMENT_PAISE,
  type ReceiptRow,
} from '@contract';

/** Everything that a payment needs except its amount. */
export interface BillOrder {
  biller: Biller;
  account: BillAccount;
  /** `null` for a payment without a fetch. */
  bill: FetchedBill | null;
}

/** The account form's initial values. `mobile` also fills each field that asks for a mobile number. */
export function getInitialValues(fields: BillerField[], mobile = '') {
  return {
    values: fields.map(({name}) => (/mobile/i.test(name) ? mobile : '')),
    customer_mobile: mobile,
  };
}

/** The biller's field names with the values entered for them. */
export function listAccountRows({biller, account}: BillOrder): ReceiptRow[] {
  return biller.fields
    .map(({name}, index) => ({label: name, value: account.values[index] ?? ''}))
    .filter(({value}) => value !== '');
}

/** Whether some amount satisfies both the bill's amount rule and the cash limit. */
export function isPayableInCash({
  due_paise,
  amount_rule,
}: FetchedBill): boolean {
  return (
    due_paise <= MAX_CASH_PAYMENT_PAISE ||
    amount_rule === 'at_most' ||
    amount_rule === 'any'
  );
}
