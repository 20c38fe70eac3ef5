import {Pressable, type PressableProps} from 'react-native';

import {joinClasses} from '@utils/joinClasses';

/** The base of everything tappable: pressed and disabled states in one place. */
export function Touchable({disabled, className, ...props}: PressableProps) {
  const isDisabled = Boolean(disabled);
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      aria-disabled={isDisabled}
      className={joinClasses(
        'active:opacity-70',
        isDisabled && 'opacity-50',
        className,
      )}
      {...props}
    />
  );
}
