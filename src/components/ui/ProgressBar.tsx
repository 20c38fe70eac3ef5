import {View} from 'react-native';

import {Text} from './Text';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({label, fraction}: ProgressBarProps) {
  const percent = Math.round(100 * fraction);
  return (
    <View className="gap-1.5">
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-border">
        <View className="h-2 bg-primary" style={{width: `${percent}%`}} />
      </View>
      <Text variant="small">{label}</Text>
    </View>
  );
}
