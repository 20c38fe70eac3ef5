import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {callFunction} from '@api/call';
import {createBillAmountSchema, rupeesSchema, toRupeesText} from '@contract';
import type {CheckoutIntent} from '@shared/checkout/intent';
import {useSchemaForm} from '@shared/forms/useSchemaForm';

import {recordBillerUse} from '../../data/recent-billers.store';
import {type BillOrder, listAccountRows} from '../../domain/bill-order';

/** The amount form, prefilled with the due amount, and its checkout. */
export function useBillPayment(order: BillOrder) {
  const {t} = useTranslation();
  const {biller, account, bill} = order;
  const [intent, setIntent] = useState<CheckoutIntent | null>(null);
  const form = useSchemaForm(
    z.object({amount_paise: rupeesSchema.pipe(createBillAmountSchema(bill))}),
    {amount_paise: bill ? toRupeesText(bill.due_paise) : ''},
  );

  const submit = form.handleSubmit(({amount_paise}) => {
    const identifierRows = listAccountRows(order).slice(0, 1);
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
        }),
      onResult: () => recordBillerUse(biller),
    });
  });

  return {form, submit, intent, closeCheckout: () => setIntent(null)};
}
