import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Tabs} from '@components/filters';
import {IconButton, Text} from '@components/ui';
import {formatPeriod, getMonth, isDayPeriod} from '@contract';
import {DayButton} from '@shared/periods/DayButton';
import {getLatestDay, shiftPeriod} from '@shared/periods/periods';
import {useLanguage} from '@store/preferences.store';

const LENGTHS = ['month', 'day'] as const;

interface PeriodPickerProps {
  period: string;
  today: string;
  onChange(period: string): void;
}

export function PeriodPicker({period, today, onChange}: PeriodPickerProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const length = isDayPeriod(period) ? 'day' : 'month';
  const changeLength = (nextLength: typeof length) => {
    if (nextLength === length) return;
    onChange(
      nextLength === 'month' ? getMonth(period) : getLatestDay(period, today),
    );
  };
  return (
    <>
      <Tabs
        label={t('reports.period')}
        options={LENGTHS.map(value => ({
          value,
          label: t(`company.periods.${value}.title`),
        }))}
        value={length}
        onChange={changeLength}
      />
      <View className="min-h-14 flex-row items-center gap-2">
        <IconButton
          icon={ChevronLeft}
          label={t(`company.periods.${length}.previous`)}
          onPress={() => onChange(shiftPeriod(period, -1))}
        />
        {length === 'month' ? (
          <Text variant="strong" className="flex-1 text-center">
            {formatPeriod(period, language)}
          </Text>
        ) : (
          <DayButton
            label={t('company.periods.day.title')}
            day={period}
            maxDay={today}
            onChange={onChange}
          />
        )}
        <IconButton
          icon={ChevronRight}
          label={t(`company.periods.${length}.next`)}
          disabled={today.startsWith(period)}
          onPress={() => onChange(shiftPeriod(period, 1))}
        />
      </View>
    </>
  );
}
