import UserPlus from 'lucide-react-native/icons/user-plus';
import {useTranslation} from 'react-i18next';

import {useCall} from '@api/useCall';
import {MessageCard} from '@components/ui';
import {ErrorBanner} from '@shared/errors/ErrorBanner';

import {RemitterForm, type RemitterFormProps} from './RemitterForm';

export type OtpCause = 'newSender' | 'firstVisit' | 'lapsed' | 'newHolder';

interface RemitterOtpStepProps extends Omit<RemitterFormProps, 'isNewHolder'> {
  cause: OtpCause;
}

/** For a remitter who must give an OTP at this shop. The SMS waits for a tap, as the number may be mistyped. */
export function RemitterOtpStep({cause, ...props}: RemitterOtpStepProps) {
  const {t} = useTranslation();
  const otpRequest = useCall('sendRemitterOtp');
  if (otpRequest.isSuccess)
    return <RemitterForm {...props} isNewHolder={cause === 'newHolder'} />;

  return (
    <>
      <MessageCard
        icon={UserPlus}
        tone="primary"
        title={t(`transfer.${cause}Title`)}
        message={t(`transfer.${cause}Message`)}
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
