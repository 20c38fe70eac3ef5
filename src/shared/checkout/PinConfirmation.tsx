import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {PinPad} from '@components/form';
import {
  Button,
  type ButtonProps,
  CompactFontScale,
  DetailRows,
  Text,
} from '@components/ui';
import {PIN_DIGIT_COUNT, type ReceiptRow} from '@contract';
import {describeError} from '@shared/errors/describeError';

interface PinConfirmationProps {
  /** What is about to happen, read back on a dark card. */
  rows: ReceiptRow[];
  /** Names the action and its amount. */
  confirmTitle: string;
  confirmVariant?: ButtonProps['variant'];
  error: unknown;
  isPending: boolean;
  onConfirm(pin: string): unknown;
}

export function PinConfirmation({
  rows,
  confirmTitle,
  confirmVariant,
  error,
  isPending,
  onConfirm,
}: PinConfirmationProps) {
  const {t} = useTranslation();
  const [pin, setPin] = useState('');
  return (
    <CompactFontScale>
      <View className="rounded-2xl bg-ink px-4 py-3">
        <DetailRows rows={rows} background="dark" />
      </View>
      {error && !isPending ? (
        <Text
          role="alert"
          aria-live="polite"
          variant="label"
          tone="danger"
          className="text-center">
          {describeError(error)}
        </Text>
      ) : (
        <Text variant="label" className="-my-1 text-center">
          {t('common.enterPin')}
        </Text>
      )}
      <PinPad value={pin} onChange={setPin} disabled={isPending} />
      <Button
        title={confirmTitle}
        variant={confirmVariant}
        loading={isPending}
        disabled={pin.length < PIN_DIGIT_COUNT}
        onPress={() => {
          onConfirm(pin);
          setPin('');
        }}
      />
    </CompactFontScale>
  );
}
