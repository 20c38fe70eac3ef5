import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseFormReturn,
} from 'react-hook-form';

import {describeFieldError} from '@i18n/messages';

import {Field} from './Field';
import {Input, type InputProps} from './Input';

export interface FormBinding<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface TextFieldProps<Values extends FieldValues, Output>
  extends FormBinding<Values, Output>, InputProps {
  hint?: string;
  /** Fills the placeholders of the field's error messages. */
  errorValues?: Record<string, string>;
  /** The field that the keyboard's Next key focuses. */
  nextName?: FieldPath<Values>;
  /** Validates while typing, without waiting for blur, once this returns true. */
  isComplete?(text: string): boolean;
}

/** A labelled text input bound to one field of a react-hook-form form. */
export function TextField<Values extends FieldValues, Output>({
  form,
  name,
  hint,
  errorValues,
  nextName,
  isComplete,
  onChangeText,
  ...props
}: TextFieldProps<Values, Output>) {
  const {field, fieldState} = useController({control: form.control, name});
  return (
    <Field
      label={props.label}
      hint={hint}
      error={describeFieldError(fieldState.error, errorValues)}>
      <Input
        ref={field.ref}
        value={field.value ?? ''}
        isInvalid={fieldState.invalid}
        // An untouched empty field shows no error on blur, which would move the layout under a tap.
        onBlur={() => field.value && field.onBlur()}
        onChangeText={text => {
          field.onChange(text);
          onChangeText?.(text);
          if (isComplete?.(text)) field.onBlur();
        }}
        {...(nextName && {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => form.setFocus(nextName),
        })}
        {...props}
      />
    </Field>
  );
}
