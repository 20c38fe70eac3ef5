import {useTranslation} from 'react-i18next';

import {Checkbox} from '@components/form';
import {Banner, Button, Card, ConfirmSheet, DetailRows} from '@components/ui';
import {formatRupees} from '@contract';
import {CheckoutSheet} from '@shared/checkout/CheckoutSheet';
import {useLanguage} from '@store/preferences.store';

import {
  type BillOrder,
  findPaymentBlocker,
  isSavedAccount,
  listAccountRows,
} from '../../domain/bill-order';
import {describePayment} from '../describe-payment';
import {useBillPayment} from '../hooks/useBillPayment';
import {BillAmountField} from './BillAmountField';
import {BillScreen} from './BillScreen';
import {DueCard} from './DueCard';
import {EarlierPaymentsCard} from './EarlierPaymentsCard';

export function BillPaymentForm({order}: {order: BillOrder}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {biller, bill, history} = order;
  const {
    form,
    submit,
    intent,
    isConfirmed,
    confirmStillDue,
    closeCheckout,
    hasSaveConsent,
    setHasSaveConsent,
  } = useBillPayment(order);
  const blocker = findPaymentBlocker(order);
  const [lastUnmatched] = history.unmatched_payments.slice(-1);
  const lastPayment = lastUnmatched && describePayment(lastUnmatched, language);
  const needsConfirmation = lastPayment !== undefined && !isConfirmed;

  return (
    <>
      <BillScreen
        title={t(`bills.categories.${biller.category}`)}
        footer={!blocker && <Button title={t('bills.pay')} onPress={submit} />}>
        {lastPayment && (
          <Banner
            tone="pending"
            title={t('bills.paidOn', lastPayment)}
            message={t('bills.mayBeSameBill')}
          />
        )}
        {bill ? (
          <DueCard bill={bill} history={history} />
        ) : (
          <Banner tone="pending" message={t('bills.notFetched')} />
        )}
        {blocker ? (
          <Banner tone="danger" message={t(`bills.${blocker}`)} />
        ) : (
          <BillAmountField order={order} form={form} />
        )}
        {!blocker && !isSavedAccount(order.account) && (
          <Checkbox
            label={t('savedAccounts.consent')}
            isChecked={hasSaveConsent}
            onChange={setHasSaveConsent}
          />
        )}
        <EarlierPaymentsCard history={history} />
        <Card>
          <DetailRows
            rows={[
              {label: t('bills.biller'), value: biller.name},
              ...listAccountRows(order),
            ]}
          />
        </Card>
      </BillScreen>
      {intent && needsConfirmation && (
        <ConfirmSheet
          title={t('bills.newBillTitle')}
          message={t('bills.newBillMessage', lastPayment)}
          confirm={{
            title: t('bills.newBillConfirm', {
              amount: formatRupees(intent.amountPaise),
            }),
            onPress: confirmStillDue,
          }}
          onClose={closeCheckout}
        />
      )}
      {intent && !needsConfirmation && (
        <CheckoutSheet intent={intent} onClose={closeCheckout} />
      )}
    </>
  );
}
