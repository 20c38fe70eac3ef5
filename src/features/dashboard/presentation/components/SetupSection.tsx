import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import {useTranslation} from 'react-i18next';

import {useLiveList} from '@api/useLive';
import {ListRow, Section} from '@components/ui';
import {useBusinessSettings} from '@shared/business/useBusinessSettings';
import {useCapabilities} from '@shared/business/useCapabilities';
import {ANY_OPENING_BALANCE_SOURCE} from '@shared/company/company.sources';
import {useAppNavigation} from '@shared/routes';
import {useSlabs} from '@shared/slabs/useSlabs';

import {
  type Installation,
  listOpenSetupSteps,
  listServicesWithoutSlabs,
  SETUP_ROUTES,
} from '../../domain/setup-steps';

/** `null` until every part has loaded. */
function useInstallation(): Installation | null {
  const settings = useBusinessSettings().data;
  const slabs = useSlabs().data;
  const connectedServices = useCapabilities()?.services;
  const entries = useLiveList(ANY_OPENING_BALANCE_SOURCE).data;
  if (!settings || !slabs || !connectedServices || !entries) return null;
  return {
    settings,
    slabs,
    connectedServices,
    hasOpeningBalance: entries.length > 0,
  };
}

/** What a new installation still lacks. It renders nothing once all is done. */
export function SetupSection() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const installation = useInstallation();
  if (!installation) return null;
  const steps = listOpenSetupSteps(installation);
  if (steps.length === 0) return null;

  const services = listServicesWithoutSlabs(installation)
    .map(service => t(`services.${service}`))
    .join(', ');
  return (
    <Section title={t('adminHome.setup.title')}>
      {steps.map(step => {
        const route = SETUP_ROUTES[step];
        return (
          <ListRow
            key={step}
            icon={CircleDashed}
            iconTone="pending"
            title={t(`adminHome.setup.${step}.title`)}
            subtitle={t(`adminHome.setup.${step}.message`, {services})}
            onPress={route ? () => navigation.navigate(route) : undefined}
          />
        );
      })}
    </Section>
  );
}
