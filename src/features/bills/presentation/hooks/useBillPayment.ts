import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {callFunction} from '@api/call';
import {getRefusalDetails} from '@api/errors';
import {refreshCallQuery} from '@api/useCall';
import {computeBillFee, sumBillPayments, toRupeesText} from '@contract';
import type {CheckoutIntent} from '@shared/checkout/intent';
import {useSchemaForm} from '@shared/forms/useSchemaForm';

import {recordBillerUse} from '../../data/recent-billers.store';
import {
  type BillOrder,
  createOrderAmountSchema,
  getCustomerNumber,
  getInitialPaise,
  isSavedAccount,
  listAccountRows,
} from '../../domain/bill-order';
import {useBiller} from './useBiller';

export type BillAmountForm = ReturnType<typeof useBillPayment>['form'];

/** Rethrows `error`. If the fee has changed, the next checkout shows the new one. */
async function reloadChangedFee(error: unknown): Promise<never> {
  if (getRefusalDetails(error)?.reason === 'bill_fee_changed')
    await refreshCallQuery('getBiller');
  throw error;
}

/** The amount form, prefilled with the payable amount, and its checkout. */
export function useBillPayment(order: BillOrder) {
  const {t} = useTranslation();
  const {biller, account, bill, history} = order;
  const currentBiller = useBiller(biller.id).data ?? biller;
  const [intent, setIntent] = useState<CheckoutIntent | null>(null);
  const [isConfirmed, setIsConfirmed] = useState(false);
  const [hasSaveConsent, setHasSaveConsent] = useState(false);
  const initialPaise = getInitialPaise(order);
  const form = useSchemaForm(
    z.object({amount_paise: createOrderAmountSchema(order)}),
    {amount_paise: initialPaise ? toRupeesText(initialPaise) : ''},
  );

  const submit = form.handleSubmit(({amount_paise}) => {
    const customerNumber = getCustomerNumber(order);
    const identifierRows = listAccountRows(order).filter(
      ({value}) => value === customerNumber,
    );
    const feePaise = computeBillFee(currentBiller, amount_paise);
    setIsConfirmed(false);
    setIntent({
      service: 'bill',
      amountPaise: amount_paise,
      chargePaise: feePaise,
      chargeLabel: t('bills.convenienceFee'),
      customerNumber,
      rows: [{label: t('bills.biller'), value: biller.name}, ...identifierRows],
      savesAccount: hasSaveConsent,
      send(credentials) {
        const payment = {
          ...credentials,
          bill_id: bill?.id,
          amount_paise,
          charge_paise: feePaise || null,
          confirmed_paid_paise:
            sumBillPayments(history.unmatched_payments) || null,
        };
        const request = isSavedAccount(account)
          ? callFunction('paySavedBill', {...payment, account_id: account.id})
          : callFunction('payBill', {
              ...payment,
              ...account,
              save_account: hasSaveConsent,
            });
        return request.catch(reloadChangedFee);
      },
      onResult: () => recordBillerUse(biller),
    });
  });

  return {
    form,
    submit,
    hasSaveConsent,
    setHasSaveConsent,
    intent,
    /** Whether the agent said that `intent` is due despite the unmatched payments. */
    isConfirmed,
    confirmStillDue: () => setIsConfirmed(true),
    closeCheckout: () => setIntent(null),
  };
}
