import type {LucideIcon} from 'lucide-react-native';

import {Button, type ButtonProps} from './Button';
import {Card} from './Card';
import {IconDisc} from './IconDisc';
import {Text} from './Text';
import type {Tone} from './tones';

export interface MessageCardProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** An empty, error or finished state: a centred card with at most one action. */
export function MessageCard({
  icon,
  tone = 'neutral',
  title,
  message,
  action,
}: MessageCardProps) {
  return (
    <Card className="items-center py-6">
      <IconDisc icon={icon} tone={tone} size={56} />
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="small" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && (
        <Button variant="secondary" className="self-stretch" {...action} />
      )}
    </Card>
  );
}
