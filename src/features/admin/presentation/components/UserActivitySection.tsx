import {useTranslation} from 'react-i18next';

import {useLiveList} from '@api/useLive';
import {Section, Text} from '@components/ui';
import {getRecentTransactionsSource} from '@shared/activity/recent.sources';
import {QueryView} from '@shared/layout/QueryView';
import {useAppNavigation} from '@shared/routes';

import {LinkedTransactionRows} from './LinkedTransactionRows';

export function UserActivitySection({userId}: {userId: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const recent = useLiveList(getRecentTransactionsSource(userId));
  return (
    <Section
      title={t('dashboard.recent')}
      action={{
        title: t('dashboard.tiles.reports'),
        onPress: () => navigation.push('Reports', {userId}),
      }}>
      <QueryView query={recent}>
        {transactions =>
          transactions.length > 0 ? (
            <LinkedTransactionRows transactions={transactions} />
          ) : (
            <Text variant="small">{t('dashboard.emptyTitle')}</Text>
          )
        }
      </QueryView>
    </Section>
  );
}
