import {Sheet} from '@components/ui';

import {SubmitFooter} from './FormScreen';
import {OtpField, otpFormSchema} from './OtpField';
import {ResendOtpButton} from './ResendOtpButton';
import {useFormSubmit, useSchemaForm} from './useSchemaForm';

interface OwnOtpSheetProps {
  title: string;
  confirmTitle: string;
  mobile: string;
  /** A rejection is shown in the sheet. On success, the caller unmounts the sheet. */
  onConfirm(otp: string): Promise<unknown>;
  onResend(): Promise<unknown>;
  onClose(): void;
}

/** Takes an OTP that has been sent to the user's own `mobile`. */
export function OwnOtpSheet({
  title,
  confirmTitle,
  mobile,
  onConfirm,
  onResend,
  onClose,
}: OwnOtpSheetProps) {
  const form = useSchemaForm(otpFormSchema, {otp: ''});
  const submission = useFormSubmit(form, ({otp}) => onConfirm(otp));
  return (
    <Sheet
      title={title}
      size="full"
      isDismissible={!submission.isSubmitting}
      onClose={onClose}>
      <OtpField
        form={form}
        mobile={mobile}
        recipient="user"
        onSubmitEditing={submission.submit}
      />
      <SubmitFooter submission={submission} submitTitle={confirmTitle} />
      <ResendOtpButton onResend={onResend} />
    </Sheet>
  );
}
