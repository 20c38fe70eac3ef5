import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useCall} from '@api/useCall';
import {Button, Text, TONES} from '@components/ui';
import {
  formatRupees,
  getTotalPaise,
  isOpenStatus,
  type Transaction,
} from '@contract';
import {updateLiveTransaction} from '@shared/activity/useActivity';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {getCashInstruction} from '@shared/receipt/cash-instruction';
import {useAcknowledgement} from '@shared/receipt/useAcknowledgement';
import {colors} from '@theme/tokens';

const ICONS = {
  primary: CircleCheck,
  success: CircleCheck,
  danger: CircleX,
  pending: Clock,
};

/** Tells the agent what to do with the cash, in a colour and size that read across a counter. */
export function OutcomeCard({transaction}: {transaction: Transaction}) {
  const {t} = useTranslation();
  const check = useCall('checkTransaction');
  const acknowledgement = useAcknowledgement(transaction);
  const {kind, tone} = getCashInstruction(transaction);
  const isOpen = isOpenStatus(transaction.status);
  const Icon = ICONS[tone];

  return (
    <>
      <View
        testID="outcome"
        aria-live="assertive"
        className="gap-3 rounded-3xl p-5"
        style={{backgroundColor: TONES[tone].color}}>
        <View className="items-center gap-1">
          <Icon size={36} color={colors.surface} />
          <Text
            role="heading"
            variant="hero"
            tone="white"
            className="text-center">
            {t(`receipt.instructions.${kind}.title`, {
              amount: formatRupees(getTotalPaise(transaction)),
            })}
          </Text>
          <Text tone="white" className="text-center">
            {t(`receipt.instructions.${kind}.message`)}
          </Text>
        </View>
        {isOpen && (
          <Button
            variant="secondary"
            title={t('receipt.checkNow')}
            loading={check.isPending}
            onPress={() =>
              check.mutate(
                {transaction_id: transaction.id},
                {onSuccess: updateLiveTransaction},
              )
            }
          />
        )}
        {isOpen && check.isSuccess && (
          <Text variant="small" tone="white" className="text-center">
            {t('receipt.stillPending')}
          </Text>
        )}
        {acknowledgement.action && (
          <Button variant="secondary" {...acknowledgement.action} />
        )}
      </View>
      <ErrorBanner error={(isOpen && check.error) || acknowledgement.error} />
    </>
  );
}
