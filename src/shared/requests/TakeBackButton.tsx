import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, ConfirmSheet} from '@components/ui';
import {ErrorBanner} from '@shared/errors/ErrorBanner';

interface TakeBackButtonProps {
  /** What happens to the money. */
  message: string;
  /** On success, the request's listener unmounts the button. */
  cancelRequest(): Promise<unknown>;
}

/** Cancels the agent's own request, after a confirmation. */
export function TakeBackButton({message, cancelRequest}: TakeBackButtonProps) {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancel = useMutation({mutationFn: () => cancelRequest()});
  return (
    <>
      <Button
        variant="link"
        title={t('wallet.topup.cancel')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('wallet.topup.cancelTitle')}
          message={message}
          confirm={{
            title: t('wallet.topup.cancelConfirm'),
            variant: 'danger',
            loading: cancel.isPending,
            onPress: () => cancel.mutate(),
          }}
          onClose={() => setIsConfirming(false)}>
          <ErrorBanner error={cancel.error} />
        </ConfirmSheet>
      )}
    </>
  );
}
