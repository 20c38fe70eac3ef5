import {useTranslation} from 'react-i18next';

import {Button, Sheet} from '@components/ui';
import {OtpField, partnerOtpFormSchema} from '@shared/forms/OtpField';
import {ResendOtpButton} from '@shared/forms/ResendOtpButton';
import {useSchemaForm} from '@shared/forms/useSchemaForm';

interface TransferOtpSheetProps {
  mobile: string;
  onSubmit(otp: string): void;
  onResend(): Promise<unknown>;
  onClose(): void;
}

/** Shown before the PIN, only if the partner declares `transfer_otp`. */
export function TransferOtpSheet({
  mobile,
  onSubmit,
  onResend,
  onClose,
}: TransferOtpSheetProps) {
  const {t} = useTranslation();
  const form = useSchemaForm(partnerOtpFormSchema, {otp: ''});
  return (
    <Sheet size="full" title={t('transfer.otpTitle')} onClose={onClose}>
      <OtpField form={form} mobile={mobile} recipient="customer" />
      <Button
        title={t('transfer.useOtp')}
        onPress={form.handleSubmit(({otp}) => onSubmit(otp))}
      />
      <ResendOtpButton onResend={onResend} />
    </Sheet>
  );
}
