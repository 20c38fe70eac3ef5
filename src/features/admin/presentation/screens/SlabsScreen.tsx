import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton, Skeleton, Text, Touchable} from '@components/ui';
import {
  findSlabLoss,
  formatRupees,
  type FullSlab,
  isEnquiryService,
  type Service,
  SERVICES,
} from '@contract';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import {useAppNavigation} from '@shared/routes';
import {describeSlabRange, describeSlabRate} from '@shared/slabs/describe-slab';
import {ServiceRatesCard} from '@shared/slabs/ServiceRatesCard';
import {colors} from '@theme/tokens';

import {describePrivateRates} from '../describe-slab-rates';
import {useFullSlabs} from '../hooks/useFullSlabs';

function SlabRow({slab}: {slab: FullSlab}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const loss = findSlabLoss(slab);
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('AdminSlabForm', {service: slab.service, slab})
      }
      className="-mb-1 min-h-12 gap-0.5 rounded-xl bg-subtle px-3 py-2">
      <View className="flex-row items-center gap-2">
        <Text variant="small" tone="neutral" className="flex-1">
          {describeSlabRange(slab)}
        </Text>
        <Text variant="label" tone="ink">
          {describeSlabRate(slab)}
        </Text>
        <Pencil size={16} color={colors.muted} />
      </View>
      <Text variant="caption" tone="neutral">
        {describePrivateRates(slab)
          .map(({label, value}) => `${label} ${value}`)
          .join('\n')}
      </Text>
      {loss && (
        <Text variant="caption" weight="semibold" tone="danger">
          {t('admin.slabs.loss', {amount: formatRupees(loss.loss_paise)})}
        </Text>
      )}
    </Touchable>
  );
}

function EditableRatesCard({
  service,
  allSlabs,
}: {
  service: Service;
  allSlabs: FullSlab[];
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
      renderSlab={slab => <SlabRow slab={slab} />}
    />
  );
}

export function SlabsScreen() {
  const {t} = useTranslation();
  const slabs = useFullSlabs();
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
