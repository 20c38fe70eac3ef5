import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {callFunction} from '@api/call';
import {changePin} from '@api/change-secret';
import {createPasswordProof} from '@api/password-proof';
import {TextField} from '@components/form';
import {Screen, Text} from '@components/ui';
import {currentPasswordSchema, otpSchema} from '@contract';
import {SubmitFooter} from '@shared/forms/FormScreen';
import {NewPinFields, newPinSchema} from '@shared/forms/NewPinFields';
import {OtpField} from '@shared/forms/OtpField';
import {ResendOtpButton} from '@shared/forms/ResendOtpButton';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import {useBackButton} from '@utils/useBackButton';

import {SupportLink} from '../components/SupportLink';

const passwordStepSchema = z.object({password: currentPasswordSchema});
const otpStepSchema = newPinSchema.safeExtend({otp: otpSchema});

async function sendPinOtp(password: string) {
  return callFunction('sendPinOtp', {
    password_proof: await createPasswordProof(password),
  });
}

function PasswordStep({
  onSubmit,
}: {
  onSubmit(password: string): Promise<unknown>;
}) {
  const {t} = useTranslation();
  const form = useSchemaForm(passwordStepSchema, {password: ''});
  const submission = useFormSubmit(form, ({password}) => onSubmit(password));
  return (
    <>
      <Text tone="neutral">{t('profile.recovery.pinIntro')}</Text>
      <TextField
        form={form}
        name="password"
        kind="password"
        label={t('common.fields.password')}
        onSubmitEditing={submission.submit}
      />
      <SubmitFooter
        submission={submission}
        submitTitle={t('profile.recovery.sendOtp')}
      />
    </>
  );
}

function OtpStep({mobile, password}: {mobile: string; password: string}) {
  const {t} = useTranslation();
  const form = useSchemaForm(otpStepSchema, {
    otp: '',
    new_pin: '',
    repeated_pin: '',
  });
  const submission = useFormSubmit(form, async ({otp, new_pin}) => {
    const password_proof = await createPasswordProof(password);
    await changePin(() =>
      callFunction('resetPin', {password_proof, otp, new_pin}),
    );
  });
  return (
    <>
      <OtpField
        form={form}
        nextName="new_pin"
        mobile={mobile}
        recipient="user"
      />
      <NewPinFields form={form} />
      <SubmitFooter
        submission={submission}
        submitTitle={t('profile.recovery.setPin')}
      />
      <ResendOtpButton onResend={() => sendPinOtp(password)} />
    </>
  );
}

/** Replaces a forgotten PIN, with the password and an SMS OTP. It is shown outside any navigator. */
export function ResetPinScreen({onBack}: {onBack(): void}) {
  const {t} = useTranslation();
  const sendOtp = useMutation({mutationFn: sendPinOtp});
  useBackButton(onBack);
  return (
    <Screen title={t('profile.recovery.forgotPin')} onBack={onBack}>
      {sendOtp.isSuccess ? (
        <OtpStep mobile={sendOtp.data.mobile} password={sendOtp.variables} />
      ) : (
        <PasswordStep onSubmit={sendOtp.mutateAsync} />
      )}
      <SupportLink />
    </Screen>
  );
}
