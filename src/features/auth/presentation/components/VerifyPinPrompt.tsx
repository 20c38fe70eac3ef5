import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {renewSession, unlockSession} from '@api/sign-in';
import {describeError} from '@shared/errors/describeError';
import {useSessionStore} from '@store/session.store';

import {PinPrompt} from './PinPrompt';

async function verifyPin(pin: string): Promise<void> {
  const session = await callFunction('verifyPin', {pin});
  // A session that already has the claim needs no new token, which saves two round trips.
  if (useSessionStore.getState().isPinVerified) unlockSession();
  else await renewSession(async () => session);
}

export function VerifyPinPrompt() {
  const {t} = useTranslation();
  const {mutate, error, isPending} = useMutation({mutationFn: verifyPin});
  return (
    <PinPrompt
      title={t('common.enterPin')}
      error={error && describeError(error)}
      isPending={isPending}
      onComplete={mutate}
    />
  );
}
