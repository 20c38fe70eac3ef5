import {useTranslation} from 'react-i18next';

import {ChipGroup} from '@components/filters';
import {formatPeriod, isDayPeriod} from '@contract';
import {useLanguage} from '@store/preferences.store';

import {listEarningsPeriods} from '../../domain/periods';

interface PeriodChipsProps {
  today: string;
  value: string;
  onChange(period: string): void;
}

export function PeriodChips({today, value, onChange}: PeriodChipsProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const describePeriod = (period: string) => {
    if (isDayPeriod(period))
      return t(period === today ? 'earnings.today' : 'earnings.yesterday');
    return today.startsWith(period)
      ? t('earnings.thisMonth')
      : formatPeriod(period, language);
  };
  return (
    <ChipGroup
      label={t('earnings.period')}
      options={listEarningsPeriods(today).map(period => ({
        value: period,
        label: describePeriod(period),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
