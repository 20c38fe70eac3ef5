import Percent from 'lucide-react-native/icons/percent';
import {useTranslation} from 'react-i18next';

import {ChipGroup} from '@components/filters';
import {
  Banner,
  Card,
  DetailRows,
  ListRow,
  MessageCard,
  Section,
} from '@components/ui';
import {
  formatFinancialYear,
  formatPeriod,
  formatRupees,
  getFinancialYear,
  getTaxYear,
  MINUTE_MS,
  sumTaxYear,
  type TaxYear,
  type WalletTax,
} from '@contract';
import {HeroCard} from '@shared/layout/HeroCard';
import {useLanguage} from '@store/preferences.store';
import {useNow} from '@utils/useNow';

import {getCommissionParts} from '../../domain/commission-parts';
import {TaxRuleBanner} from './TaxRuleBanner';

const PART_NAMES = ['transactions', 'earnings', 'shifted', 'prior'] as const;

/** Explains each difference from Reports and the ledger. Renders nothing if there is none. */
function ReconciliationCard({taxYear}: {taxYear: TaxYear}) {
  const {t} = useTranslation();
  const parts = getCommissionParts(taxYear);
  const rows = PART_NAMES.filter(
    name => name === 'transactions' || parts[name] !== 0,
  ).map(name => ({
    label: t(`tax.parts.${name}`),
    value: formatRupees(parts[name]),
  }));
  if (taxYear.prior.tax_paise > 0)
    rows.push({
      label: t('tax.priorTax'),
      value: formatRupees(taxYear.prior.tax_paise),
    });
  if (rows.length === 1) return null;
  return (
    <Card>
      <DetailRows rows={rows} />
    </Card>
  );
}

function MonthsSection({months}: Pick<TaxYear, 'months'>) {
  const {t} = useTranslation();
  const language = useLanguage();
  const entries = Object.entries(months).sort(([left], [right]) =>
    left < right ? 1 : -1,
  );
  if (entries.length === 0)
    return <MessageCard icon={Percent} title={t('tax.emptyTitle')} />;
  return (
    <Section title={t('reports.groupings.month')}>
      {entries.map(([month, sums]) => (
        <ListRow
          key={month}
          title={formatPeriod(month, language)}
          value={formatRupees(sums.commission_paise)}
          valueCaption={t('tax.taxAmount', {
            amount: formatRupees(sums.tax_paise),
          })}
        />
      ))}
    </Section>
  );
}

interface TaxYearViewProps {
  tax: WalletTax;
  year: number;
  onChangeYear(year: number): void;
}

/** One agent's commission and tax for a financial year. */
export function TaxYearView({tax, year, onChangeYear}: TaxYearViewProps) {
  const {t} = useTranslation();
  const currentYear = getFinancialYear(useNow(MINUTE_MS));
  const years = [
    ...new Set([currentYear, year, ...Object.keys(tax.years).map(Number)]),
  ].sort((left, right) => right - left);
  const taxYear = getTaxYear(tax, year);
  const sums = sumTaxYear(taxYear);
  return (
    <>
      {years.length > 1 && (
        <ChipGroup
          label={t('tax.year')}
          options={years.map(option => ({
            value: String(option),
            label: formatFinancialYear(option),
          }))}
          value={String(year)}
          onChange={value => onChangeYear(Number(value))}
        />
      )}
      <HeroCard
        label={t('tax.yearCommission', {year: formatFinancialYear(year)})}
        figure={formatRupees(sums.commission_paise)}
        tiles={[
          {label: t('tax.withheld'), value: formatRupees(sums.tax_paise)},
          {
            label: t('tax.afterTax'),
            value: formatRupees(sums.commission_paise - sums.tax_paise),
          },
        ]}
      />
      <ReconciliationCard taxYear={taxYear} />
      {year === currentYear && <TaxRuleBanner sums={sums} />}
      {year === currentYear && tax.deferred_paise > 0 && (
        <Banner
          tone="pending"
          message={t('tax.deferred', {
            amount: formatRupees(tax.deferred_paise),
          })}
        />
      )}
      <MonthsSection months={taxYear.months} />
    </>
  );
}
