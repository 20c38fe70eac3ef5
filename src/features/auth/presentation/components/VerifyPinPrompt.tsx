import {useTranslation} from 'react-i18next';

import {describeError} from '@shared/errors/describeError';

import type {PinCheck} from '../hooks/usePinCheck';
import {PinPrompt} from './PinPrompt';

export function VerifyPinPrompt({
  pinCheck: {mutate, error, isPending},
  hint,
}: {
  pinCheck: PinCheck;
  hint?: string;
}) {
  const {t} = useTranslation();
  return (
    <PinPrompt
      title={t('common.enterPin')}
      hint={hint}
      error={error && describeError(error)}
      isPending={isPending}
      onComplete={mutate}
    />
  );
}
