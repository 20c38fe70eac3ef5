import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {useCallQuery} from '@api/useCall';
import {
  MINUTE_MS,
  type ReceiptRow,
  type RechargePlan,
  type RechargeSubscriber,
  toRupeesText,
} from '@contract';
import type {CheckoutIntent} from '@shared/checkout/intent';
import {useDebouncedValue} from '@utils/useDebouncedValue';

import {type RechargeForm, typedAmountSchema} from './useRechargeForm';

/** A fully identified subscriber, with the rows that the PIN sheet reads back. */
export interface RechargeTarget {
  subscriber: RechargeSubscriber;
  rows: ReceiptRow[];
}

/** Plans, amount and checkout. `target` is `null` until number, operator and circle are known. */
export function useRechargeOrder(
  form: RechargeForm,
  target: RechargeTarget | null,
) {
  const {t} = useTranslation();
  const [intent, setIntent] = useState<CheckoutIntent | null>(null);

  // A subscriber id of variable length is valid after every keystroke.
  const debouncedNumber = useDebouncedValue(form.watch('number'));
  const isTyping = debouncedNumber !== form.watch('number');
  const plansQuery = useCallQuery(
    'listRechargePlans',
    target && !isTyping ? target.subscriber : null,
    {staleTime: 5 * MINUTE_MS},
  );
  const plans = plansQuery.data?.plans;
  const findPlan = (pricePaise: number | undefined) =>
    plans?.find(plan => plan.amount_paise === pricePaise);

  const submit = form.handleSubmit(({amount_paise}) => {
    if (!target) return;
    const {subscriber, rows} = target;
    const validity = findPlan(amount_paise)?.validity;
    setIntent({
      service: subscriber.service,
      amountPaise: amount_paise,
      customerNumber: subscriber.number,
      rows: validity
        ? [...rows, {label: t('recharge.validity'), value: validity}]
        : rows,
      send: credentials =>
        callFunction('recharge', {...subscriber, ...credentials, amount_paise}),
    });
  });
  const amountPaise = typedAmountSchema.safeParse(
    form.watch('amount_paise'),
  ).data;

  return {
    plans,
    hasPlansError: plansQuery.isError,
    reloadPlans: plansQuery.refetch,
    amountPaise,
    matchingPlan: findPlan(amountPaise),
    submit,
    submitPlan(plan: RechargePlan) {
      form.setValue('amount_paise', toRupeesText(plan.amount_paise));
      return submit();
    },
    intent,
    closeCheckout: () => setIntent(null),
  };
}
