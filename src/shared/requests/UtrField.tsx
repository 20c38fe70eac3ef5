import {
  type FieldPath,
  type FieldValues,
  type PathValue,
  useWatch,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ChipGroup} from '@components/filters';
import {type FormBinding, TextField} from '@components/form';
import {listUtrCandidates} from '@contract';

/** Takes a bank reference as typed or pasted. It shows the part that it understood, and asks which if there are several. */
export function UtrField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
}: FormBinding<Values, Output> & {label: string; hint: string}) {
  const {t} = useTranslation();
  const text: string = useWatch({control: form.control, name}) ?? '';
  const candidates = listUtrCandidates(text);
  const [utr] = candidates;
  const isExtracted =
    candidates.length === 1 && utr !== text.trim().toUpperCase();
  return (
    <>
      <TextField
        form={form}
        name={name}
        kind="code"
        label={label}
        hint={isExtracted ? t('wallet.utrUnderstood', {utr}) : hint}
        isComplete={typed => listUtrCandidates(typed).length > 1}
      />
      {candidates.length > 1 && (
        <ChipGroup
          layout="wrap"
          label={t('wallet.utrChoices')}
          options={candidates.map(value => ({value, label: value}))}
          value={text}
          onChange={value =>
            form.setValue(name, value as PathValue<Values, FieldPath<Values>>, {
              shouldValidate: true,
            })
          }
        />
      )}
    </>
  );
}
