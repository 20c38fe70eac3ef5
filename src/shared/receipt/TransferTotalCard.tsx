import {useTranslation} from 'react-i18next';

import {Card, DetailRows, Text} from '@components/ui';
import {formatRupees} from '@contract';
import {useVisitTotal} from '@shared/checkout/useVisitTotal';

/** The cash for all of one sender's consecutive transfers. */
export function TransferTotalCard({
  transactionIds,
}: {
  transactionIds: string[];
}) {
  const {t} = useTranslation();
  const {paymentCount, cashPaise} = useVisitTotal(transactionIds);
  if (paymentCount === 0) return null;
  return (
    <Card testID="transfer-total">
      <DetailRows
        rows={[
          {
            label: t('transfer.visit.transferCount'),
            value: String(paymentCount),
          },
          {
            label: t('transfer.visit.cashTotal'),
            value: formatRupees(cashPaise),
            isTotal: true,
          },
        ]}
      />
      <Text variant="caption">{t('transfer.visit.cashTotalHint')}</Text>
    </Card>
  );
}
