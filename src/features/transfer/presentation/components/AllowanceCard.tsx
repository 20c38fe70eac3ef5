import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Banner, Card, Text} from '@components/ui';
import {
  formatRupees,
  MIN_TRANSFER_PAISE,
  type RemitterSummary,
} from '@contract';

/** The remitter's name, and what is left of their monthly allowance. */
export function AllowanceCard({remitter}: {remitter: RemitterSummary}) {
  const {t} = useTranslation();
  const {name, remaining_paise, monthly_limit_paise} = remitter;
  const remainingPercent = (100 * remaining_paise) / monthly_limit_paise;
  return (
    <Card>
      <View>
        <Text variant="heading" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small">
          {t('transfer.allowance', {
            remaining: formatRupees(remaining_paise),
            limit: formatRupees(monthly_limit_paise),
          })}
        </Text>
      </View>
      <View aria-hidden className="h-1.5 rounded-full bg-border">
        <View
          className="h-1.5 rounded-full bg-primary"
          style={{width: `${remainingPercent}%`}}
        />
      </View>
      {remaining_paise < MIN_TRANSFER_PAISE && (
        <Banner tone="pending" message={t('transfer.allowanceUsed')} />
      )}
    </Card>
  );
}
