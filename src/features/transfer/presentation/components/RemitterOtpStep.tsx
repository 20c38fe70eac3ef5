import UserPlus from 'lucide-react-native/icons/user-plus';
import {useTranslation} from 'react-i18next';

import {useCall} from '@api/useCall';
import {MessageCard} from '@components/ui';
import {ErrorBanner} from '@shared/errors/ErrorBanner';

import {RemitterForm, type RemitterFormProps} from './RemitterForm';

/** For a remitter who has not given an OTP at this shop. The SMS waits for a tap, as the number may be mistyped. */
export function RemitterOtpStep(props: RemitterFormProps) {
  const {t} = useTranslation();
  const otpRequest = useCall('sendRemitterOtp');
  if (otpRequest.isSuccess) return <RemitterForm {...props} />;

  const textKey = props.isNew ? 'newSender' : 'firstVisit';
  return (
    <>
      <MessageCard
        icon={UserPlus}
        tone="primary"
        title={t(`transfer.${textKey}Title`)}
        message={t(`transfer.${textKey}Message`)}
        action={{
          title: t('transfer.sendOtp'),
          variant: 'primary',
          loading: otpRequest.isPending,
          onPress: () => otpRequest.mutate({mobile: props.mobile}),
        }}
      />
      <ErrorBanner error={otpRequest.error} />
    </>
  );
}
