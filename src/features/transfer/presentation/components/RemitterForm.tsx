import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {getRefusalDetails} from '@api/errors';
import {refreshCallQuery} from '@api/useCall';
import {TextField} from '@components/form';
import {Banner} from '@components/ui';
import type {PartnerSteps} from '@contract';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
import {SubmitFooter} from '@shared/forms/FormScreen';
import {OtpField} from '@shared/forms/OtpField';
import {ResendOtpButton} from '@shared/forms/ResendOtpButton';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';

import {
  EMPTY_ID_DOCUMENT,
  getEmptyRemitterForm,
  remitterFormSchema,
} from '../../domain/remitter-form';
import {IdDocumentFields} from './IdDocumentFields';

export interface RemitterFormProps {
  mobile: string;
  isNew: boolean;
  /** Whether the new remitter replaces the mobile's previous holder. */
  isNewHolder: boolean;
  steps: PartnerSteps;
  onVerified?(): void;
}

/** Takes the remitter's OTP, and the details of a new remitter. */
export function RemitterForm({
  mobile,
  isNew,
  isNewHolder,
  steps,
  onVerified,
}: RemitterFormProps) {
  const {t} = useTranslation();
  const form = useSchemaForm(
    remitterFormSchema,
    getEmptyRemitterForm({
      needsName: isNew,
      needsIdDocument: isNew && steps.remitter_id_document,
    }),
  );
  const needsIdDocument = form.watch('id_document') !== undefined;
  const [isIdNewlyRequired, setIsIdNewlyRequired] = useState(false);
  const submission = useFormSubmit(form, async values => {
    try {
      await callFunction('verifyRemitter', {
        ...values,
        mobile,
        is_new_holder: isNewHolder,
      });
    } catch (error) {
      if (getRefusalDetails(error)?.code !== 'id_document_required')
        throw error;
      form.setValue('id_document', EMPTY_ID_DOCUMENT);
      setIsIdNewlyRequired(true);
      return;
    } finally {
      // Also after an error, because a call whose reply was lost may have succeeded.
      await refreshCallQuery('lookUpRemitter');
    }
    onVerified?.();
  });

  return (
    <>
      {isNew && (
        <TextField
          autoFocus
          form={form}
          name="name"
          kind="name"
          label={t('transfer.senderName')}
          nextName={needsIdDocument ? 'id_document.number' : 'otp'}
        />
      )}
      {isIdNewlyRequired && (
        <Banner tone="pending" message={t('invalid.id_document_required')} />
      )}
      {needsIdDocument && <IdDocumentFields form={form} />}
      <OtpField
        autoFocus={!isNew}
        form={form}
        mobile={mobile}
        recipient="customer"
        onSubmitEditing={submission.submit}
      />
      <SubmitFooter
        submission={submission}
        submitTitle={t(isNew ? 'transfer.register' : 'transfer.verify')}
      />
      <ResendOtpButton
        onResend={() => callFunction('sendRemitterOtp', {mobile})}
      />
      <DiscardGuard hasUnsavedText={form.formState.isDirty} />
    </>
  );
}
