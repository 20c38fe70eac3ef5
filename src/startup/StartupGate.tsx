import {type ReactNode, useEffect, useState} from 'react';

import {Splash} from '@components/ui';

/** Renders `children` once `waitForStartup` has resolved, and throws its error to the error boundary. */
export function StartupGate({
  waitForStartup,
  children,
}: {
  waitForStartup(): Promise<void>;
  children: ReactNode;
}) {
  const [isStarted, setIsStarted] = useState(false);
  const [error, setError] = useState<unknown>(null);
  useEffect(() => {
    waitForStartup().then(() => setIsStarted(true), setError);
  }, [waitForStartup]);

  if (error) throw error;
  return isStarted ? children : <Splash />;
}
