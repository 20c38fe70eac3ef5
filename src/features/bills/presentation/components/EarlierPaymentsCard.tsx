import {useTranslation} from 'react-i18next';

import {Card, DetailRows, Text} from '@components/ui';
import type {BillHistory} from '@contract';
import {useLanguage} from '@store/preferences.store';

import {describePayment} from '../describe-payment';

/** Every payment in `history`, newest first; renders nothing without one. */
export function EarlierPaymentsCard({history}: {history: BillHistory}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const rows = [...history.part_payments, ...history.unmatched_payments]
    .sort((left, right) => right.paid_at - left.paid_at)
    .map(payment => describePayment(payment, language))
    .map(({date, amount}) => ({label: date, value: amount}));
  if (rows.length === 0) return null;

  return (
    <Card testID="earlier-payments">
      <Text variant="strong">{t('bills.earlierPayments')}</Text>
      <DetailRows rows={rows} />
    </Card>
  );
}
