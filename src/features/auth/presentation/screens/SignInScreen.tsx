import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';

import {getRefusalDetails} from '@api/errors';
import {signInWithPassword} from '@api/sign-in';
import {TextField} from '@components/form';
import {Button, SheetHost} from '@components/ui';
import {currentPasswordSchema, LANGUAGES, mobileSchema} from '@contract';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import {LanguageSheet} from '@shared/languages/LanguageSheet';
import {LanguageTrigger} from '@shared/languages/LanguageTrigger';
import type {RouteProps} from '@shared/routes';
import {setLanguage, useLanguage} from '@store/preferences.store';

import {BrandedScreen} from '../components/BrandedScreen';
import {SignOutNotice} from '../components/SignOutNotice';
import {SupportLink} from '../components/SupportLink';

function createSignInSchema() {
  return z.object({mobile: mobileSchema, password: currentPasswordSchema});
}

export function SignInScreen({navigation}: RouteProps<'SignIn'>) {
  const {t} = useTranslation();
  const language = useLanguage();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const form = useSchemaForm(createSignInSchema, {mobile: '', password: ''});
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
    <>
      <BrandedScreen
        headerAction={
          <LanguageTrigger
            label={t('common.language')}
            value={language}
            onPress={() => setIsChoosingLanguage(true)}
          />
        }
        links={
          <>
            <Button
              variant="link"
              title={t('auth.newAgent')}
              onPress={() => navigation.navigate('Register')}
            />
            <SupportLink />
          </>
        }>
        {!error && <SignOutNotice />}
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
        <View className="-my-2 flex-row flex-wrap justify-around gap-x-3">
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
      {isChoosingLanguage && (
        <SheetHost>
          <LanguageSheet
            title={t('common.language')}
            languages={LANGUAGES}
            value={language}
            onSelect={setLanguage}
            onClose={() => setIsChoosingLanguage(false)}
          />
        </SheetHost>
      )}
    </>
  );
}
