import {createContext, useContext} from 'react';
import {Pressable, type PressableProps} from 'react-native';

import {joinClasses} from '@utils/joinClasses';

/** Disables every control below it, as a service screen does when offline. */
export const DisabledContext = createContext(false);

/** The base of everything tappable: pressed and disabled states in one place. */
export function Touchable({disabled, className, ...props}: PressableProps) {
  const isDisabled = useContext(DisabledContext) || Boolean(disabled);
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
