import {useTranslation} from 'react-i18next';

import {useLiveDocument, useLiveList} from '@api/useLive';
import {Section, Skeleton, Text} from '@components/ui';
import {
  formatRupees,
  getIstMonth,
  istDay,
  MINUTE_MS,
  sumDailyTotals,
} from '@contract';
import {ActivityRow} from '@shared/activity/ActivityRow';
import {getRecentTransactionsSource} from '@shared/activity/recent.sources';
import {HeroCard} from '@shared/layout/HeroCard';
import {QueryView} from '@shared/layout/QueryView';
import {useAppNavigation} from '@shared/routes';
import {getUserWalletSource} from '@shared/users/users.sources';
import {formatKnownRupees} from '@utils/formatKnownRupees';
import {useNow} from '@utils/useNow';

import {getMonthTotalsSource} from '../../data/downline.sources';

export function VolumeCard({userId}: {userId: string}) {
  const {t} = useTranslation();
  const now = useNow(MINUTE_MS);
  const totals = useLiveList(getMonthTotalsSource(userId, getIstMonth(now)));
  const wallet = useLiveDocument(getUserWalletSource(userId)).data;
  return (
    <QueryView
      query={totals}
      skeleton={<Skeleton rowCount={1} rowHeight={164} />}>
      {days => {
        const month = sumDailyTotals(days, 'success');
        const today = sumDailyTotals(
          days.filter(({day}) => day === istDay(now)),
          'success',
        );
        return (
          <HeroCard
            label={t('downline.monthVolume')}
            figure={formatRupees(month.amount_paise)}
            tiles={[
              {label: t('downline.monthCount'), value: String(month.count)},
              {
                label: t('dashboard.todayVolume'),
                value: formatRupees(today.amount_paise),
              },
            ]}
            rows={[
              {
                label: t('dashboard.balance'),
                value: formatKnownRupees(wallet?.balance_paise),
              },
            ]}
          />
        );
      }}
    </QueryView>
  );
}

export function ActivitySection({userId}: {userId: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const activity = useLiveList(getRecentTransactionsSource(userId));
  return (
    <Section
      title={t('downline.activity')}
      action={{
        title: t('downline.openReport'),
        onPress: () => navigation.navigate('Reports', {userId}),
      }}>
      <QueryView query={activity}>
        {transactions =>
          transactions.length === 0 ? (
            <Text variant="small">{t('downline.noActivity')}</Text>
          ) : (
            transactions.map(transaction => (
              <ActivityRow key={transaction.id} transaction={transaction} />
            ))
          )
        }
      </QueryView>
    </Section>
  );
}
