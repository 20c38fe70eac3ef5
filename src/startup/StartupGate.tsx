import {type ReactNode, useEffect, useState} from 'react';

import {Splash} from '@components/ui';

/** Renders `children` once `startup` has resolved, and throws its error to the error boundary. */
export function StartupGate({
  startup,
  children,
}: {
  startup: Promise<void>;
  children: ReactNode;
}) {
  const [isStarted, setIsStarted] = useState(false);
  const [error, setError] = useState<unknown>(null);
  useEffect(() => {
    startup.then(() => setIsStarted(true), setError);
  }, [startup]);

  if (error) throw error;
  return isStarted ? children : <Splash />;
}
