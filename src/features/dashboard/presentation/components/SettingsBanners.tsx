import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';
import {useBusinessSettings} from '@shared/business/useBusinessSettings';
import {useAppNavigation} from '@shared/routes';

/** Reminds an admin of the settings that keep agents from working. */
export function SettingsBanners() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const settings = useBusinessSettings().data;
  if (!settings) return null;
  const {company_upi_address, company_bank_account, paused_services} = settings;
  return (
    <>
      {!company_upi_address && !company_bank_account && (
        <Banner
          tone="pending"
          message={t('admin.queues.noAccount')}
          actions={[
            {
              title: t('admin.settings.title'),
              onPress: () => navigation.navigate('AdminSettings'),
            },
          ]}
        />
      )}
      {paused_services.length > 0 && (
        <Banner
          tone="pending"
          title={t('admin.queues.paused')}
          message={paused_services
            .map(service => t(`services.${service}`))
            .join(', ')}
          actions={[
            {
              title: t('admin.switches.resume'),
              onPress: () => navigation.navigate('AdminServices'),
            },
          ]}
        />
      )}
    </>
  );
}
