import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCallQuery} from '@api/useCall';
import {Banner, Button, Text} from '@components/ui';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import type {RouteProps} from '@shared/routes';

import {BrandMark} from '../components/BrandMark';
import {ComplaintCard} from '../components/ComplaintCard';
import {ComplaintForm} from '../components/ComplaintForm';

/** The complaint about one bill payment, or the form that raises it. */
export function BillComplaintScreen({route}: RouteProps<'BillComplaint'>) {
  const {t} = useTranslation();
  const {transactionId} = route.params;
  const query = useCallQuery('getBillComplaint', {
    transaction_id: transactionId,
  });
  /** The closed complaint after which the agent chose to raise another. */
  const [replacedId, setReplacedId] = useState<string | null>(null);
  const complaint = query.data?.complaint;

  if (complaint === null || complaint?.complaint_id === replacedId)
    return <ComplaintForm transactionId={transactionId} />;

  const footer =
    complaint &&
    (complaint.status === 'open' ? (
      <Button
        title={t('receipt.checkNow')}
        loading={query.isFetching}
        onPress={() => query.refetch()}
      />
    ) : (
      <Button
        variant="secondary"
        title={t('bills.complaint.raiseAnother')}
        onPress={() => setReplacedId(complaint.complaint_id)}
      />
    ));

  return (
    <AppScreen
      requiresNetwork
      title={t('bills.complaint.title')}
      headerAction={<BrandMark />}
      footer={footer}>
      {complaint ? (
        <>
          <ErrorBanner error={query.error} />
          {complaint.is_stale && (
            <Banner tone="pending" message={t('bills.complaint.stale')} />
          )}
          <ComplaintCard complaint={complaint} />
          <Text variant="small">{t('bills.complaint.numberHint')}</Text>
        </>
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </AppScreen>
  );
}
