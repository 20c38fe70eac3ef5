import {View} from 'react-native';

import type {ReceiptRow} from '@contract';

import {Text} from './Text';

interface DetailRowsProps {
  rows: ReceiptRow[];
  background?: 'light' | 'dark';
}

/** Labels at the left and values at the right. A long value wraps to its own line. */
export function DetailRows({rows, background = 'light'}: DetailRowsProps) {
  const isDark = background === 'dark';
  return (
    <View className="gap-2">
      {rows.map(({label, value}, index) => (
        <View
          key={index}
          className="flex-row flex-wrap justify-between gap-x-4">
          <Text
            variant="small"
            tone={isDark ? 'faint' : 'muted'}
            className="shrink">
            {label}
          </Text>
          <Text
            selectable
            variant="label"
            tone={isDark ? 'white' : 'ink'}
            className="max-w-full shrink grow text-right">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
