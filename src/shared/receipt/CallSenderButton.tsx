import {useMutation} from '@tanstack/react-query';
import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useCall} from '@api/useCall';
import {Banner, Button} from '@components/ui';
import type {Transaction} from '@contract';
import {useDevices} from '@providers/devices.context';
import {useProfile} from '@providers/profile.context';
import {ErrorBanner} from '@shared/errors/ErrorBanner';

function DialButton({transactionId}: {transactionId: string}) {
  const {t} = useTranslation();
  const {openUrl} = useDevices();
  const lookup = useCall('getRemitterMobile');
  const dialer = useMutation({
    mutationFn: ({mobile}: {mobile: string}) => openUrl(`tel:+91${mobile}`),
  });

  const callSender = () => {
    if (lookup.data) dialer.mutate(lookup.data);
    else
      lookup.mutate(
        {transaction_id: transactionId},
        {onSuccess: remitter => dialer.mutate(remitter)},
      );
  };

  return (
    <View className="gap-2">
      <Button
        variant="secondary"
        icon={Phone}
        title={t('transactions.callSender')}
        loading={lookup.isPending}
        onPress={callSender}
      />
      <ErrorBanner error={lookup.error} />
      {dialer.isError && (
        <Banner
          tone="pending"
          message={t('transactions.noDialer', {
            mobile: dialer.variables.mobile,
          })}
        />
      )}
    </View>
  );
}

/** Opens the dialer with the sender's mobile. It renders only for the signed-in agent's own transfer. */
export function CallSenderButton({transaction}: {transaction: Transaction}) {
  const isOwn = useProfile().id === transaction.user_id;
  if (!isOwn || !transaction.allowance) return null;
  // The key stops a recycled row from dialling another transfer's sender.
  return <DialButton key={transaction.id} transactionId={transaction.id} />;
}
