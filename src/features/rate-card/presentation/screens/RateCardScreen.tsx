import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useLiveList} from '@api/useLive';
import {Banner, DetailRows, Skeleton, Text} from '@components/ui';
import {
  type CommissionSlab,
  formatRupees,
  getSlabId,
  type Service,
  SERVICES,
} from '@contract';
import {useProfile} from '@providers/profile.context';
import {useBusinessSettings} from '@shared/business/useBusinessSettings';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import {describeSlabRange, describeSlabRate} from '@shared/slabs/describe-slab';
import {ServiceRatesCard} from '@shared/slabs/ServiceRatesCard';
import {useSlabs} from '@shared/slabs/useSlabs';

import {DISTRIBUTOR_RATES_SOURCE} from '../../data/rate-card.sources';

export function RateCardScreen() {
  const {t} = useTranslation();
  const slabs = useSlabs();
  const isDistributor = useProfile().role === 'distributor';
  const shares = useLiveList(isDistributor ? DISTRIBUTOR_RATES_SOURCE : null);
  const settings = useBusinessSettings().data;
  const chargeNotes: Partial<Record<Service, string>> = {
    dmt: t('rateCard.transferCharge'),
    pan:
      settings &&
      t('rateCard.panFee', {fee: formatRupees(settings.pan_fee_paise)}),
  };

  const renderSlab = (slab: CommissionSlab) => {
    const rows = [
      {label: describeSlabRange(slab), value: describeSlabRate(slab)},
    ];
    const serviceShares = shares.data?.find(
      ({service}) => service === slab.service,
    );
    const share = serviceShares?.slabs[getSlabId(slab)];
    return (
      <View>
        <DetailRows rows={rows} />
        {share && (
          <Text variant="caption" tone="primary">
            {t('rateCard.share', {rate: describeSlabRate(share)})}
          </Text>
        )}
      </View>
    );
  };

  return (
    <AppScreen title={t('dashboard.tiles.rateCard')}>
      <Text variant="small">{t('rateCard.introduction')}</Text>
      {isDistributor && (
        <Text variant="small">{t('rateCard.shareIntroduction')}</Text>
      )}
      {slabs.data && isDistributor && !shares.data && (
        <ErrorBanner error={shares.error} onRetry={shares.refetch} />
      )}
      <QueryView query={slabs} skeleton={<Skeleton rowHeight={128} />}>
        {allSlabs =>
          SERVICES.map(service => (
            <ServiceRatesCard
              key={service}
              service={service}
              allSlabs={allSlabs}
              renderSlab={renderSlab}>
              {chargeNotes[service] ? (
                <Banner tone="primary" message={chargeNotes[service]} />
              ) : null}
            </ServiceRatesCard>
          ))
        }
      </QueryView>
    </AppScreen>
  );
}
