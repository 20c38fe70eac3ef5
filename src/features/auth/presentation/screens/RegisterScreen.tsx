import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';

import {signInWithPassword} from '@api/sign-in';
import {useCall} from '@api/useCall';
import {TextField} from '@components/form';
import {MessageCard} from '@components/ui';
import {CALLS} from '@contract';
import {
  AgentDetailsFields,
  EMPTY_AGENT_DETAILS,
} from '@shared/forms/AgentDetailsFields';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
import {FormScreen} from '@shared/forms/FormScreen';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import {AppScreen} from '@shared/layout/AppScreen';
import type {RouteProps} from '@shared/routes';

export function RegisterScreen({navigation}: RouteProps<'Register'>) {
  const {t} = useTranslation();
  const register = useCall('register');
  const form = useSchemaForm(CALLS.register.input, {
    ...EMPTY_AGENT_DETAILS,
    password: '',
    referral_code: '',
  });
  const submission = useFormSubmit(form, async values => {
    await register.mutateAsync(values);
    await signInWithPassword(values.mobile, values.password);
  });

  // The account exists, but the automatic sign-in failed.
  if (register.isSuccess && submission.error) {
    return (
      <AppScreen title={t('auth.registerTitle')}>
        <MessageCard
          icon={CircleCheck}
          tone="success"
          title={t('auth.registeredTitle')}
          message={t('auth.registeredMessage')}
          action={{title: t('auth.signIn'), onPress: navigation.goBack}}
        />
      </AppScreen>
    );
  }

  return (
    <FormScreen
      title={t('auth.registerTitle')}
      submission={submission}
      submitTitle={t('auth.register')}>
      <AgentDetailsFields form={form} />
      <TextField
        form={form}
        name="password"
        nextName="referral_code"
        kind="password"
        autoComplete="new-password"
        label={t('common.fields.password')}
        hint={t('common.fields.passwordHint')}
      />
      <TextField
        form={form}
        name="referral_code"
        kind="code"
        label={t('auth.referralCode')}
        onSubmitEditing={submission.submit}
      />
      <DiscardGuard hasUnsavedText={form.formState.isDirty} />
    </FormScreen>
  );
}
