import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';
import {
  type BankStatementTotals,
  formatDayRange,
  formatRupees,
} from '@contract';
import {HeroCard} from '@shared/layout/HeroCard';
import {useLanguage} from '@store/preferences.store';

export function StatementSummary({totals}: {totals: BankStatementTotals}) {
  const {t} = useTranslation();
  const rows = [
    {
      label: t('imports.dates'),
      value: formatDayRange(
        {from_day: totals.first_day, to_day: totals.last_day},
        useLanguage(),
      ),
    },
    {
      label: t('imports.bank.debits', {total: totals.debit_count}),
      value: formatRupees(totals.debit_paise),
    },
  ];
  if (totals.closing_paise !== null)
    rows.push({
      label: t('imports.bank.closing'),
      value: formatRupees(totals.closing_paise),
    });
  return (
    <>
      <HeroCard
        label={t('imports.bank.credits', {total: totals.credit_count})}
        figure={formatRupees(totals.credit_paise)}
        rows={rows}
      />
      {totals.closing_paise === null && (
        <Banner tone="pending" message={t('imports.bank.noBalance')} />
      )}
    </>
  );
}
