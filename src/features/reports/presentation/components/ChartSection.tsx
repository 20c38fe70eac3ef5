import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Tabs} from '@components/filters';
import {VolumeChart} from '@shared/charts/VolumeChart';
import {useLanguage} from '@store/preferences.store';

import {formatPeriod, GROUPINGS, listPeriodTotals} from '../../domain/periods';
import type {PeriodSectionProps} from './PeriodSection';

/** The chart, and the grouping that it shares with `PeriodSection`. */
export function ChartSection({days, filter}: PeriodSectionProps) {
  const {t} = useTranslation();
  const language = useLanguage();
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
      <VolumeChart
        points={periods.map(period => ({
          label: formatPeriod(period, grouping, language),
          amountPaise: period.totals.amount_paise,
        }))}
      />
    </View>
  );
}
