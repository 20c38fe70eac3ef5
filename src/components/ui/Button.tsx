import type {LucideIcon} from 'lucide-react-native';
import {createContext, useContext} from 'react';
import {ActivityIndicator} from 'react-native';

import {colors} from '@theme/tokens';
import {joinClasses} from '@utils/joinClasses';

import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {container: 'min-h-14 px-4 bg-primary', color: colors.surface},
  danger: {container: 'min-h-14 px-4 bg-danger', color: colors.surface},
  secondary: {
    container: 'min-h-14 px-3 border border-border bg-surface',
    color: colors.ink,
  },
  link: {container: 'min-h-12 min-w-12', color: colors.primary.DEFAULT},
};

/** Disables the primary and danger buttons below it, as a service screen does when offline. */
export const SubmitDisabledContext = createContext(false);

export interface ButtonProps {
  title: string;
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  loading?: boolean;
  disabled?: boolean;
  /** Aligns the lines of a title that wraps. */
  textAlign?: 'center' | 'left';
  className?: string;
}

export function Button({
  title,
  onPress,
  variant = 'primary',
  icon: Icon,
  loading = false,
  disabled,
  textAlign = 'center',
  className,
}: ButtonProps) {
  const {container, color} = VARIANTS[variant];
  const isSubmitDisabled =
    useContext(SubmitDisabledContext) &&
    (variant === 'primary' || variant === 'danger');
  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading || isSubmitDisabled}
      onPress={() => onPress()}
      className={joinClasses(
        'max-w-full flex-row items-center justify-center gap-2 rounded-xl py-2',
        container,
        className,
      )}>
      {loading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        Icon && <Icon size={20} color={color} />
      )}
      <Text variant="strong" className="shrink" style={{color, textAlign}}>
        {title}
      </Text>
    </Touchable>
  );
}
