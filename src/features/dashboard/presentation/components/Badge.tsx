import {View} from 'react-native';

import {Text} from '@components/ui';
import {joinClasses} from '@utils/joinClasses';

interface BadgeProps {
  text: string;
  /** What screen readers announce. */
  label: string;
  /** Positions it over its button, which still takes the taps. */
  className: string;
}

export function Badge({text, label, className}: BadgeProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className={joinClasses(
        'pointer-events-none absolute min-w-6 items-center rounded-full border-2 border-surface bg-danger px-1.5',
        className,
      )}>
      <Text
        variant="caption"
        weight="semibold"
        tone="white"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}>
        {text}
      </Text>
    </View>
  );
}
