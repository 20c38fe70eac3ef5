import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {useTranslation} from 'react-i18next';

import {MessageCard, Section} from '@components/ui';
import {ActivityRow} from '@shared/activity/ActivityRow';
import {useRecentTransactions} from '@shared/activity/useActivity';
import {useHistorySync} from '@shared/activity/useHistorySync';
import {QueryView} from '@shared/layout/QueryView';

export function RecentSection() {
  const {t} = useTranslation();
  const recent = useRecentTransactions();
  // The Dashboard stays mounted under every other screen.
  const sync = useHistorySync();
  return (
    <Section title={t('dashboard.recent')}>
      <QueryView query={{...recent, ...sync}}>
        {transactions =>
          transactions.length === 0 ? (
            <MessageCard
              icon={ReceiptText}
              title={t('dashboard.emptyTitle')}
              message={t('dashboard.emptyMessage')}
            />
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
