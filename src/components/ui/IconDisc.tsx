import type {LucideIcon} from 'lucide-react-native';
import {memo} from 'react';
import {View} from 'react-native';

import {joinClasses} from '@utils/joinClasses';

import {type Tone, TONES} from './tones';

interface IconDiscProps {
  icon: LucideIcon;
  tone?: Tone;
  /** Diameter in points. */
  size?: number;
}

export const IconDisc = memo(function IconDisc({
  icon: Icon,
  tone = 'primary',
  size = 40,
}: IconDiscProps) {
  return (
    <View
      aria-hidden
      className={joinClasses(
        'items-center justify-center rounded-full',
        TONES[tone].tint,
      )}
      style={{width: size, height: size}}>
      <Icon size={size / 2} color={TONES[tone].color} />
    </View>
  );
});
