import {useTranslation} from 'react-i18next';

import {TextField} from '@components/form';
import {Sheet} from '@components/ui';

import {SubmitFooter} from './FormScreen';
import {partnerOtpFormSchema} from './OtpField';
import {ResendOtpButton} from './ResendOtpButton';
import {useFormSubmit, useSchemaForm} from './useSchemaForm';

interface PartnerOtpSheetProps {
  title: string;
  /** Says where the OTP was sent. */
  hint: string;
  onSubmit(otp: string): Promise<unknown>;
  onResend?(): Promise<unknown>;
  onClose(): void;
}

/** Takes an OTP that the partner has sent, and shows its verdict at the field. */
export function PartnerOtpSheet({
  title,
  hint,
  onSubmit,
  onResend,
  onClose,
}: PartnerOtpSheetProps) {
  const {t} = useTranslation();
  const form = useSchemaForm(partnerOtpFormSchema, {otp: ''});
  const submission = useFormSubmit(form, ({otp}) => onSubmit(otp));
  return (
    <Sheet
      size="full"
      title={title}
      isDismissible={!submission.isSubmitting}
      onClose={onClose}>
      <TextField
        form={form}
        name="otp"
        kind="digits"
        label={t('common.otp.label')}
        hint={hint}
        onSubmitEditing={submission.submit}
      />
      <SubmitFooter
        submission={submission}
        submitTitle={t('partnerSteps.confirmOtp')}
      />
      {onResend && (
        <ResendOtpButton onResend={() => onResend().then(() => form.reset())} />
      )}
    </Sheet>
  );
}
