import {useTranslation} from 'react-i18next';

import {TextField} from '@components/form';
import {Banner, Button, Sheet} from '@components/ui';
import type {Biometric} from '@contract';
import type {ScannerFailure} from '@services/fingerprint/scanner-problems';
import {partnerOtpFormSchema} from '@shared/forms/OtpField';
import {ResendOtpButton} from '@shared/forms/ResendOtpButton';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import {BIOMETRIC_ICONS} from '@shared/scanner/biometric-icons';
import {describeScannerFailure} from '@shared/scanner/describe-scanner-failure';

interface CustomerOtpSheetProps {
  biometric: Biometric;
  scannerFailure: ScannerFailure | null;
  onScan(otp: string): Promise<void>;
  onResend(): Promise<void>;
  onClose(): void;
}

/** Takes the customer's OTP before the scan, because the scanner encrypts the two together. */
export function CustomerOtpSheet({
  biometric,
  scannerFailure,
  onScan,
  onResend,
  onClose,
}: CustomerOtpSheetProps) {
  const {t} = useTranslation();
  const form = useSchemaForm(partnerOtpFormSchema, {otp: ''});
  const {submit, isSubmitting} = useFormSubmit(form, ({otp}) => onScan(otp));
  return (
    <Sheet size="full" title={t('aeps.otpTitle')} onClose={onClose}>
      <TextField
        form={form}
        name="otp"
        kind="digits"
        label={t('common.otp.label')}
        hint={t('aeps.otpHint')}
      />
      {scannerFailure && (
        <Banner
          tone="danger"
          message={describeScannerFailure(scannerFailure)}
        />
      )}
      <Button
        icon={BIOMETRIC_ICONS[biometric]}
        title={t(`aeps.${biometric}.scan`)}
        loading={isSubmitting}
        onPress={submit}
      />
      <ResendOtpButton onResend={() => onResend().then(() => form.reset())} />
    </Sheet>
  );
}
