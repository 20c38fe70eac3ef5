import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {refreshCallQuery} from '@api/useCall';
import {
  type FinancialQuarter,
  formatPeriod,
  formatRupees,
  getIstMonth,
  listQuarterMonths,
  type TdsReport,
} from '@contract';
import {DocumentButtons} from '@shared/documents/DocumentButtons';
import {HeroCard} from '@shared/layout/HeroCard';
import {useLanguage} from '@store/preferences.store';

interface TdsSummaryProps {
  quarter: FinancialQuarter;
  report: TdsReport;
}

/** The quarter's totals, and its CSV. */
export function TdsSummary({quarter, report: {totals, rows}}: TdsSummaryProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const months = listQuarterMonths(quarter);

  const fetchCsv = () => {
    // The running quarter may have changed since the screen loaded.
    if (months.includes(getIstMonth(Date.now())))
      void refreshCallQuery('getTdsReport');
    return callFunction('getTdsCsv', quarter);
  };

  return (
    <>
      <HeroCard
        label={t('tax.withheld')}
        figure={formatRupees(totals.tax_paise)}
        tiles={[
          {
            label: t('reports.commission'),
            value: formatRupees(totals.commission_paise),
          },
          {label: t('adminTax.panCount'), value: String(rows.length)},
        ]}
        rows={months.map((month, index) => ({
          label: formatPeriod(month, language),
          value: formatRupees(totals.monthly_tax_paise[index] ?? 0),
        }))}
      />
      <DocumentButtons format="CSV" fetchDocument={fetchCsv} />
    </>
  );
}
