import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {renewSession} from '@api/sign-in';
import {useCall} from '@api/useCall';
import {TextField} from '@components/form';
import {MessageCard, Text} from '@components/ui';
import {CALLS, isMobileProvisional} from '@contract';
import {useProfile} from '@providers/profile.context';
import {FormScreen} from '@shared/forms/FormScreen';
import {OwnOtpSheet} from '@shared/forms/OwnOtpSheet';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import {AppScreen} from '@shared/layout/AppScreen';
import type {RouteProps} from '@shared/routes';

export function VerifyMobileScreen({navigation}: RouteProps<'VerifyMobile'>) {
  const {t} = useTranslation();
  const profile = useProfile();
  const sendOtp = useCall('sendMobileOtp');
  const form = useSchemaForm(CALLS.sendMobileOtp.input, {
    mobile: profile.mobile,
  });
  const submission = useFormSubmit(form, sendOtp.mutateAsync);
  const [verifiedMobile, setVerifiedMobile] = useState<string | null>(null);
  const canCorrect = isMobileProvisional(profile);

  const verifyMobile = async (mobile: string, otp: string) => {
    await renewSession(() => callFunction('verifyMobile', {mobile, otp}));
    setVerifiedMobile(mobile);
  };

  if (verifiedMobile)
    return (
      <AppScreen title={t('identity.mobile.title')}>
        <MessageCard
          icon={CircleCheck}
          tone="success"
          title={t('identity.mobile.verified')}
          message={t('identity.mobile.signInWith', {mobile: verifiedMobile})}
          action={{title: t('common.done'), onPress: navigation.goBack}}
        />
      </AppScreen>
    );

  return (
    <FormScreen
      title={t('identity.mobile.title')}
      submission={submission}
      submitTitle={t('profile.recovery.sendOtp')}>
      <Text tone="neutral">
        {canCorrect
          ? t('identity.mobile.correctionIntro')
          : t('identity.mobile.intro', {mobile: profile.mobile})}
      </Text>
      {canCorrect && (
        <TextField
          form={form}
          name="mobile"
          kind="mobile"
          label={t('common.fields.mobile')}
          onSubmitEditing={submission.submit}
        />
      )}
      {sendOtp.isSuccess && (
        <OwnOtpSheet
          title={t('identity.mobile.title')}
          confirmTitle={t('identity.mobile.verify')}
          mobile={sendOtp.variables.mobile}
          onConfirm={otp => verifyMobile(sendOtp.variables.mobile, otp)}
          onResend={() => callFunction('sendMobileOtp', sendOtp.variables)}
          onClose={sendOtp.reset}
        />
      )}
    </FormScreen>
  );
}
