import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Banner, Screen, Text} from '@components/ui';
import {formatIst} from '@contract';
import {ActivitySummaryRow} from '@shared/activity/ActivityRow';
import {readSavedTransactions} from '@shared/activity/saved-transactions';
import {useLanguage} from '@store/preferences.store';

const MAX_ROW_COUNT = 50;

/** Locked and offline: service, amount, status and time, and nothing about customers or the wallet. */
export function OfflineLockScreen() {
  const {t} = useTranslation();
  const language = useLanguage();
  const [{transactions, savedAt}] = useState(readSavedTransactions);
  return (
    <Screen title={t('auth.offlineLockTitle')}>
      <Banner tone="pending" message={t('auth.offlineLockMessage')} />
      <Text variant="small">
        {transactions.length > 0
          ? t('auth.savedAt', {
              time: formatIst(savedAt, 'shortDateTime', language),
            })
          : t('auth.nothingSaved')}
      </Text>
      <View className="gap-2">
        {transactions.slice(0, MAX_ROW_COUNT).map(transaction => (
          <ActivitySummaryRow key={transaction.id} transaction={transaction} />
        ))}
      </View>
    </Screen>
  );
}
