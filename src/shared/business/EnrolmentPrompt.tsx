import Landmark from 'lucide-react-native/icons/landmark';
import {useTranslation} from 'react-i18next';

import {MessageCard} from '@components/ui';
import type {Service} from '@contract';
import {useAppNavigation} from '@shared/routes';

export function EnrolmentPrompt({service}: {service: Service}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <MessageCard
      icon={Landmark}
      tone="primary"
      title={t('partnerSteps.enrolment.requiredTitle')}
      message={t('partnerSteps.enrolment.requiredMessage')}
      action={{
        title: t('partnerSteps.enrolment.start'),
        variant: 'primary',
        onPress: () => navigation.navigate('Enrolment', {service}),
      }}
    />
  );
}
