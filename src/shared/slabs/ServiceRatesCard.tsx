import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Banner, Card, IconDisc, Text} from '@components/ui';
import type {CommissionSlab, Service} from '@contract';
import {SERVICE_ICONS} from '@shared/activity/appearance';

import {describeSlabRange} from './describe-slab';
import {findSlabGap} from './slab-gaps';

interface OperatorSlabsProps<Slab> {
  slabs: Slab[];
  renderSlab(slab: Slab): ReactNode;
}

/** A gap between an operator's own slabs gets no warning, because the slabs for all operators apply there. */
function OperatorSlabs<Slab extends CommissionSlab>({
  slabs,
  renderSlab,
}: OperatorSlabsProps<Slab>) {
  const {t} = useTranslation();
  return slabs.map((slab, index) => {
    const nextSlab = slabs[index + 1];
    const gap = !slab.operator_id && nextSlab && findSlabGap(slab, nextSlab);
    return (
      <Fragment key={slab.min_paise}>
        {renderSlab(slab)}
        {gap && (
          <Banner
            tone="pending"
            message={t('rateCard.gap', {range: describeSlabRange(gap)})}
          />
        )}
      </Fragment>
    );
  });
}

interface ServiceRatesCardProps<Slab> {
  service: Service;
  /** Every service's slabs, by ascending lower bound. */
  allSlabs: Slab[];
  renderSlab(slab: Slab): ReactNode;
  headerAction?: ReactNode;
  /** Shown under the slabs. */
  children?: ReactNode;
}

/** The slabs of one service by operator, with a warning at each gap between them. */
export function ServiceRatesCard<Slab extends CommissionSlab>({
  service,
  allSlabs,
  renderSlab,
  headerAction,
  children,
}: ServiceRatesCardProps<Slab>) {
  const {t} = useTranslation();
  const title = t(`services.${service}`);
  const slabs = allSlabs.filter(slab => slab.service === service);
  // `sort` puts `undefined`, which stands for all other operators, last.
  const operatorIds = [...new Set(slabs.map(slab => slab.operator_id))].sort();
  return (
    <Card role="group" aria-label={title}>
      <View className="flex-row items-center gap-3">
        <IconDisc icon={SERVICE_ICONS[service]} />
        <Text role="heading" variant="strong" className="flex-1">
          {title}
        </Text>
        {headerAction}
      </View>
      {operatorIds.map(operatorId => {
        const ownSlabs = slabs.filter(slab => slab.operator_id === operatorId);
        return (
          <Fragment key={operatorId ?? ''}>
            {operatorIds.some(Boolean) && (
              <Text variant="label" tone="ink">
                {ownSlabs[0]?.operator_name ?? t('rateCard.otherOperators')}
              </Text>
            )}
            <OperatorSlabs slabs={ownSlabs} renderSlab={renderSlab} />
          </Fragment>
        );
      })}
      {slabs.length === 0 && (
        <Text variant="small">{t('rateCard.noCommission')}</Text>
      )}
      {children}
    </Card>
  );
}
