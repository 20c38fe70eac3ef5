import {useState} from 'react';

import {callFunction} from '@api/call';
import {type Biller, createBillAccountSchema} from '@contract';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import {useAppNavigation} from '@shared/routes';

import {type BillOrder, getInitialValues} from '../../domain/bill-order';

/** The latest lookup, and the field values for which it was made. */
interface Lookup {
  kind: 'fetch' | 'skip';
  valuesKey: string;
  isNothingDue?: boolean;
}

/** The biller's own fields. It ends on the payment screen, with or without a fetched bill. */
export function useBillAccountForm(biller: Biller, mobile: string | undefined) {
  const navigation = useAppNavigation();
  const form = useSchemaForm(
    createBillAccountSchema(biller),
    getInitialValues(biller.fields, mobile),
  );
  const valuesKey = JSON.stringify(form.watch('values'));
  const [lookup, setLookup] = useState<Lookup | null>(null);

  const openPayment = (order: BillOrder) => {
    // The agent may have left this screen during a slow lookup.
    if (navigation.isFocused()) navigation.navigate('BillPayment', order);
  };

  const submissions = {
    fetch: useFormSubmit(form, async values => {
      setLookup({kind: 'fetch', valuesKey});
      const account = {...values, biller_id: biller.id};
      const result = await callFunction('fetchBill', account);
      if (result.bill) openPayment({biller, account, ...result});
      else setLookup({kind: 'fetch', valuesKey, isNothingDue: true});
    }),
    skip: useFormSubmit(form, async values => {
      setLookup({kind: 'skip', valuesKey});
      const account = {...values, biller_id: biller.id};
      const history = await callFunction('getBillHistory', account);
      openPayment({biller, account, bill: null, history});
    }),
  };

  // A result applies only while the fields hold the values that were looked up.
  const currentLookup = lookup?.valuesKey === valuesKey ? lookup : null;
  return {
    form,
    fetchBill: submissions.fetch.submit,
    skipFetch: submissions.skip.submit,
    runningLookup: form.formState.isSubmitting ? lookup?.kind : undefined,
    error: currentLookup && submissions[currentLookup.kind].error,
    isNothingDue: currentLookup?.isNothingDue ?? false,
  };
}
