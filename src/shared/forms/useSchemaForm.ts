import {useRef, useState} from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type {z} from 'zod';

import {getRefusalDetails} from '@api/errors';
import {TRANSLATED_ERROR_TYPE} from '@i18n/messages';
import {describeError} from '@shared/errors/describeError';

import {createSchemaResolver} from './createSchemaResolver';

/**
 * A form over `schema`. A field validates after its first blur, then on each change.
 * A function that returns the schema defers loading zod until then.
 */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input> | (() => z.ZodType<Output, Input>),
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  return useForm<Input, unknown, Output>({
    resolver: createSchemaResolver(() =>
      typeof schema === 'function' ? schema() : schema,
    ),
    defaultValues,
    mode: 'onTouched',
  });
}

/**
 * Runs `action` with the parsed values, one submission at a time. A refusal that
 * names one of the form's fields is shown at that field; any other error is returned.
 */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  action: (values: Output) => unknown,
) {
  const [error, setError] = useState<unknown>(null);
  const isRunningRef = useRef(false);

  const submitWith = async (submitAction: typeof action) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setError(null);
    try {
      await form.handleSubmit(values => submitAction(values))();
    } catch (submitError) {
      const field = getRefusalDetails(submitError)?.field as
        FieldPath<Input> | undefined;
      if (field && form.getValues(field) !== undefined) {
        form.setError(
          field,
          {type: TRANSLATED_ERROR_TYPE, message: describeError(submitError)},
          {shouldFocus: true},
        );
      } else {
        setError(submitError);
      }
    } finally {
      isRunningRef.current = false;
    }
  };
  return {
    submit: () => submitWith(action),
    /** Submits the form to another action. */
    submitWith,
    error,
    isSubmitting: form.formState.isSubmitting,
  };
}
