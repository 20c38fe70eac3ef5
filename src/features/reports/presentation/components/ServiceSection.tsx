import {useTranslation} from 'react-i18next';

import {Section} from '@components/ui';
import {sumDailyTotals} from '@contract';
import {SERVICE_ICONS} from '@shared/activity/appearance';

import type {ReportTotalsProps} from './ReportTotals';
import {TotalsRow} from './TotalsRow';

/** The services that have successes, by descending volume. */
export function ServiceSection({days, services}: ReportTotalsProps) {
  const {t} = useTranslation();
  const rows = services
    .map(service => ({
      service,
      totals: sumDailyTotals(days, 'success', [service]),
    }))
    .filter(({totals}) => totals.count > 0)
    .sort(
      (left, right) => right.totals.amount_paise - left.totals.amount_paise,
    );
  if (rows.length === 0) return null;
  return (
    <Section title={t('reports.byService')}>
      {rows.map(({service, totals}) => (
        <TotalsRow
          key={service}
          icon={SERVICE_ICONS[service]}
          title={t(`services.${service}`)}
          totals={totals}
        />
      ))}
    </Section>
  );
}
