import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {PinPad} from '@components/form';
import {Text} from '@components/ui';
import {PIN_DIGIT_COUNT} from '@contract';

interface PinPromptProps {
  title: string;
  hint?: string;
  error: string | null;
  isPending: boolean;
  onComplete(pin: string): void;
}

/** A keypad that submits on the last digit and then clears. */
export function PinPrompt({
  title,
  hint,
  error,
  isPending,
  onComplete,
}: PinPromptProps) {
  const {t} = useTranslation();
  const [pin, setPin] = useState('');
  const handleChange = (nextPin: string) => {
    const isComplete = nextPin.length === PIN_DIGIT_COUNT;
    setPin(isComplete ? '' : nextPin);
    if (isComplete) onComplete(nextPin);
  };
  return (
    <>
      <View className="min-h-14 justify-center gap-1">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        <Text
          aria-live="polite"
          variant="small"
          tone={error ? 'danger' : 'muted'}
          className="text-center">
          {isPending ? t('auth.checking') : (error ?? hint)}
        </Text>
      </View>
      <PinPad value={pin} onChange={handleChange} disabled={isPending} />
    </>
  );
}
