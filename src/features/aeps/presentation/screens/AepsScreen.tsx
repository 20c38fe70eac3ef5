import {useTranslation} from 'react-i18next';

import {MessageCard} from '@components/ui';
import {useDevices} from '@providers/devices.context';
import {SERVICE_ICONS} from '@shared/activity/appearance';
import {QueryView} from '@shared/layout/QueryView';
import {ServiceScreen} from '@shared/layout/ServiceScreen';
import type {RouteProps} from '@shared/routes';

import {AepsForm} from '../components/AepsForm';
import {ApprovalRequest} from '../components/ApprovalRequest';
import {useAepsSetup} from '../hooks/useAepsSetup';

export function AepsScreen({route, navigation}: RouteProps<'Aeps'>) {
  const {t} = useTranslation();
  const hasScanner = useDevices().fingerprint !== null;
  const service = route.params?.service ?? 'aeps_cw';
  const {query, reloadSetup} = useAepsSetup(hasScanner);

  if (query.data?.needs_approval) {
    return (
      <ServiceScreen service={service} title={t('aeps.title')}>
        <ApprovalRequest />
      </ServiceScreen>
    );
  }
  if (!query.data) {
    return (
      <ServiceScreen service={service} title={t('aeps.title')}>
        {hasScanner ? (
          <QueryView query={query}>{() => null}</QueryView>
        ) : (
          <MessageCard
            icon={SERVICE_ICONS.aeps_cw}
            title={t('scanner.problems.needs_android')}
          />
        )}
      </ServiceScreen>
    );
  }
  return (
    <AepsForm
      initialService={service}
      chosenBiometric={route.params?.biometric ?? 'fingerprint'}
      onBiometricChange={biometric => navigation.setParams({biometric})}
      setup={query.data}
      reloadSetup={reloadSetup}
    />
  );
}
