import {useTranslation} from 'react-i18next';

import {getRefusalDetails} from '@api/errors';
import {useCallQuery} from '@api/useCall';
import {Banner, Skeleton} from '@components/ui';
import {QueryView} from '@shared/layout/QueryView';
import type {RouteProps} from '@shared/routes';
import {SavedAccountRow} from '@shared/saved-accounts/SavedAccountRow';

import {BillErrorBanner} from '../components/BillErrorBanner';
import {BillPaymentForm} from '../components/BillPaymentForm';
import {BillScreen} from '../components/BillScreen';

/** Fetches a saved account's bill as it opens. */
export function SavedBillScreen({route}: RouteProps<'SavedBill'>) {
  const {t} = useTranslation();
  const {account} = route.params;
  // One fetch for each opening: an earlier bill must not show, and this one must not change.
  const query = useCallQuery(
    'fetchSavedBill',
    {account_id: account.id},
    {revision: route.key, staleTime: Infinity},
  );
  if (query.data?.payable)
    return <BillPaymentForm order={{...query.data.payable, account}} />;

  const refusal = getRefusalDetails(query.error);
  const isFinalRefusal = refusal && refusal.reason !== 'partner_unreachable';
  return (
    <BillScreen title={t('services.bill')}>
      <SavedAccountRow account={account} />
      {isFinalRefusal ? (
        <BillErrorBanner error={query.error} />
      ) : (
        <QueryView
          query={query}
          skeleton={<Skeleton rowCount={1} rowHeight={180} />}>
          {() => (
            <Banner
              tone="success"
              title={t('bills.nothingDue')}
              message={t('bills.nothingDueHint')}
            />
          )}
        </QueryView>
      )}
    </BillScreen>
  );
}
