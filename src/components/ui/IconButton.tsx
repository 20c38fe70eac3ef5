import type {LucideIcon} from 'lucide-react-native';

import {colors} from '@theme/tokens';
import {joinClasses} from '@utils/joinClasses';

import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The name that screen readers announce. */
  label: string;
  onPress(): unknown;
  variant?: 'bordered' | 'plain';
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'bordered',
  disabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={joinClasses(
        'h-12 w-12 items-center justify-center rounded-full',
        variant === 'bordered' && 'border border-border bg-surface',
      )}>
      <Icon size={22} color={colors.label} />
    </Touchable>
  );
}
