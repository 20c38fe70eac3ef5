import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {useCallQuery} from '@api/useCall';
import {
  MINUTE_MS,
  type ReceiptRow,
  type RechargePlan,
  type RechargeService,
  type RechargeSubscriber,
  toRupeesText,
} from '@contract';
import type {CheckoutIntent} from '@shared/checkout/intent';
import {useDebouncedValue} from '@utils/useDebouncedValue';

import {type RechargeForm, typedAmountSchema} from './useRechargeForm';

const PLANS_OPTIONS = {staleTime: 5 * MINUTE_MS};

interface SavedSubscriber {
  service: RechargeService;
  account_id: string;
  /** Masked. */
  number: string;
}

/** A fully identified subscriber, with the rows that the PIN sheet reads back. */
export interface RechargeTarget {
  subscriber: RechargeSubscriber | SavedSubscriber;
  rows: ReceiptRow[];
}

/** Plans, amount and checkout. `target` is `null` until number, operator and circle are known. */
export function useRechargeOrder(
  form: RechargeForm,
  target: RechargeTarget | null,
) {
  const {t} = useTranslation();
  const [intent, setIntent] = useState<CheckoutIntent | null>(null);
  const savedSubscriber =
    target && 'account_id' in target.subscriber ? target.subscriber : null;
  const typedSubscriber =
    target && 'operator_id' in target.subscriber ? target.subscriber : null;
  // Consent applies only to the number for which it was given.
  const [consentedNumber, setConsentedNumber] = useState<string | null>(null);
  const hasSaveConsent = consentedNumber === typedSubscriber?.number;

  // A subscriber id of variable length is valid after every keystroke.
  const debouncedNumber = useDebouncedValue(form.watch('number'));
  const isTyping = debouncedNumber !== form.watch('number');
  const typedPlansQuery = useCallQuery(
    'listRechargePlans',
    isTyping ? null : typedSubscriber,
    PLANS_OPTIONS,
  );
  const savedPlansQuery = useCallQuery(
    'listSavedAccountPlans',
    savedSubscriber,
    PLANS_OPTIONS,
  );
  const plansQuery = savedSubscriber ? savedPlansQuery : typedPlansQuery;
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
      savesAccount: hasSaveConsent,
      send(credentials) {
        const payment = {...credentials, amount_paise};
        return 'account_id' in subscriber
          ? callFunction('rechargeSavedAccount', {...subscriber, ...payment})
          : callFunction('recharge', {
              ...subscriber,
              ...payment,
              save_account: hasSaveConsent,
            });
      },
    });
  });
  const amountPaise = typedAmountSchema.safeParse(
    form.watch('amount_paise'),
  ).data;

  return {
    isSavedAccount: savedSubscriber !== null,
    /** `null` unless a typed subscriber is complete. */
    saveConsent: typedSubscriber && {
      isChecked: hasSaveConsent,
      onChange: (isChecked: boolean) =>
        setConsentedNumber(isChecked ? typedSubscriber.number : null),
    },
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
