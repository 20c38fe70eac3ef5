import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {TextField} from '@components/form';
import {Button, Sheet} from '@components/ui';
import {otpSchema} from '@contract';
import {ResendOtpButton} from '@shared/forms/ResendOtpButton';
import {useSchemaForm} from '@shared/forms/useSchemaForm';

const otpFormSchema = z.object({otp: otpSchema});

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
  const form = useSchemaForm(otpFormSchema, {otp: ''});
  return (
    <Sheet size="full" title={t('transfer.otpTitle')} onClose={onClose}>
      <TextField
        form={form}
        name="otp"
        kind="digits"
        label={t('common.otp.label')}
        hint={t('common.otp.sentTo', {mobile})}
      />
      <Button
        title={t('transfer.useOtp')}
        onPress={form.handleSubmit(({otp}) => onSubmit(otp))}
      />
      <ResendOtpButton onResend={onResend} />
    </Sheet>
  );
}
