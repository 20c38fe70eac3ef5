import {useEffect} from 'react';

import {useDevices} from '@providers/devices.context';

let sensitiveControlCount = 0;

/** Blocks screenshots and overlays for as long as any control with `isSensitive` is mounted. */
export function useScreenProtection(isSensitive: boolean): void {
  const {setScreenProtected} = useDevices();
  useEffect(() => {
    if (!isSensitive) return;
    sensitiveControlCount += 1;
    if (sensitiveControlCount === 1) setScreenProtected(true);
    return () => {
      sensitiveControlCount -= 1;
      if (sensitiveControlCount === 0) setScreenProtected(false);
    };
  }, [isSensitive, setScreenProtected]);
}
