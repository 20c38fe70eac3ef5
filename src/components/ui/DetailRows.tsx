import {View} from 'react-native';

import type {ReceiptRow} from '@contract';

import {Text} from './Text';

interface DetailRowsProps {
  rows: ReceiptRow[];
  background?: 'light' | 'dark';
}

/** Labels at the left and values at the right. A long value wraps to its own line. */
export function DetailRows({rows, background = 'light'}: DetailRowsProps) {
  const labelTone = background === 'dark' ? 'faint' : 'muted';
  const valueTone = background === 'dark' ? 'white' : 'ink';
  return (
    <View className="gap-2">
      {rows.map(({label, value, isTotal}, index) => (
        <View
          key={index}
          className="flex-row flex-wrap items-baseline justify-between gap-x-4">
          <Text
            variant={isTotal ? 'label' : 'small'}
            tone={isTotal ? valueTone : labelTone}
            className="shrink">
            {label}
          </Text>
          <Text
            selectable
            variant={isTotal ? 'strong' : 'label'}
            tone={valueTone}
            className="max-w-full shrink grow text-right">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
