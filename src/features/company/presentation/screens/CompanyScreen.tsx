import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, Section, Skeleton} from '@components/ui';
import {
  formatPeriod,
  getMonth,
  listClosingRows,
  listPeriodRows,
  type MonthTotals,
} from '@contract';
import {CompanyOverview} from '@shared/company/CompanyOverview';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import {useToday} from '@shared/periods/useToday';
import type {RouteProps} from '@shared/routes';
import {useLanguage} from '@store/preferences.store';

import {ExportSection} from '../components/ExportSection';
import {FiguresCard} from '../components/FiguresCard';
import {MarginByCause} from '../components/MarginByCause';
import {PeriodPicker} from '../components/PeriodPicker';
import {
  describeAgentBalances,
  describeFunds,
  describeMargin,
  describeTax,
} from '../describe-figures';
import {useMonthTotals} from '../hooks/useMonthTotals';

function PeriodBooks({totals, period}: {totals: MonthTotals; period: string}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const isCurrent = useToday().startsWith(period);
  const rows = listPeriodRows(totals.days, period);
  const closingRows = listClosingRows(totals, period);
  return (
    <>
      <CompanyOverview days={totals.days} period={period} />
      <FiguresCard
        title={t('company.marginParts')}
        rows={describeMargin(rows)}
        note={t('company.marginNote')}
      />
      <MarginByCause rows={rows} />
      <Section
        title={
          isCurrent
            ? t('company.balancesNow')
            : t('company.balancesAt', {period: formatPeriod(period, language)})
        }>
        <FiguresCard
          title={t('company.agents.title')}
          rows={describeAgentBalances(closingRows)}
        />
        <FiguresCard
          title={t('company.funds')}
          rows={describeFunds(closingRows)}
          note={t('company.fundsNote')}
        />
        <FiguresCard
          title={t('company.tax.title')}
          rows={describeTax(rows, closingRows)}
        />
      </Section>
      <ExportSection period={period} />
    </>
  );
}

export function CompanyScreen({navigation}: RouteProps<'AdminCompany'>) {
  const {t} = useTranslation();
  const today = useToday();
  const [period, setPeriod] = useState(getMonth(today));
  const totals = useMonthTotals(period);
  return (
    <AppScreen
      title={t('company.title')}
      footer={
        <Button
          title={t('company.balances.title')}
          onPress={() => navigation.navigate('AdminBalances')}
        />
      }>
      <PeriodPicker period={period} today={today} onChange={setPeriod} />
      <QueryView
        query={totals}
        skeleton={<Skeleton rowCount={3} rowHeight={164} />}>
        {data => <PeriodBooks totals={data} period={period} />}
      </QueryView>
    </AppScreen>
  );
}
