import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {callFunction} from '@api/call';
import {sumBillPayments, toRupeesText} from '@contract';
import type {CheckoutIntent} from '@shared/checkout/intent';
import {useSchemaForm} from '@shared/forms/useSchemaForm';

import {recordBillerUse} from '../../data/recent-billers.store';
import {
  type BillOrder,
  createOrderAmountSchema,
  getPayablePaise,
  listAccountRows,
} from '../../domain/bill-order';

export type BillAmountForm = ReturnType<typeof useBillPayment>['form'];

/** The amount form, prefilled with the payable amount, and its checkout. */
export function useBillPayment(order: BillOrder) {
  const {t} = useTranslation();
  const {biller, account, bill, history} = order;
  const [intent, setIntent] = useState<CheckoutIntent | null>(null);
  const [isConfirmed, setIsConfirmed] = useState(false);
  const form = useSchemaForm(
    z.object({amount_paise: createOrderAmountSchema(order)}),
    {amount_paise: bill ? toRupeesText(getPayablePaise(bill, history)) : ''},
  );

  const submit = form.handleSubmit(({amount_paise}) => {
    const identifierRows = listAccountRows(order).slice(0, 1);
    setIsConfirmed(false);
    setIntent({
      service: 'bill',
      amountPaise: amount_paise,
      customerNumber: identifierRows[0]?.value ?? account.customer_mobile,
      rows: [{label: t('bills.biller'), value: biller.name}, ...identifierRows],
      send: credentials =>
        callFunction('payBill', {
          ...account,
          ...credentials,
          bill_id: bill?.id,
          amount_paise,
          confirmed_paid_paise:
            sumBillPayments(history.unmatched_payments) || null,
        }),
      onResult: () => recordBillerUse(biller),
    });
  });

  return {
    form,
    submit,
    intent,
    /** Whether the agent said that `intent` is due despite the unmatched payments. */
    isConfirmed,
    confirmStillDue: () => setIsConfirmed(true),
    closeCheckout: () => setIntent(null),
  };
}
