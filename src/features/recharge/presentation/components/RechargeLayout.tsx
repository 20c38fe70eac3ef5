import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Checkbox, TextField} from '@components/form';
import {Button} from '@components/ui';
import {formatRupees, type RechargeService} from '@contract';
import {CheckoutSheet} from '@shared/checkout/CheckoutSheet';
import {ServiceScreen} from '@shared/layout/ServiceScreen';

import type {RechargeForm} from '../hooks/useRechargeForm';
import {type RechargeTarget, useRechargeOrder} from '../hooks/useRechargeOrder';
import {PlanSection} from './PlanSection';
import {SavedAccountsButton} from './SavedAccountsButton';

interface RechargeLayoutProps {
  service: RechargeService;
  form: RechargeForm;
  target: RechargeTarget | null;
  /** Until the catalogue loads, no operator can be chosen, so submitting is disabled. */
  isCatalogueLoaded: boolean;
  /** The fields that identify the subscriber. */
  children: ReactNode;
}

/** What mobile and DTH recharges share: amount, plans and checkout. */
export function RechargeLayout({
  service,
  form,
  target,
  isCatalogueLoaded,
  children,
}: RechargeLayoutProps) {
  const {t} = useTranslation();
  const order = useRechargeOrder(form, target);
  const {amountPaise, plans, matchingPlan} = order;
  const amountHint =
    amountPaise && plans?.length
      ? (matchingPlan?.description ?? t('recharge.noPlanForAmount'))
      : undefined;
  const submitTitle = amountPaise
    ? t('recharge.submitAmount', {amount: formatRupees(amountPaise)})
    : t('recharge.submit');

  return (
    <>
      <ServiceScreen
        service={service}
        title={t(`services.${service}`)}
        headerAction={
          order.isSavedAccount ? undefined : (
            <SavedAccountsButton service={service} />
          )
        }
        footer={
          <Button
            title={submitTitle}
            disabled={!isCatalogueLoaded}
            onPress={order.submit}
          />
        }>
        {children}
        <TextField
          form={form}
          name="amount_paise"
          kind="amount"
          label={t('common.amount')}
          hint={amountHint}
        />
        {order.saveConsent && (
          <Checkbox label={t('savedAccounts.consent')} {...order.saveConsent} />
        )}
        {target && (
          <PlanSection
            plans={plans}
            hasError={order.hasPlansError}
            onRetry={order.reloadPlans}
            onSelect={order.submitPlan}
          />
        )}
      </ServiceScreen>
      {order.intent && (
        <CheckoutSheet intent={order.intent} onClose={order.closeCheckout} />
      )}
    </>
  );
}
