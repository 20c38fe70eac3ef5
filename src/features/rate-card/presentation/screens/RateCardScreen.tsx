import {useTranslation} from 'react-i18next';

import {Banner, DetailRows, Skeleton, Text} from '@components/ui';
import {
  type CommissionSlab,
  formatRupees,
  type Service,
  SERVICES,
} from '@contract';
import {useBusinessSettings} from '@shared/business/useBusinessSettings';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import {describeSlabRange, describeSlabRate} from '@shared/slabs/describe-slab';
import {ServiceRatesCard} from '@shared/slabs/ServiceRatesCard';
import {useSlabs} from '@shared/slabs/useSlabs';

function renderSlab(slab: CommissionSlab) {
  return (
    <DetailRows
      rows={[{label: describeSlabRange(slab), value: describeSlabRate(slab)}]}
    />
  );
}

export function RateCardScreen() {
  const {t} = useTranslation();
  const slabs = useSlabs();
  const settings = useBusinessSettings().data;
  const chargeNotes: Partial<Record<Service, string>> = {
    dmt: t('admin.rates.transferCharge'),
    pan:
      settings &&
      t('admin.rates.panFee', {fee: formatRupees(settings.pan_fee_paise)}),
  };
  return (
    <AppScreen title={t('dashboard.tiles.rateCard')}>
      <Text variant="small">{t('admin.rates.introduction')}</Text>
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
