import Delete from 'lucide-react-native/icons/delete';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text, Touchable} from '@components/ui';
import {PIN_DIGIT_COUNT} from '@contract';
import {colors} from '@theme/tokens';
import {joinClasses} from '@utils/joinClasses';

import {useScreenProtection} from './useScreenProtection';

const DIGIT_ROWS = ['123', '456', '789'];
const KEY_CLASSES = 'h-12 flex-1 items-center justify-center rounded-xl';

interface PinPadProps {
  value: string;
  onChange(value: string): void;
  disabled?: boolean;
}

/** Four masked boxes over the app's own keypad, so no third-party keyboard sees the PIN. */
export function PinPad({value, onChange, disabled}: PinPadProps) {
  const {t} = useTranslation();
  useScreenProtection(true);
  const renderDigitKey = (digit: string) => (
    <Touchable
      key={digit}
      disabled={disabled}
      onPress={() => value.length < PIN_DIGIT_COUNT && onChange(value + digit)}
      className={joinClasses(KEY_CLASSES, 'bg-subtle')}>
      <Text variant="figure" weight="semibold">
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <View className="gap-1.5">
      <View
        accessible
        role="img"
        aria-label={t('common.pinProgress', {entered: value.length})}
        className="flex-row justify-center gap-3 pb-1.5">
        {Array.from({length: PIN_DIGIT_COUNT}, (_, index) => (
          <View
            key={index}
            className={joinClasses(
              'h-11 w-11 items-center justify-center rounded-xl border',
              index === value.length ? 'border-primary' : 'border-faint',
            )}>
            {index < value.length && (
              <View className="h-3 w-3 rounded-full bg-ink" />
            )}
          </View>
        ))}
      </View>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} className="flex-row gap-1.5">
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View className="flex-row gap-1.5">
        <View className="flex-1" />
        {renderDigitKey('0')}
        <Touchable
          aria-label={t('common.deleteDigit')}
          disabled={disabled}
          onPress={() => onChange(value.slice(0, -1))}
          className={KEY_CLASSES}>
          <Delete size={24} color={colors.label} />
        </Touchable>
      </View>
    </View>
  );
}
