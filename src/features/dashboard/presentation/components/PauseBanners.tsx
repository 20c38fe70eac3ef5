import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';
import type {Service} from '@contract';
import {useProfile} from '@providers/profile.context';
import {useBusinessSettings} from '@shared/business/useBusinessSettings';
import {useAppNavigation} from '@shared/routes';

/** Tells an agent why services are paused, once for each reason, and reminds an admin to restart them. */
export function PauseBanners() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {role} = useProfile();
  const settings = useBusinessSettings().data;
  if (!settings || settings.paused_services.length === 0) return null;
  const {paused_services, pause_reasons} = settings;
  const joinNames = (services: Service[]) =>
    services.map(service => t(`services.${service}`)).join(', ');

  if (role === 'admin')
    return (
      <Banner
        tone="pending"
        title={t('admin.queues.paused')}
        message={joinNames(paused_services)}
        actions={[
          {
            title: t('admin.switches.resume'),
            onPress: () => navigation.navigate('AdminServices'),
          },
        ]}
      />
    );
  return [...new Set(Object.values(pause_reasons))].map(reason => (
    <Banner
      key={reason}
      tone="pending"
      title={t('dashboard.pausedServices', {
        services: joinNames(
          paused_services.filter(service => pause_reasons[service] === reason),
        ),
      })}
      message={reason}
    />
  ));
}
