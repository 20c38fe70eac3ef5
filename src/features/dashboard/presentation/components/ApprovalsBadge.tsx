import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@components/ui';
import {
  formatPendingCount,
  usePendingCounts,
} from '@shared/approvals/usePendingCounts';

/** The number of pending top-ups and KYC, over the corner of a tile's icon. */
export function ApprovalsBadge() {
  const {t} = useTranslation();
  const {topups, kyc} = usePendingCounts();
  if (topups + kyc === 0) return null;
  const total = formatPendingCount(topups + kyc);
  return (
    <View
      role="img"
      aria-label={t('approvals.waiting', {total})}
      className="absolute left-1/2 top-0.5 ml-2 min-w-6 items-center rounded-full border-2 border-surface bg-danger px-1 py-0.5">
      <Text
        variant="caption"
        weight="semibold"
        tone="white"
        maxFontSizeMultiplier={1.2}>
        {total}
      </Text>
    </View>
  );
}
