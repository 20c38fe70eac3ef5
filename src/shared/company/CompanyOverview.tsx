import {useTranslation} from 'react-i18next';

import {
  formatPeriod,
  formatRupees,
  getMarginPaise,
  getMonth,
  getVolumePaise,
  isDayPeriod,
  type JournalTotals,
  listPeriodRows,
} from '@contract';
import {VolumeChart} from '@shared/charts/VolumeChart';
import {HeroCard} from '@shared/layout/HeroCard';
import {listDays} from '@shared/periods/day-ranges';
import {getLatestDay} from '@shared/periods/periods';
import {useToday} from '@shared/periods/useToday';
import {useLanguage} from '@store/preferences.store';

interface CompanyOverviewProps {
  /** The totals of each day in the month of `period`. */
  days: JournalTotals[];
  period: string;
}

/** The margin and volume of `period` and, for a month with any volume, a chart of its days. */
export function CompanyOverview({days, period}: CompanyOverviewProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const rows = listPeriodRows(days, period);

  const tiles = [
    {label: t('company.volume'), value: formatRupees(getVolumePaise(rows))},
  ];
  if (period === getMonth(today))
    tiles.push({
      label: t('company.todayMargin'),
      value: formatRupees(getMarginPaise(listPeriodRows(days, today))),
    });

  const chartDays = isDayPeriod(period)
    ? []
    : listDays({from_day: `${period}-01`, to_day: getLatestDay(period, today)});
  const points = chartDays.map(day => ({
    label: formatPeriod(day, language),
    amountPaise: getVolumePaise(listPeriodRows(days, day)),
  }));

  return (
    <>
      <HeroCard
        label={t('company.marginIn', {period: formatPeriod(period, language)})}
        figure={formatRupees(getMarginPaise(rows))}
        tiles={tiles}
      />
      {points.some(point => point.amountPaise > 0) && (
        <VolumeChart title={t('company.volumeByDay')} points={points} />
      )}
    </>
  );
}
