import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Card, Text} from '@components/ui';
import type {Transaction} from '@contract';
import {ActivityRow} from '@shared/activity/ActivityRow';
import {useSavedHistoryStore} from '@shared/activity/saved-history.store';
import {getCashInstruction} from '@shared/cash/cash-instruction';
import {describeCash} from '@shared/cash/describe-cash';
import {RefundOtpButton} from '@shared/cash/RefundOtpButton';
import {useCashActions} from '@shared/cash/useCashActions';
import {useCurrentTransaction} from '@shared/cash/useCurrentTransaction';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {useLanguage} from '@store/preferences.store';

/** It never shrinks, so an answer does not move the cards below it. */
export function UnfinishedCard({knownCopy}: {knownCopy: Transaction}) {
  const {t} = useTranslation();
  const [minHeight, setMinHeight] = useState(0);
  const savedCopy = useSavedHistoryStore(({transactions}) =>
    transactions.find(({id}) => id === knownCopy.id),
  );
  // The saved history is live, so only a transaction that is too old for it needs a listener.
  const transaction =
    useCurrentTransaction(
      savedCopy ? null : knownCopy.id,
      savedCopy ?? knownCopy,
    ).data ?? knownCopy;
  const {answers, undo, error} = useCashActions(transaction);
  const buttons = undo ? [undo, ...answers] : answers;
  return (
    <Card
      testID="unfinished-card"
      style={{minHeight}}
      onLayout={event =>
        setMinHeight(Math.floor(event.nativeEvent.layout.height))
      }>
      <Text
        aria-live="polite"
        variant="strong"
        tone={getCashInstruction(transaction)?.tone ?? 'neutral'}>
        {describeCash(transaction, t, useLanguage())}
      </Text>
      <ActivityRow transaction={transaction} />
      {buttons.length > 0 && (
        <View className="mt-auto flex-row flex-wrap gap-2">
          {buttons.map(button => (
            <Button
              key={button.title}
              className="flex-auto"
              variant={
                answers.length === 1 && button !== undo
                  ? 'primary'
                  : 'secondary'
              }
              {...button}
            />
          ))}
        </View>
      )}
      {transaction.awaits_refund_otp && (
        <RefundOtpButton transactionId={transaction.id} />
      )}
      <ErrorBanner error={error} />
    </Card>
  );
}
