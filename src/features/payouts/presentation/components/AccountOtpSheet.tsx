import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {Card, DetailRows, Sheet, Text} from '@components/ui';
import {type CallResult, type ParsedInput} from '@contract';
import {useProfile} from '@providers/profile.context';
import {SubmitFooter} from '@shared/forms/FormScreen';
import {OtpField, otpFormSchema} from '@shared/forms/OtpField';
import {ResendOtpButton} from '@shared/forms/ResendOtpButton';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';

export type VerifiedAccount = ParsedInput<'verifyPayoutAccount'> &
  CallResult<'verifyPayoutAccount'>;

interface AccountOtpSheetProps {
  account: VerifiedAccount;
  onSaved(): Promise<void>;
  onClose(): void;
}

/** Shows the name that the bank holds, and saves the account with the OTP. */
export function AccountOtpSheet({
  account,
  onSaved,
  onClose,
}: AccountOtpSheetProps) {
  const {t} = useTranslation();
  const {mobile} = useProfile();
  const {account_no, ifsc, holder_name, bank_name, is_declared_own} = account;
  const form = useSchemaForm(otpFormSchema, {otp: ''});
  const submission = useFormSubmit(form, async ({otp}) => {
    await callFunction('savePayoutAccount', {
      account_no,
      ifsc,
      holder_name,
      otp,
    });
    await onSaved();
  });
  return (
    <Sheet
      size="full"
      title={t('wallet.payout.otpTitle')}
      isDismissible={!submission.isSubmitting}
      onClose={onClose}>
      <Card>
        <DetailRows
          rows={[
            {label: t('wallet.holderName'), value: holder_name},
            {label: bank_name, value: account_no},
          ]}
        />
        {account.name_status === 'unconfirmed' && (
          <Text variant="small">
            {t('wallet.payout.queueReasons.name_unconfirmed')}
          </Text>
        )}
      </Card>
      <OtpField form={form} mobile={mobile} recipient="user" />
      <SubmitFooter
        submission={submission}
        submitTitle={t('wallet.payout.saveAccount')}
      />
      <ResendOtpButton
        onResend={() =>
          callFunction('verifyPayoutAccount', {
            account_no,
            ifsc,
            is_declared_own,
          })
        }
      />
    </Sheet>
  );
}
