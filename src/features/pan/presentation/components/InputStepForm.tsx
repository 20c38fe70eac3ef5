import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, Text} from '@components/ui';
import type {PanKind} from '@contract';
import {useSchemaForm} from '@shared/forms/useSchemaForm';

import {
  getStepSchema,
  type InputStep,
  type PanFormValues,
} from '../../domain/pan-form';
import {AddressFields} from './AddressFields';
import {ContactFields} from './ContactFields';
import {CorrectionFields} from './CorrectionFields';
import {DocumentFields} from './DocumentFields';
import {IdentityFields} from './IdentityFields';
import {StepScreen} from './StepScreen';

const STEP_FIELDS = {
  correction: CorrectionFields,
  identity: IdentityFields,
  contact: ContactFields,
  address: AddressFields,
  documents: DocumentFields,
};

interface InputStepFormProps {
  kind: PanKind;
  step: InputStep;
  initialValues: PanFormValues;
  /** Receives the values of all steps. */
  onChange(values: PanFormValues): void;
  onComplete(): void;
}

/** Validates one step. Mount it with `key={step}`. */
export function InputStepForm({
  kind,
  step,
  initialValues,
  onChange,
  onComplete,
}: InputStepFormProps) {
  const {t} = useTranslation();
  const form = useSchemaForm(getStepSchema(kind, step), initialValues);
  const {subscribe} = form;
  const {isSubmitted, errors} = form.formState;
  const StepFields = STEP_FIELDS[step];

  const reportChange = useEffectEvent(onChange);
  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({values}) => reportChange(values),
      }),
    [subscribe],
  );

  const footer = (
    <>
      {isSubmitted && Object.keys(errors).length > 0 && (
        <Text variant="small" tone="danger">
          {t('pan.stepIncomplete')}
        </Text>
      )}
      <Button
        title={t('common.continue')}
        onPress={form.handleSubmit(onComplete)}
      />
    </>
  );
  return (
    <StepScreen kind={kind} step={step} footer={footer}>
      <StepFields form={form} kind={kind} />
    </StepScreen>
  );
}
