import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text, TONES, useTextLayout} from '@components/ui';
import {colors} from '@theme/tokens';

const ICONS = {
  primary: Info,
  success: CircleCheck,
  danger: CircleX,
  pending: Clock,
};

/** A longer title takes three lines of a 320-point screen at the hero size. */
const MAX_HERO_LENGTH = 18;

interface OutcomeCardProps {
  tone: keyof typeof ICONS;
  title: string;
  message: string;
  children?: ReactNode;
}

/** A result, in a colour and size that read across a counter. */
export function OutcomeCard({
  tone,
  title,
  message,
  children,
}: OutcomeCardProps) {
  const Icon = ICONS[tone];
  const {isWideLanguage} = useTextLayout();
  const fitsHeroSize = !isWideLanguage && title.length <= MAX_HERO_LENGTH;
  return (
    <View
      testID="outcome"
      aria-live="assertive"
      className="gap-3 rounded-3xl px-4 py-5"
      style={{backgroundColor: TONES[tone].color}}>
      <View className="items-center gap-1">
        <Icon size={36} color={colors.surface} />
        <Text
          role="heading"
          variant={fitsHeroSize ? 'hero' : 'title'}
          tone="white"
          className="text-center">
          {title}
        </Text>
        <Text tone="white" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
