import {useTranslation} from 'react-i18next';

import {useCallQuery} from '@api/useCall';
import {Banner} from '@components/ui';
import type {TopupRequest} from '@contract';
import {useBusinessSettings} from '@shared/business/useBusinessSettings';
import {OwedDuesRows, RetailerDuesRow} from '@shared/dues/DuesRows';
import {RequesterRow} from '@shared/requests/RequesterRow';
import {RequestFacts} from '@shared/requests/RequestFacts';
import {useAppNavigation} from '@shared/routes';

/** The agent's view of their own request: whom it pays and who confirms it. */
export function OwnTopupFacts({topup}: {topup: TopupRequest}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const companyName = useBusinessSettings().data?.company_name;
  const distributor = useCallQuery(
    'getTopupDistributor',
    topup.approver_id ? {topup_id: topup.id} : null,
  ).data?.distributor;
  const payee = topup.approver_id ? 'distributor' : 'company';
  const isAutomatic = topup.qr?.is_tracked && topup.decided_by === null;
  return (
    <>
      {distributor === null && topup.status === 'pending' && (
        <Banner
          tone="danger"
          message={t('wallet.topup.approverUnavailable')}
          actions={[
            {
              title: t('wallet.ledger.askSupport'),
              onPress: () => navigation.navigate('NewTicket'),
            },
          ]}
        />
      )}
      {topup.terms === 'credit' && <OwedDuesRows />}
      <RequestFacts
        request={topup}
        rows={[
          {
            label: t('wallet.topup.payee'),
            value: payee === 'company' ? companyName : distributor?.shop_name,
          },
          {label: t('common.fields.mobile'), value: distributor?.mobile},
          {
            label: t('wallet.topup.decider'),
            value: isAutomatic
              ? t('wallet.topup.deciderBank')
              : t(`wallet.topup.payees.${payee}`),
          },
          {label: t('wallet.topup.reference'), value: topup.qr?.reference},
        ]}
      />
    </>
  );
}

/** The distributor's view of a retailer's request, opened from their own ledger. */
export function RetailerTopupFacts({topup}: {topup: TopupRequest}) {
  return (
    <>
      <RequesterRow topup={topup} />
      <RetailerDuesRow userId={topup.user_id} />
      <RequestFacts request={topup} rows={[]} />
    </>
  );
}
