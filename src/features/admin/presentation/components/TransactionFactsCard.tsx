import {useTranslation} from 'react-i18next';

import {Card, DetailRows} from '@components/ui';
import {describeReceipt, type Transaction} from '@contract';
import {useLanguage} from '@store/preferences.store';

import {describeDetails} from '../describe-audit';

/** The receipt's rows, plus those that an admin needs to trace the transaction at the partner. */
export function TransactionFactsCard({
  transaction,
}: {
  transaction: Transaction;
}) {
  const {t} = useTranslation();
  const {provider_ref, commission_paise, tax_paise, failure} = transaction;
  const {sections} = describeReceipt(
    {transaction, shopName: ''},
    useLanguage(),
  );
  const rows = [
    ...sections.flat(),
    ...describeDetails({provider_ref, commission_paise}),
    ...(tax_paise ? describeDetails({tax_paise}) : []),
    ...(failure?.code
      ? [{label: t('admin.review.failureCode'), value: failure.code}]
      : []),
  ];
  return (
    <Card>
      <DetailRows rows={rows} />
    </Card>
  );
}
