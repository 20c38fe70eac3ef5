import {useTranslation} from 'react-i18next';

import {Banner, Button, Sheet, Text} from '@components/ui';
import {formatRupees} from '@contract';
import {ReaderError} from '@services/card-reader/reader-session';
import {BluetoothErrorBanner} from '@shared/bluetooth/BluetoothErrorBanner';
import {CheckoutSheet} from '@shared/checkout/CheckoutSheet';
import type {CheckoutIntent} from '@shared/checkout/intent';
import {useRequestOrigin} from '@shared/checkout/useRequestOrigin';

import {sendWithdrawal} from '../../data/send-withdrawal';
import {type CardEntryOptions, useCardEntry} from '../hooks/useCardEntry';
import {ReaderPromptView} from './ReaderPromptView';

interface CardWithdrawalSheetProps extends CardEntryOptions {
  onRetry(): void;
  onPairAnother(): void;
  onClose(): void;
}

/** One attempt at a withdrawal: the reader's prompts, then checkout. */
export function CardWithdrawalSheet({
  onRetry,
  onPairAnother,
  onClose,
  ...options
}: CardWithdrawalSheetProps) {
  const {t} = useTranslation();
  const sendWithOrigin = useRequestOrigin();
  const entry = useCardEntry(options);
  const {amountPaise} = options;

  if (entry.status === 'read') {
    const {card, session} = entry;
    const intent: CheckoutIntent = {
      service: 'matm',
      amountPaise,
      customerNumber: card.masked_number,
      send: ({client_ref}) =>
        sendWithOrigin(origin =>
          sendWithdrawal(session, {
            ...origin,
            client_ref,
            amount_paise: amountPaise,
            card,
          }),
        ),
    };
    return <CheckoutSheet intent={intent} onClose={onClose} />;
  }

  if (entry.status === 'waiting') {
    return (
      <Sheet
        title={t('microAtm.withdrawalOf', {amount: formatRupees(amountPaise)})}
        isDismissible={false}
        onClose={onClose}>
        <ReaderPromptView prompt={entry.prompt} />
        <Button
          variant="secondary"
          title={t('common.cancel')}
          onPress={onClose}
        />
      </Sheet>
    );
  }

  const {error} = entry;
  return (
    <Sheet title={t('microAtm.stoppedTitle')} onClose={onClose}>
      {error instanceof ReaderError ? (
        <Banner
          tone="danger"
          message={t(`microAtm.problems.${error.problem}`)}
        />
      ) : (
        <BluetoothErrorBanner
          kind="reader"
          error={error}
          onPairAnother={onPairAnother}
        />
      )}
      <Text tone="neutral">{t('microAtm.nothingTaken')}</Text>
      <Button title={t('common.retry')} onPress={onRetry} />
    </Sheet>
  );
}
