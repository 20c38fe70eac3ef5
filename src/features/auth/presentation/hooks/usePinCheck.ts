import {useMutation} from '@tanstack/react-query';

import {callFunction} from '@api/call';
import {renewSession, unlockSession} from '@api/sign-in';
import {useSessionStore} from '@store/session.store';

async function verifyPin(pin: string): Promise<void> {
  const session = await callFunction('verifyPin', {pin});
  // A session that already has the claim needs no new token, which saves two round trips.
  if (useSessionStore.getState().isPinVerified) unlockSession();
  else await renewSession(async () => session);
}

/** Has the server check a PIN, and unlocks the session if it is correct. */
export function usePinCheck() {
  return useMutation({mutationFn: verifyPin});
}

export type PinCheck = ReturnType<typeof usePinCheck>;
