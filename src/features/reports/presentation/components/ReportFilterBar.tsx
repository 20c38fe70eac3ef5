import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ChipGroup} from '@components/filters';
import {Text} from '@components/ui';
import {SERVICES} from '@contract';
import {
  countDays,
  MAX_RANGE_DAY_COUNT,
  moveRangeEnd,
  moveRangeStart,
  RANGE_PRESETS,
} from '@shared/periods/day-ranges';
import {DayButton} from '@shared/periods/DayButton';

import type {ReportFilter} from '../hooks/useReportFilter';

/** Presets, the two ends of the range, and the service. Changing an end makes the range custom. */
export function ReportFilterBar({filter}: {filter: ReportFilter}) {
  const {t} = useTranslation();
  const {range, today, setPeriod} = filter;
  return (
    <View className="gap-2">
      <ChipGroup
        label={t('reports.period')}
        options={RANGE_PRESETS.map(preset => ({
          value: preset,
          label: t(`reports.presets.${preset}`),
        }))}
        value={filter.preset}
        onChange={setPeriod}
      />
      <View className="flex-row gap-2">
        <DayButton
          label={t('reports.from')}
          day={range.from_day}
          maxDay={today}
          onChange={day => setPeriod(moveRangeStart(range, day))}
        />
        <DayButton
          label={t('reports.to')}
          day={range.to_day}
          maxDay={today}
          onChange={day => setPeriod(moveRangeEnd(range, day))}
        />
      </View>
      {countDays(range) === MAX_RANGE_DAY_COUNT && (
        <Text variant="caption">
          {t('reports.rangeLimit', {dayCount: MAX_RANGE_DAY_COUNT})}
        </Text>
      )}
      <ChipGroup
        label={t('reports.service')}
        options={[
          {value: 'all', label: t('reports.allServices')},
          ...SERVICES.map(value => ({value, label: t(`services.${value}`)})),
        ]}
        value={filter.service ?? 'all'}
        onChange={value => filter.setService(value === 'all' ? null : value)}
      />
    </View>
  );
}
