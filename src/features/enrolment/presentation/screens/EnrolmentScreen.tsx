import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';

import {useCallQuery} from '@api/useCall';
import {MessageCard} from '@components/ui';
import {useEnrolmentStep} from '@shared/business/useEnrolmentStep';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import type {RouteProps} from '@shared/routes';

import {AgentEkycForm} from '../components/AgentEkycForm';
import {EnrolmentForm} from '../components/EnrolmentForm';

/** The banking partner's one-time steps, as far as one service needs them. */
export function EnrolmentScreen({navigation, route}: RouteProps<'Enrolment'>) {
  const {t} = useTranslation();
  const step = useEnrolmentStep(route.params.service);
  const setup = useCallQuery('getAepsSetup', step === 'agent_ekyc' ? {} : null);

  if (step === 'agent_enrolment') return <EnrolmentForm />;
  if (setup.data) return <AgentEkycForm setup={setup.data} />;
  return (
    <AppScreen title={t('partnerSteps.enrolment.title')}>
      {step ? (
        <QueryView query={setup}>{() => null}</QueryView>
      ) : (
        <MessageCard
          icon={CircleCheck}
          tone="success"
          title={t('partnerSteps.enrolment.done')}
          action={{
            title: t('common.continue'),
            variant: 'primary',
            onPress: navigation.goBack,
          }}
        />
      )}
    </AppScreen>
  );
}
