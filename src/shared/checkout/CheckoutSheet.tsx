import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {Banner, Button, Sheet, Text} from '@components/ui';
import {formatRupees, type ReceiptRow} from '@contract';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {colors} from '@theme/tokens';

import {type CheckoutIntent, getIntentTotalPaise} from './intent';
import {LowBalanceNotice} from './LowBalanceNotice';
import {PinConfirmation} from './PinConfirmation';
import {useCheckout} from './useCheckout';
import {useMissingStep} from './useMissingStep';

const TITLE_KEYS = {
  duplicate: 'checkout.duplicateTitle',
  open_duplicate: 'checkout.openDuplicateTitle',
  unfinished_duplicate: 'cash.duplicateTitle',
  low_balance: 'checkout.lowBalanceTitle',
  sending: 'checkout.sendingTitle',
  slow: 'checkout.slowTitle',
  refused: 'checkout.refusedTitle',
  unknown: 'checkout.unknownTitle',
  not_received: 'checkout.notReceivedTitle',
  enquiry_lost: 'receipt.enquiry.missing.title',
} as const;

const DUPLICATE_MESSAGE_KEYS = {
  duplicate: 'checkout.duplicateMessage',
  open_duplicate: 'checkout.openDuplicateMessage',
  unfinished_duplicate: 'cash.duplicateMessage',
} as const;

function listSummaryRows(intent: CheckoutIntent, t: TFunction): ReceiptRow[] {
  const chargeRows = intent.chargePaise
    ? [
        {label: t('common.amount'), value: formatRupees(intent.amountPaise)},
        {
          label: intent.chargeLabel ?? t('checkout.charge'),
          value: formatRupees(intent.chargePaise),
        },
      ]
    : [];
  return [
    ...(intent.rows ?? []),
    ...chargeRows,
    {
      label: t('checkout.cashToCollect'),
      value: formatRupees(getIntentTotalPaise(intent)),
      isTotal: true,
    },
  ];
}

/**
 * The one money flow of every service. Mount it once per confirmed intent, beside
 * the `ServiceScreen`; it ends on the receipt.
 */
export function CheckoutSheet({
  intent,
  onClose,
}: {
  intent: CheckoutIntent;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const {step, shortfallPaise, submission, confirmDuplicate, close} =
    useCheckout(intent, onClose);
  useMissingStep(intent, submission, onClose);
  const isSending = submission.status === 'sending' || step === 'sending';

  return (
    <Sheet
      title={
        step === 'pin' ? t(`services.${intent.service}`) : t(TITLE_KEYS[step])
      }
      isDismissible={!isSending}
      onClose={close}>
      {(step === 'duplicate' ||
        step === 'open_duplicate' ||
        step === 'unfinished_duplicate') && (
        <>
          <Banner
            tone="pending"
            message={t(DUPLICATE_MESSAGE_KEYS[step], {
              amount: formatRupees(intent.amountPaise),
            })}
          />
          <Button title={t('checkout.duplicateDecline')} onPress={close} />
          <Button
            variant="secondary"
            title={t('checkout.duplicateConfirm')}
            onPress={confirmDuplicate}
          />
        </>
      )}
      {step === 'low_balance' && (
        <LowBalanceNotice
          shortfallPaise={shortfallPaise}
          error={submission.error}
          onLeave={close}
        />
      )}
      {step === 'pin' && (
        <PinConfirmation
          rows={listSummaryRows(intent, t)}
          confirmTitle={t('checkout.pay', {
            amount: formatRupees(getIntentTotalPaise(intent)),
          })}
          error={submission.error}
          isPending={isSending}
          onConfirm={submission.submit}
        />
      )}
      {step === 'sending' && (
        <>
          <ActivityIndicator
            aria-label={t('checkout.sendingTitle')}
            size="large"
            color={colors.primary.DEFAULT}
          />
          <Text variant="small" className="pb-4 text-center">
            {t('checkout.sendingMessage')}
          </Text>
        </>
      )}
      {(step === 'slow' || step === 'unknown') && (
        <>
          <Banner tone="pending" message={t(`checkout.${step}Message`)} />
          <Button
            variant="secondary"
            title={t('checkout.checkLater')}
            onPress={close}
          />
        </>
      )}
      {step === 'not_received' && (
        <>
          <Banner tone="pending" message={t('checkout.notReceivedMessage')} />
          <Button title={t('checkout.sendAgain')} onPress={submission.reset} />
          <Button
            variant="secondary"
            title={t('checkout.cancelIt')}
            onPress={close}
          />
        </>
      )}
      {step === 'enquiry_lost' && (
        <>
          <Banner
            tone="pending"
            message={t('receipt.enquiry.missing.message')}
          />
          <Button title={t('receipt.scanAgain')} onPress={close} />
        </>
      )}
      {step === 'refused' && (
        <>
          <ErrorBanner error={submission.error} />
          <Button
            variant="secondary"
            title={t('common.back')}
            onPress={close}
          />
        </>
      )}
    </Sheet>
  );
}
