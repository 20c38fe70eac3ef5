import {useTranslation} from 'react-i18next';

import {useCall} from '@api/useCall';
import {TextField} from '@components/form';
import {Text} from '@components/ui';
import {CALLS} from '@contract';
import {FormScreen} from '@shared/forms/FormScreen';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import type {RouteProps} from '@shared/routes';

import {NewPasswordForm} from '../components/NewPasswordForm';
import {SupportLink} from '../components/SupportLink';

/** "Forgot password" and "First sign-in" differ in wording only; the server decides if a PIN is needed. */
export function ResetPasswordScreen({route}: RouteProps<'ResetPassword'>) {
  const {t} = useTranslation();
  const {mobile, isFirstSignIn} = route.params;
  const sendOtp = useCall('sendPasswordOtp');
  const form = useSchemaForm(CALLS.sendPasswordOtp.input, {mobile});
  const submission = useFormSubmit(form, sendOtp.mutateAsync);
  const title = t(
    isFirstSignIn
      ? 'profile.recovery.firstSignIn'
      : 'profile.recovery.forgotPassword',
  );

  if (sendOtp.isSuccess)
    return (
      <NewPasswordForm
        title={title}
        mobile={sendOtp.variables.mobile}
        needsPin={sendOtp.data.needs_pin}
        needsPan={sendOtp.data.needs_pan}
      />
    );
  return (
    <FormScreen
      title={title}
      submission={submission}
      submitTitle={t('profile.recovery.sendOtp')}>
      <Text tone="neutral">
        {t(
          isFirstSignIn
            ? 'profile.recovery.firstSignInIntro'
            : 'profile.recovery.passwordIntro',
        )}
      </Text>
      <TextField
        form={form}
        name="mobile"
        kind="mobile"
        label={t('common.fields.mobile')}
        onSubmitEditing={submission.submit}
      />
      <SupportLink />
    </FormScreen>
  );
}
