import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ChipGroup} from '@components/filters';
import {getPresetRange} from '@shared/periods/day-ranges';
import {DayButton} from '@shared/periods/DayButton';

import {setRangeBound} from '../../domain/history-filter';
import type {HistoryFilterControls} from '../hooks/useHistoryFilter';

const LONGER_PRESETS = ['lastSevenDays', 'thisMonth', 'lastMonth'] as const;
type Choice = 'all' | 'today' | 'custom' | (typeof LONGER_PRESETS)[number];

/** One row of chips. "Pick dates" adds the two ends of the range below it. */
export function HistoryDateFilter({
  controls: {filter, today, period, setPeriod},
}: {
  controls: HistoryFilterControls;
}) {
  const {t} = useTranslation();
  const preset = typeof period === 'string' ? period : null;
  const customRange = preset ? null : filter.range;

  const selectChoice = (choice: Choice) => {
    if (choice === 'all') setPeriod(null);
    else if (choice === 'custom')
      setPeriod(filter.range ?? getPresetRange('thisMonth', today));
    else setPeriod(choice);
  };

  return (
    <>
      <ChipGroup<Choice>
        label={t('reports.period')}
        options={[
          {value: 'all', label: t('transactions.allDates')},
          {value: 'today', label: t('reports.presets.today')},
          {value: 'custom', label: t('transactions.pickDates')},
          ...LONGER_PRESETS.map(value => ({
            value,
            label: t(`reports.presets.${value}`),
          })),
        ]}
        value={customRange ? 'custom' : (preset ?? 'all')}
        onChange={selectChoice}
      />
      {customRange && (
        <View className="flex-row gap-2">
          {(['from', 'to'] as const).map(bound => (
            <DayButton
              key={bound}
              label={t(`reports.${bound}`)}
              day={customRange[`${bound}_day`]}
              maxDay={today}
              onChange={day =>
                setPeriod(setRangeBound(customRange, `${bound}_day`, day))
              }
            />
          ))}
        </View>
      )}
    </>
  );
}
