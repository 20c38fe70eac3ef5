import {useEffect, useState} from 'react';

/** Whether `isActive` has been true for `durationMs` without a break. */
export function useHasLasted(isActive: boolean, durationMs: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => setHasLasted(true), durationMs);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [isActive, durationMs]);
  return hasLasted;
}
