import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Tabs} from '@components/filters';
import {Button, Section} from '@components/ui';
import type {DailyTotals} from '@contract';
import {useLanguage} from '@store/preferences.store';

import {formatPeriod, GROUPINGS, listPeriodTotals} from '../../domain/periods';
import type {ReportFilter} from '../hooks/useReportFilter';
import {TotalsRow} from './TotalsRow';
import {VolumeChart} from './VolumeChart';

const ROWS_PER_PAGE = 31;

interface PeriodSectionProps {
  days: readonly DailyTotals[];
  filter: ReportFilter;
}

/** The chart, and the days or months that have successes, newest first. */
export function PeriodSection({days, filter}: PeriodSectionProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const [visibleRowCount, setVisibleRowCount] = useState(ROWS_PER_PAGE);
  const {range, grouping, services} = filter;
  const periods = listPeriodTotals(days, range, grouping, services);
  const rows = periods.filter(({totals}) => totals.count > 0).reverse();
  if (rows.length === 0) return null;
  return (
    <Section title={t('reports.volume')}>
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
      {rows.slice(0, visibleRowCount).map(period => (
        <TotalsRow
          key={period.startDay}
          title={formatPeriod(period, grouping, language)}
          totals={period.totals}
        />
      ))}
      {rows.length > visibleRowCount && (
        <Button
          variant="secondary"
          title={t('reports.showEarlier')}
          onPress={() => setVisibleRowCount(visibleRowCount + ROWS_PER_PAGE)}
        />
      )}
    </Section>
  );
}
