import {useTranslation} from 'react-i18next';

import {useCallQuery} from '@api/useCall';
import {MessageCard} from '@components/ui';
import {useDevices} from '@providers/devices.context';
import {SERVICE_ICONS} from '@shared/activity/appearance';
import {QueryView} from '@shared/layout/QueryView';
import {ServiceScreen} from '@shared/layout/ServiceScreen';
import type {RouteProps} from '@shared/routes';

import {AepsForm} from '../components/AepsForm';
import {AgentVerificationForm} from '../components/AgentVerificationForm';

export function AepsScreen({route}: RouteProps<'Aeps'>) {
  const {t} = useTranslation();
  const hasScanner = useDevices().fingerprint !== null;
  const service = route.params?.service ?? 'aeps_cw';
  const setup = useCallQuery('getAepsSetup', hasScanner ? {} : null, {
    isSaved: true,
  });

  if (!setup.data) {
    return (
      <ServiceScreen service={service} title={t('aeps.title')}>
        {hasScanner ? (
          <QueryView query={setup}>{() => null}</QueryView>
        ) : (
          <MessageCard
            icon={SERVICE_ICONS.aeps_cw}
            title={t('scanner.problems.needs_android')}
          />
        )}
      </ServiceScreen>
    );
  }
  const {banks, steps, needs_agent_fingerprint} = setup.data;
  return needs_agent_fingerprint ? (
    <AgentVerificationForm banks={banks} service={service} />
  ) : (
    <AepsForm initialService={service} banks={banks} steps={steps} />
  );
}
