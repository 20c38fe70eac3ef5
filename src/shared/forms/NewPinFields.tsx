import type {FieldPath, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {TextField} from '@components/form';
import {isGuessablePin, pinSchema} from '@contract';

export const newPinSchema = z
  .object({
    new_pin: pinSchema.refine(pin => !isGuessablePin(pin), {
      error: 'pin_guessable',
    }),
    repeated_pin: pinSchema,
  })
  .refine(values => values.new_pin === values.repeated_pin, {
    error: 'pins_differ',
    path: ['repeated_pin'],
  });

/** The fields of `newPinSchema`. */
export function NewPinFields<
  Values extends z.input<typeof newPinSchema>,
  Output,
>({form}: {form: UseFormReturn<Values, unknown, Output>}) {
  const {t} = useTranslation();
  const repeatedName = 'repeated_pin' as FieldPath<Values>;
  return (
    <>
      <TextField
        form={form}
        name={'new_pin' as FieldPath<Values>}
        nextName={repeatedName}
        kind="pin"
        label={t('profile.newPin')}
      />
      <TextField
        form={form}
        name={repeatedName}
        kind="pin"
        label={t('profile.repeatPin')}
        hint={t('profile.otherPhones')}
      />
    </>
  );
}
