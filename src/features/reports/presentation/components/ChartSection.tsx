import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Tabs} from '@components/filters';

import {GROUPINGS, listPeriodTotals} from '../../domain/periods';
import type {PeriodSectionProps} from './PeriodSection';
import {VolumeChart} from './VolumeChart';

/** The chart, and the grouping that it shares with `PeriodSection`. */
export function ChartSection({days, filter}: PeriodSectionProps) {
  const {t} = useTranslation();
  const {range, grouping, services} = filter;
  const periods = listPeriodTotals(days, range, grouping, services);
  if (periods.every(({totals}) => totals.count === 0)) return null;
  return (
    <View className="gap-2">
      <Tabs
        label={t('reports.grouping')}
        options={GROUPINGS.map(value => ({
          value,
          label: t(`reports.groupings.${value}`),
        }))}
        value={grouping}
        onChange={filter.setGrouping}
      />
      <VolumeChart periods={periods} grouping={grouping} />
    </View>
  );
}
