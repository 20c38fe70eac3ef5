import type {Ref} from 'react';
import {View} from 'react-native';

import {
  Card,
  DetailRows,
  Logo,
  Pill,
  Text,
  useTextLayout,
} from '@components/ui';
import type {ReceiptDescription} from '@contract';
import {STATUS_TONES} from '@shared/activity/appearance';
import {MarkImage} from '@shared/bill-system/MarkImage';
import {joinClasses} from '@utils/joinClasses';

/** A receipt on screen. The shared image is a capture of this view. */
export function ReceiptCard({
  receipt,
  ref,
}: {
  receipt: ReceiptDescription;
  ref?: Ref<View>;
}) {
  const {isCramped} = useTextLayout();
  return (
    <View ref={ref} testID="receipt" collapsable={false} className="bg-page">
      <Card>
        <View className="flex-row flex-wrap items-start justify-end gap-3">
          <View
            className={joinClasses(
              'items-start gap-1',
              isCramped ? 'w-full' : 'min-w-28 flex-1',
            )}>
            <Text variant="strong">{receipt.shopName}</Text>
            <Text variant="small">{receipt.title}</Text>
            {receipt.mark && <MarkImage mark={receipt.mark} height={40} />}
          </View>
          <View className="items-end gap-1.5">
            {receipt.amount ? (
              <View className="rounded-xl bg-ink px-3 py-1.5">
                <Text variant="figure" tone="white" maxFontSizeMultiplier={1.1}>
                  {receipt.amount}
                </Text>
              </View>
            ) : null}
            {receipt.status && (
              <Pill
                label={receipt.status.label}
                tone={STATUS_TONES[receipt.status.value]}
              />
            )}
          </View>
        </View>
        {receipt.sections.map((rows, index) => (
          <View key={index} className="border-t border-border pt-3">
            <DetailRows rows={rows} />
          </View>
        ))}
        {receipt.notes.length > 0 && (
          <Text variant="small" tone="neutral">
            {receipt.notes.join('\n')}
          </Text>
        )}
        <View className="flex-row items-center justify-center gap-2 border-t border-border pt-3">
          <Logo size={18} />
          <Text variant="caption">{receipt.footer}</Text>
        </View>
      </Card>
    </View>
  );
}
