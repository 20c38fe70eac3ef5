import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Banner, Card, IconDisc, Text} from '@components/ui';
import type {CommissionSlab, Service} from '@contract';
import {SERVICE_ICONS} from '@shared/activity/appearance';

import {describeSlabRange} from './describe-slab';
import {findSlabGap} from './slab-gaps';

interface ServiceRatesCardProps {
  service: Service;
  /** The data of `useSlabs`. */
  allSlabs: CommissionSlab[];
  renderSlab(slab: CommissionSlab): ReactNode;
  headerAction?: ReactNode;
  /** Shown under the slabs. */
  children?: ReactNode;
}

/** The slabs of one service, with a warning at each gap between them. */
export function ServiceRatesCard({
  service,
  allSlabs,
  renderSlab,
  headerAction,
  children,
}: ServiceRatesCardProps) {
  const {t} = useTranslation();
  const title = t(`services.${service}`);
  const slabs = allSlabs.filter(slab => slab.service === service);
  return (
    <Card role="group" aria-label={title}>
      <View className="flex-row items-center gap-3">
        <IconDisc icon={SERVICE_ICONS[service]} />
        <Text role="heading" variant="strong" className="flex-1">
          {title}
        </Text>
        {headerAction}
      </View>
      {slabs.map((slab, index) => {
        const nextSlab = slabs[index + 1];
        const gap = nextSlab && findSlabGap(slab, nextSlab);
        return (
          <Fragment key={slab.min_paise}>
            {renderSlab(slab)}
            {gap && (
              <Banner
                tone="pending"
                message={t('admin.rates.gap', {range: describeSlabRange(gap)})}
              />
            )}
          </Fragment>
        );
      })}
      {slabs.length === 0 && (
        <Text variant="small">{t('admin.rates.noCommission')}</Text>
      )}
      {children}
    </Card>
  );
}
