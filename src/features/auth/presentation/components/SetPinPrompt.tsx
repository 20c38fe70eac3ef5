import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {renewSession} from '@api/sign-in';
import {refreshCallQuery} from '@api/useCall';
import {isGuessablePin} from '@contract';
import {describeError} from '@shared/errors/describeError';

import {PinPrompt} from './PinPrompt';

/** Sets the first PIN, which is entered twice. */
export function SetPinPrompt() {
  const {t} = useTranslation();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const setPin = useMutation({
    mutationFn: (pin: string) =>
      renewSession(() => callFunction('setPin', {pin})),
    onError(failure) {
      setError(describeError(failure));
      // The PIN may have been set although the reply was lost.
      void refreshCallQuery('getPinStatus');
    },
  });

  const handlePin = (pin: string) => {
    if (firstPin === null && isGuessablePin(pin)) {
      setError(t('invalid.pin_guessable'));
      return;
    }
    setError(null);
    setFirstPin(firstPin === null ? pin : null);
    if (firstPin === pin) setPin.mutate(pin);
    else if (firstPin !== null) setError(t('auth.pinMismatch'));
  };

  return (
    <PinPrompt
      title={t(firstPin === null ? 'auth.choosePin' : 'auth.repeatPin')}
      hint={t('auth.choosePinHint')}
      error={error}
      isPending={setPin.isPending}
      onComplete={handlePin}
    />
  );
}
