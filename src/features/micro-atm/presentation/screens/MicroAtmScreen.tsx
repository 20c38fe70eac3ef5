import {useTranslation} from 'react-i18next';

import {MessageCard} from '@components/ui';
import {useDevices} from '@providers/devices.context';
import {SERVICE_ICONS} from '@shared/activity/appearance';
import {AppScreen} from '@shared/layout/AppScreen';
import type {RouteProps} from '@shared/routes';

import {MicroAtmForm} from '../components/MicroAtmForm';

export function MicroAtmScreen({navigation, route}: RouteProps<'MicroAtm'>) {
  const {t} = useTranslation();
  const {cardReaderDriver} = useDevices();
  if (cardReaderDriver)
    return (
      <MicroAtmForm
        driver={cardReaderDriver}
        initialPaise={route.params?.amountPaise}
      />
    );
  return (
    <AppScreen title={t('services.matm')}>
      <MessageCard
        icon={SERVICE_ICONS.matm}
        title={t('microAtm.noDriverTitle')}
        message={t('microAtm.noDriverMessage')}
        action={{
          title: t('microAtm.openAeps'),
          onPress: () => navigation.replace('Aeps'),
        }}
      />
    </AppScreen>
  );
}
