import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';

import {getRefusalDetails} from '@api/errors';
import {signInWithPassword} from '@api/sign-in';
import {TextField} from '@components/form';
import {Banner, Button} from '@components/ui';
import {currentPasswordSchema, mobileSchema} from '@contract';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {LanguageTabs} from '@shared/forms/LanguageTabs';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import type {RouteProps} from '@shared/routes';
import {useSessionStore} from '@store/session.store';

import {BrandedScreen} from '../components/BrandedScreen';

const signInSchema = z.object({
  mobile: mobileSchema,
  password: currentPasswordSchema,
});

const SIGN_OUT_MESSAGE_KEYS = {
  session_ended: 'refusals.session_ended',
  account_disabled: 'refusals.account_disabled',
  account_deleted: 'profile.deletion.deleted',
} as const;

export function SignInScreen({navigation}: RouteProps<'SignIn'>) {
  const {t} = useTranslation();
  const signOutReason = useSessionStore(state => state.signOutReason);
  const form = useSchemaForm(signInSchema, {mobile: '', password: ''});
  const {submit, error, isSubmitting} = useFormSubmit(
    form,
    ({mobile, password}) => signInWithPassword(mobile, password),
  );
  const openPasswordReset = (isFirstSignIn: boolean) =>
    navigation.navigate('ResetPassword', {
      mobile: form.getValues('mobile'),
      isFirstSignIn,
    });

  return (
    <BrandedScreen
      links={
        <>
          <Button
            variant="link"
            title={t('auth.newAgent')}
            onPress={() => navigation.navigate('Register')}
          />
          <View className="w-52 self-center pt-2">
            <LanguageTabs />
          </View>
        </>
      }>
      {signOutReason && !error && (
        <Banner
          tone="pending"
          message={t(SIGN_OUT_MESSAGE_KEYS[signOutReason])}
        />
      )}
      <TextField
        form={form}
        name="mobile"
        nextName="password"
        kind="mobile"
        autoComplete="username"
        label={t('common.fields.mobile')}
      />
      <TextField
        form={form}
        name="password"
        kind="password"
        autoComplete="current-password"
        label={t('common.fields.password')}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <ErrorBanner
        error={error}
        onRetry={getRefusalDetails(error) ? undefined : submit}
      />
      <Button
        title={t('auth.signIn')}
        loading={isSubmitting}
        onPress={submit}
      />
      <View className="-my-2 flex-row justify-between gap-3">
        <Button
          variant="link"
          className="shrink"
          title={t('profile.recovery.forgotPassword')}
          onPress={() => openPasswordReset(false)}
        />
        <Button
          variant="link"
          className="shrink"
          title={t('profile.recovery.firstSignIn')}
          onPress={() => openPasswordReset(true)}
        />
      </View>
    </BrandedScreen>
  );
}
