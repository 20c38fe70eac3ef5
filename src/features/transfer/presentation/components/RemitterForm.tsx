import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {refreshCallQuery} from '@api/useCall';
import {TextField} from '@components/form';
import type {PartnerSteps} from '@contract';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
import {SubmitFooter} from '@shared/forms/FormScreen';
import {OtpField} from '@shared/forms/OtpField';
import {ResendOtpButton} from '@shared/forms/ResendOtpButton';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';

import {
  getEmptyRemitterForm,
  remitterFormSchema,
} from '../../domain/remitter-form';
import {IdDocumentFields} from './IdDocumentFields';

export interface RemitterFormProps {
  mobile: string;
  isNew: boolean;
  steps: PartnerSteps;
}

/** Takes the remitter's OTP, and the details of a new remitter. */
export function RemitterForm({mobile, isNew, steps}: RemitterFormProps) {
  const {t} = useTranslation();
  const needsIdDocument = isNew && steps.remitter_id_document;
  const form = useSchemaForm(
    remitterFormSchema,
    getEmptyRemitterForm({needsName: isNew, needsIdDocument}),
  );
  // The look-up also reloads after an error, because a call whose reply was lost may have succeeded.
  const submission = useFormSubmit(form, values =>
    callFunction('verifyRemitter', {...values, mobile}).finally(() =>
      refreshCallQuery('lookUpRemitter'),
    ),
  );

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
