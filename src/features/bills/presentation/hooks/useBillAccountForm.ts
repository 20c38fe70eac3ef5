import {useState} from 'react';

import {callFunction} from '@api/call';
import {
  type BillAccount,
  type Biller,
  createBillAccountSchema,
  type FetchedBill,
} from '@contract';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import {useAppNavigation} from '@shared/routes';

import {getInitialValues} from '../../domain/bill-order';

/** The biller's own fields. It ends on the payment screen, with or without a fetched bill. */
export function useBillAccountForm(biller: Biller, mobile: string | undefined) {
  const navigation = useAppNavigation();
  const form = useSchemaForm(
    createBillAccountSchema(biller.fields),
    getInitialValues(biller.fields, mobile),
  );
  const valuesKey = JSON.stringify(form.watch('values'));
  const [nothingDueKey, setNothingDueKey] = useState<string | null>(null);

  const openPayment = (account: BillAccount, bill: FetchedBill | null) => {
    // The agent may have left this screen during a slow fetch.
    if (navigation.isFocused())
      navigation.navigate('BillPayment', {biller, account, bill});
  };

  const fetching = useFormSubmit(form, async values => {
    setNothingDueKey(null);
    const account = {...values, biller_id: biller.id};
    const {bill} = await callFunction('fetchBill', account);
    if (bill) openPayment(account, bill);
    else setNothingDueKey(valuesKey);
  });

  return {
    form,
    fetching,
    /** True only while the fields still hold the values that were fetched. */
    isNothingDue: nothingDueKey === valuesKey,
    skipFetch: form.handleSubmit(values =>
      openPayment({...values, biller_id: biller.id}, null),
    ),
  };
}
