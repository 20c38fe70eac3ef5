import {useCallback, useEffect, useState} from 'react';

import type {Ports} from '../../environment';
import {sendDevCommand} from '../../send-dev-command';
import type {DevCommand, DevState} from '../../server/control';

const POLL_INTERVAL_MS = 1500;

/** The stand-in partners' state, polled while the panel is visible. */
export function useDevState(ports: Ports) {
  const [state, setState] = useState<DevState>({
    switches: [],
    messages: [],
    records: [],
  });
  const [isReachable, setIsReachable] = useState(true);

  const sendCommand = useCallback(
    async (command: DevCommand) => {
      const nextState = await sendDevCommand(ports, command).catch(() => null);
      setIsReachable(nextState !== null);
      if (nextState) setState(nextState);
    },
    [ports],
  );

  useEffect(() => {
    const pollState = () => {
      const isVisible = document.getElementById('panel')?.checkVisibility();
      if (isVisible && navigator.onLine) void sendCommand({action: 'getState'});
    };
    pollState();
    const timer = setInterval(pollState, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [sendCommand]);

  return {...state, isReachable, sendCommand};
}
