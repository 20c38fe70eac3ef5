import {View} from 'react-native';

import {joinClasses} from '@utils/joinClasses';

import {Text} from './Text';
import {type Tone, TONES} from './tones';

export interface PillProps {
  label: string;
  tone: Tone;
}

/** A status as a dot and a word, so that it never depends on colour alone. */
export function Pill({label, tone}: PillProps) {
  return (
    <View
      className={joinClasses(
        'max-w-full flex-row items-center gap-1.5 rounded-full px-2 py-0.5',
        TONES[tone].tint,
      )}>
      <View
        className="h-1.5 w-1.5 rounded-full"
        style={{backgroundColor: TONES[tone].color}}
      />
      <Text variant="caption" weight="semibold" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
