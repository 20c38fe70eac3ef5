import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useEffect, useSyncExternalStore} from 'react';

import {useDevices} from '@providers/devices.context';

let sensitiveControlCount = 0;

/** Like `useIsFocused`, but true outside a navigator, where the lock is. */
function useIsOnTopScreen(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Blocks screenshots and overlays for as long as any control with `isSensitive` is on the top screen. */
export function useScreenProtection(isSensitive: boolean): void {
  const {setScreenProtected} = useDevices();
  const needsProtection = useIsOnTopScreen() && isSensitive;
  useEffect(() => {
    if (!needsProtection) return;
    sensitiveControlCount += 1;
    if (sensitiveControlCount === 1) setScreenProtected(true);
    return () => {
      sensitiveControlCount -= 1;
      if (sensitiveControlCount === 0) setScreenProtected(false);
    };
  }, [needsProtection, setScreenProtected]);
}
