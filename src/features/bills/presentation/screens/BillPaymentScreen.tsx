import {useTranslation} from 'react-i18next';

import {TextField} from '@components/form';
import {Banner, Button, Card, DetailRows, Text} from '@components/ui';
import {CheckoutSheet} from '@shared/checkout/CheckoutSheet';
import {ServiceScreen} from '@shared/layout/ServiceScreen';
import type {RouteProps} from '@shared/routes';

import {isPayableInCash, listAccountRows} from '../../domain/bill-order';
import {DueCard} from '../components/DueCard';
import {useBillPayment} from '../hooks/useBillPayment';

export function BillPaymentScreen({route}: RouteProps<'BillPayment'>) {
  const {t} = useTranslation();
  const order = route.params;
  const {biller, bill} = order;
  const {form, submit, intent, closeCheckout} = useBillPayment(order);
  const isPayable = !bill || isPayableInCash(bill);
  const amountRule = bill?.amount_rule ?? 'any';
  const ruleText = t(`bills.amountRules.${amountRule}`);

  const amountEntry =
    amountRule === 'exact' ? (
      <Text variant="small">{ruleText}</Text>
    ) : (
      <TextField
        autoFocus={!bill}
        form={form}
        name="amount_paise"
        kind="amount"
        label={t('common.amount')}
        hint={ruleText}
      />
    );

  return (
    <>
      <ServiceScreen
        service="bill"
        title={t(`bills.categories.${biller.category}`)}
        footer={
          isPayable && <Button title={t('bills.pay')} onPress={submit} />
        }>
        {bill ? (
          <DueCard bill={bill} />
        ) : (
          <Banner tone="pending" message={t('bills.notFetched')} />
        )}
        {isPayable ? (
          amountEntry
        ) : (
          <Banner tone="danger" message={t('bills.overCashLimit')} />
        )}
        <Card>
          <DetailRows
            rows={[
              {label: t('bills.biller'), value: biller.name},
              ...listAccountRows(order),
            ]}
          />
        </Card>
      </ServiceScreen>
      {intent && <CheckoutSheet intent={intent} onClose={closeCheckout} />}
    </>
  );
}
