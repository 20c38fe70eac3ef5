import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, Section, Text} from '@components/ui';
import {PAGE_SIZE} from '@config/app.config';
import {formatIst} from '@contract';
import {ActivitySummaryRow} from '@shared/activity/ActivityRow';
import {useSavedHistoryStore} from '@shared/activity/saved-history.store';
import {useLanguage} from '@store/preferences.store';

/** The saved history under the lock: service, amount, status and time, and nothing about customers or the wallet. */
export function LockedHistory() {
  const {t} = useTranslation();
  const language = useLanguage();
  const {transactions, savedAt} = useSavedHistoryStore();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <Section title={t('auth.savedTitle')}>
      <Text variant="small">
        {transactions.length > 0
          ? t('auth.savedAt', {
              time: formatIst(savedAt, 'shortDateTime', language),
            })
          : t('auth.nothingSaved')}
      </Text>
      {transactions.slice(0, rowCount).map(transaction => (
        <ActivitySummaryRow key={transaction.id} transaction={transaction} />
      ))}
      {transactions.length > rowCount && (
        <Button
          variant="link"
          title={t('auth.showOlder')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
