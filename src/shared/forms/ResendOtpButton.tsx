import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Text} from '@components/ui';
import {SECOND_MS} from '@contract';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {useNow} from '@utils/useNow';

const RESEND_DELAY_SECONDS = 30;

/** Offers a new OTP 30 seconds after the last one. Mount it when the first has been sent. */
export function ResendOtpButton({onResend}: {onResend(): Promise<unknown>}) {
  const {t} = useTranslation();
  const [sentAt, setSentAt] = useState(Date.now);
  const resend = useMutation({
    mutationFn: () => onResend(),
    onSuccess: () => setSentAt(Date.now()),
  });
  const elapsedSeconds = Math.max(
    0,
    Math.floor((useNow(SECOND_MS) - sentAt) / SECOND_MS),
  );
  const seconds = RESEND_DELAY_SECONDS - elapsedSeconds;
  if (seconds > 0)
    return (
      <View className="min-h-12 items-center justify-center">
        <Text tone="muted">{t('common.otp.resendIn', {seconds})}</Text>
      </View>
    );
  return (
    <>
      <Button
        variant="link"
        title={t('common.otp.resend')}
        loading={resend.isPending}
        onPress={resend.mutate}
      />
      <ErrorBanner error={resend.error} />
    </>
  );
}
