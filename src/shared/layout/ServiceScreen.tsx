import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {MessageCard} from '@components/ui';
import type {Service} from '@contract';
import {EnrolmentPrompt} from '@shared/business/EnrolmentPrompt';
import {useBusinessSettings} from '@shared/business/useBusinessSettings';
import {useEnrolmentStep} from '@shared/business/useEnrolmentStep';
import {useServiceBlocker} from '@shared/business/useServiceBlocker';

import {AppScreen, type AppScreenOptions} from './AppScreen';

type ServiceScreenProps = AppScreenOptions & {
  service: Service;
  /** Shown above the reason while `service` is blocked, to switch to another service of the screen. */
  serviceTabs?: ReactNode;
};

/** A screen of `service`. It cannot submit offline, and is replaced by the reason while the service is blocked. */
export function ServiceScreen({
  service,
  serviceTabs,
  ...props
}: ServiceScreenProps) {
  const {t} = useTranslation();
  const blocker = useServiceBlocker()(service);
  const pauseReason = useBusinessSettings().data?.pause_reasons[service];
  const enrolmentStep = useEnrolmentStep(service);
  if (!blocker && enrolmentStep) {
    return (
      <AppScreen title={props.title}>
        <EnrolmentPrompt service={service} />
      </AppScreen>
    );
  }
  if (!blocker) return <AppScreen requiresNetwork {...props} />;
  return (
    <AppScreen title={props.title}>
      {serviceTabs}
      <MessageCard
        icon={Lock}
        title={t(`refusals.${blocker}`)}
        message={blocker === 'service_paused' ? pauseReason : undefined}
      />
    </AppScreen>
  );
}
