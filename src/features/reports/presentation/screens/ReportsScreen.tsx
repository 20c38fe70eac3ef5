import ChartLine from 'lucide-react-native/icons/chart-line';
import FileDown from 'lucide-react-native/icons/file-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsOnline} from '@api/online';
import {useLiveList} from '@api/useLive';
import {Button, MessageCard, Skeleton} from '@components/ui';
import {useProfile} from '@providers/profile.context';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import {StaleDataBanner} from '@shared/layout/StaleDataBanner';
import type {RouteProps} from '@shared/routes';
import {getUserName} from '@shared/users/appearance';
import {useUser} from '@shared/users/useUser';
import {useLanguage} from '@store/preferences.store';

import {getRangeTotalsSource} from '../../data/reports.sources';
import {countTransactions} from '../../domain/status-totals';
import {ChartSection} from '../components/ChartSection';
import {PeriodSection} from '../components/PeriodSection';
import {ReportFilterBar} from '../components/ReportFilterBar';
import {ReportTotals} from '../components/ReportTotals';
import {ServiceSection} from '../components/ServiceSection';
import {StatementSheet} from '../components/StatementSheet';
import {useReportFilter} from '../hooks/useReportFilter';

export function ReportsScreen({navigation, route}: RouteProps<'Reports'>) {
  const {t} = useTranslation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const profile = useProfile();
  const filter = useReportFilter();
  const [isStatementOpen, setIsStatementOpen] = useState(false);

  const retailerId = route.params?.userId ?? null;
  const retailer = useUser(retailerId).data;
  const {range, service, services} = filter;
  const dailyTotals = useLiveList({
    ...getRangeTotalsSource(retailerId ?? profile.id, range),
    // Saving every custom range would evict the saved history.
    isSaved: !retailerId && filter.preset !== null,
  });
  const rowCount = countTransactions(dailyTotals.data ?? [], services);

  return (
    <AppScreen
      title={
        retailer
          ? t('reports.retailerTitle', {
              shopName: retailer.shop_name || getUserName(retailer),
            })
          : t('reports.title')
      }
      headerAction={
        !retailerId &&
        profile.role !== 'admin' && (
          <Button
            variant="link"
            title={t('tax.link')}
            onPress={() => navigation.navigate('Tax')}
          />
        )
      }
      footer={
        <Button
          icon={FileDown}
          title={t('reports.statement.open')}
          disabled={rowCount === 0 || !isOnline}
          onPress={() => setIsStatementOpen(true)}
        />
      }>
      <ReportFilterBar filter={filter} />
      {dailyTotals.data && Boolean(dailyTotals.error) && (
        <StaleDataBanner
          savedAt={dailyTotals.dataUpdatedAt}
          onRetry={dailyTotals.refetch}
        />
      )}
      <QueryView
        query={dailyTotals}
        skeleton={<Skeleton rowCount={2} rowHeight={160} />}>
        {days =>
          rowCount === 0 ? (
            <MessageCard
              icon={ChartLine}
              title={t('reports.emptyTitle')}
              message={t('reports.emptyMessage')}
            />
          ) : (
            <>
              <ReportTotals days={days} services={services} />
              <ChartSection days={days} filter={filter} />
              {!service && <ServiceSection days={days} services={services} />}
              <PeriodSection days={days} filter={filter} />
            </>
          )
        }
      </QueryView>
      {isStatementOpen && (
        <StatementSheet
          // A preset's range changes at midnight, which must restart the download.
          key={range.to_day}
          request={{...range, user_id: retailerId, service, language}}
          rowCount={rowCount}
          onClose={() => setIsStatementOpen(false)}
        />
      )}
    </AppScreen>
  );
}
