import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';

import {IconButton, Skeleton, Text, Touchable} from '@components/ui';
import {
  type CommissionSlab,
  isEnquiryService,
  type Service,
  SERVICES,
} from '@contract';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import {useAppNavigation} from '@shared/routes';
import {describeSlabRange, describeSlabRate} from '@shared/slabs/describe-slab';
import {ServiceRatesCard} from '@shared/slabs/ServiceRatesCard';
import {useSlabs} from '@shared/slabs/useSlabs';
import {colors} from '@theme/tokens';

function EditableRatesCard({
  service,
  allSlabs,
}: {
  service: Service;
  allSlabs: CommissionSlab[];
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const hasSlab = allSlabs.some(slab => slab.service === service);
  const canAdd = !isEnquiryService(service) || !hasSlab;
  return (
    <ServiceRatesCard
      service={service}
      allSlabs={allSlabs}
      headerAction={
        canAdd && (
          <IconButton
            icon={Plus}
            label={t('admin.slabs.add', {service: t(`services.${service}`)})}
            onPress={() => navigation.navigate('AdminSlabForm', {service})}
          />
        )
      }
      renderSlab={slab => (
        <Touchable
          onPress={() => navigation.navigate('AdminSlabForm', {service, slab})}
          className="-mb-1 min-h-12 flex-row items-center gap-2 rounded-xl bg-subtle px-3 py-1">
          <Text variant="small" tone="neutral" className="flex-1">
            {describeSlabRange(slab)}
          </Text>
          <Text variant="label" tone="ink">
            {describeSlabRate(slab)}
          </Text>
          <Pencil size={16} color={colors.muted} />
        </Touchable>
      )}
    />
  );
}

export function SlabsScreen() {
  const {t} = useTranslation();
  const slabs = useSlabs();
  return (
    <AppScreen title={t('admin.slabs.title')}>
      <Text variant="small">{t('admin.slabs.introduction')}</Text>
      <QueryView query={slabs} skeleton={<Skeleton rowHeight={160} />}>
        {allSlabs =>
          SERVICES.map(service => (
            <EditableRatesCard
              key={service}
              service={service}
              allSlabs={allSlabs}
            />
          ))
        }
      </QueryView>
    </AppScreen>
  );
}
