import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';

import {joinClasses} from '@utils/joinClasses';

import {Button, type ButtonProps} from './Button';
import {Text} from './Text';
import {type Tone, TONES} from './tones';
import {useTextLayout} from './useTextLayout';

const ICONS = {
  primary: Info,
  neutral: Info,
  success: CircleCheck,
  danger: CircleAlert,
  pending: TriangleAlert,
};

export interface BannerProps {
  tone: Tone;
  title?: string;
  message?: string;
  actions?: ButtonProps[];
}

/** An inline notice, with the next step as its actions. */
export function Banner({tone, title, message, actions = []}: BannerProps) {
  const Icon = ICONS[tone];
  const {color, tint, border} = TONES[tone];
  const {isCramped} = useTextLayout();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={joinClasses(
        'flex-row gap-3 rounded-xl border p-3',
        tint,
        border,
      )}>
      {!isCramped && (
        <View aria-hidden className="pt-px">
          <Icon size={20} color={color} />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="small" tone={title ? 'neutral' : tone}>
            {message}
          </Text>
        ) : null}
        {actions.length > 0 && (
          <View className="-mb-2 flex-row flex-wrap gap-x-5">
            {actions.map(action => (
              <Button
                key={action.title}
                variant="link"
                textAlign="left"
                {...action}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
