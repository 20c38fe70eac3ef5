import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, Section} from '@components/ui';
import type {DailyTotals} from '@contract';
import {useLanguage} from '@store/preferences.store';

import {formatPeriod, listPeriodTotals} from '../../domain/periods';
import type {ReportFilter} from '../hooks/useReportFilter';
import {TotalsRow} from './TotalsRow';

const ROWS_PER_PAGE = 31;

export interface PeriodSectionProps {
  days: readonly DailyTotals[];
  filter: ReportFilter;
}

/** The days or months that have successes, newest first. */
export function PeriodSection({days, filter}: PeriodSectionProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const [visibleRowCount, setVisibleRowCount] = useState(ROWS_PER_PAGE);
  const {range, grouping, services} = filter;
  const periods = listPeriodTotals(days, range, grouping, services);
  const rows = periods.filter(({totals}) => totals.count > 0).reverse();
  if (rows.length === 0) return null;
  return (
    <Section title={t(`reports.groupings.${grouping}`)}>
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
