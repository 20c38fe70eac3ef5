import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {useCall} from '@api/useCall';
import {Button} from '@components/ui';
import {addToSavedHistory} from '@shared/activity/saved-history.store';
import {updateLiveTransaction} from '@shared/activity/useActivity';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {PartnerOtpSheet} from '@shared/forms/PartnerOtpSheet';

/** Releases the refund of a transfer with `awaits_refund_otp`. */
export function RefundOtpButton({transactionId}: {transactionId: string}) {
  const {t} = useTranslation();
  const input = {transaction_id: transactionId};
  const firstOtp = useCall('sendRefundOtp');
  const [sentOtp, setSentOtp] = useState<{otp_reference: string} | null>(null);

  return (
    <>
      <Button
        title={t('partnerSteps.refund.sendOtp')}
        loading={firstOtp.isPending}
        onPress={() =>
          firstOtp.mutate(input, {onSuccess: result => setSentOtp(result)})
        }
      />
      <ErrorBanner error={firstOtp.error} />
      {sentOtp && (
        <PartnerOtpSheet
          title={t('partnerSteps.refund.otpTitle')}
          hint={t('partnerSteps.senderOtpHint')}
          onSubmit={async otp => {
            const reply = await callFunction('confirmRefund', {
              ...input,
              ...sentOtp,
              otp,
            });
            updateLiveTransaction(reply);
            addToSavedHistory(reply.transaction);
            setSentOtp(null);
          }}
          onResend={() => callFunction('sendRefundOtp', input).then(setSentOtp)}
          onClose={() => setSentOtp(null)}
        />
      )}
    </>
  );
}
