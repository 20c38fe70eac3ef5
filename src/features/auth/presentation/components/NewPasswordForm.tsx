import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {callFunction} from '@api/call';
import {resetPassword} from '@api/change-secret';
import {TextField} from '@components/form';
import {otpSchema, panSchema, passwordSchema, pinSchema} from '@contract';
import {FormScreen} from '@shared/forms/FormScreen';
import {OtpField} from '@shared/forms/OtpField';
import {ResendOtpButton} from '@shared/forms/ResendOtpButton';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import {useAppNavigation} from '@shared/routes';

import {SupportLink} from './SupportLink';

interface NewPasswordFormProps {
  title: string;
  mobile: string;
  needsPin: boolean;
  needsPan: boolean;
}

export function NewPasswordForm({
  title,
  mobile,
  needsPin,
  needsPan,
}: NewPasswordFormProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const schema = z.object({
    otp: otpSchema,
    pin: needsPin ? pinSchema : z.string().transform(() => null),
    pan: needsPan ? panSchema : z.string().transform(() => null),
    new_password: passwordSchema,
  });
  const form = useSchemaForm(schema, {
    otp: '',
    pin: '',
    pan: '',
    new_password: '',
  });
  const submission = useFormSubmit(form, async values => {
    const isSignedIn = await resetPassword({...values, mobile});
    // The OTP is used up, so a failed sign-in is retried from Sign in.
    if (!isSignedIn) navigation.popToTop();
  });
  return (
    <FormScreen
      title={title}
      submission={submission}
      submitTitle={t('profile.recovery.setPassword')}>
      <OtpField
        form={form}
        nextName={(needsPin && 'pin') || (needsPan && 'pan') || 'new_password'}
        mobile={mobile}
        recipient="user"
      />
      {needsPan && (
        <TextField
          form={form}
          name="pan"
          nextName="new_password"
          kind="code"
          label={t('common.fields.pan')}
          hint={t('imports.firstSignInPanHint')}
        />
      )}
      {needsPin && (
        <TextField
          form={form}
          name="pin"
          nextName="new_password"
          kind="pin"
          label={t('profile.currentPin')}
        />
      )}
      <TextField
        form={form}
        name="new_password"
        kind="password"
        autoComplete="new-password"
        label={t('profile.newPassword')}
        hint={t('common.fields.passwordHint')}
      />
      <ResendOtpButton
        onResend={() => callFunction('sendPasswordOtp', {mobile})}
      />
      <SupportLink />
    </FormScreen>
  );
}
