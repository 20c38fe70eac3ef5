import {useTranslation} from 'react-i18next';

import {useCall} from '@api/useCall';
import {useLiveList} from '@api/useLive';
import {Banner} from '@components/ui';
import {formatIst} from '@contract';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {useLanguage} from '@store/preferences.store';

import {PARTNER_ALERTS_SOURCE} from '../../data/partner-alerts.sources';

/** One banner for each partner at which the company's balance has run out. */
export function PartnerAlerts() {
  const {t} = useTranslation();
  const language = useLanguage();
  const alerts = useLiveList(PARTNER_ALERTS_SOURCE).data ?? [];
  const dismissal = useCall('dismissPartnerAlert');
  return (
    <>
      {alerts.map(({id, declined_at}) => (
        <Banner
          key={id}
          tone="danger"
          title={t('adminPartners.lowBalanceTitle', {partner: id})}
          message={t('adminPartners.lowBalanceMessage', {
            time: formatIst(declined_at, 'dateTime', language),
          })}
          actions={[
            {
              title: t('adminPartners.dismiss'),
              loading: dismissal.isPending,
              onPress: () => dismissal.mutate({partner_id: id}),
            },
          ]}
        />
      ))}
      <ErrorBanner error={dismissal.error} />
    </>
  );
}
