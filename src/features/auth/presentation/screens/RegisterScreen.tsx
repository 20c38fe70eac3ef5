import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {getRefusalDetails} from '@api/errors';
import {signInWithPassword} from '@api/sign-in';
import {useCall} from '@api/useCall';
import {TextField} from '@components/form';
import {Banner, MessageCard} from '@components/ui';
import {CALLS, mobileSchema, type ParsedInput} from '@contract';
import {
  AgentDetailsFields,
  EMPTY_AGENT_DETAILS,
} from '@shared/forms/AgentDetailsFields';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
import {FormScreen} from '@shared/forms/FormScreen';
import {OwnOtpSheet} from '@shared/forms/OwnOtpSheet';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import {AppScreen} from '@shared/layout/AppScreen';
import type {RouteProps} from '@shared/routes';

import {SupportLink} from '../components/SupportLink';

export function RegisterScreen({navigation}: RouteProps<'Register'>) {
  const {t} = useTranslation();
  const register = useCall('register');
  const form = useSchemaForm(CALLS.register.input, {
    ...EMPTY_AGENT_DETAILS,
    password: '',
    referral_code: '',
  });
  const registerAndSignIn = async (values: ParsedInput<'register'>) => {
    await register.mutateAsync(values);
    await signInWithPassword(values.mobile, values.password);
  };
  const submission = useFormSubmit(form, registerAndSignIn);

  const [claim, setClaim] = useState<ParsedInput<'register'> | null>(null);
  const startClaim = async (values: ParsedInput<'register'>) => {
    await callFunction('sendClaimOtp', {mobile: values.mobile});
    setClaim(values);
  };
  const isMobileTaken =
    getRefusalDetails(register.error)?.reason === 'mobile_taken' &&
    register.variables?.mobile ===
      mobileSchema.safeParse(form.watch('mobile')).data;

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
      <AgentDetailsFields
        form={form}
        mobileNotice={
          isMobileTaken && (
            <Banner
              tone="primary"
              title={t('identity.claim.title')}
              message={t('identity.claim.message')}
              actions={[
                {
                  title: t('identity.claim.start'),
                  onPress: () => submission.submitWith(startClaim),
                },
              ]}
            />
          )
        }
      />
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
      <SupportLink />
      {claim && (
        <OwnOtpSheet
          title={t('identity.mobile.title')}
          confirmTitle={t('auth.register')}
          mobile={claim.mobile}
          onConfirm={otp => registerAndSignIn({...claim, otp})}
          onResend={() => startClaim(claim)}
          onClose={() => setClaim(null)}
        />
      )}
      <DiscardGuard hasUnsavedText={form.formState.isDirty} />
    </FormScreen>
  );
}
