import {useTranslation} from 'react-i18next';

import {useCall} from '@api/useCall';
import {Banner, Button, Text} from '@components/ui';
import {
  formatRupees,
  getTotalPaise,
  isOpenStatus,
  type Transaction,
  type TransactionStatus,
} from '@contract';
import {updateLiveTransaction} from '@shared/activity/useActivity';
import {
  getCashInstruction,
  getCounterInstruction,
} from '@shared/cash/cash-instruction';
import {describeRecordedCash} from '@shared/cash/describe-cash';
import {RefundOtpButton} from '@shared/cash/RefundOtpButton';
import type {CashActions} from '@shared/cash/useCashActions';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {useLanguage} from '@store/preferences.store';

import {OutcomeCard} from './OutcomeCard';

interface CashOutcomeProps {
  transaction: Transaction;
  /** The status with which checkout opened this receipt, if it did. */
  counterStatus: TransactionStatus | undefined;
  cashActions: CashActions;
}

/** What to do with the cash, or else what was done with it. */
export function CashOutcome({
  transaction,
  counterStatus,
  cashActions: {undo, error},
}: CashOutcomeProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const check = useCall('checkTransaction');
  const {id, status, acknowledged_at, transition_count} = transaction;
  const amount = formatRupees(getTotalPaise(transaction));
  const isUnanswered = isOpenStatus(status) && !transaction.awaits_refund_otp;

  // At any other time, "Give ₹1,000" over settled cash could make the agent pay twice.
  const isFirstResult =
    counterStatus && acknowledged_at === null && transition_count <= 1;
  const instruction =
    getCashInstruction(transaction) ??
    (isFirstResult ? getCounterInstruction(transaction, counterStatus) : null);

  return (
    <>
      {instruction && (
        <OutcomeCard
          tone={instruction.tone}
          title={t(`cash.instructions.${instruction.kind}.title`, {amount})}
          message={t(`cash.instructions.${instruction.kind}.message`, {
            amount,
          })}>
          {isUnanswered && (
            <Button
              variant="secondary"
              title={t('receipt.checkNow')}
              loading={check.isPending}
              onPress={() =>
                check.mutate(
                  {transaction_id: id},
                  {onSuccess: updateLiveTransaction},
                )
              }
            />
          )}
          {isUnanswered && check.isSuccess && (
            <Text variant="small" tone="white" className="text-center">
              {t('receipt.stillPending')}
            </Text>
          )}
        </OutcomeCard>
      )}
      {(!instruction || undo || instruction.kind === 'wait_for_review') && (
        <Banner
          tone="neutral"
          title={describeRecordedCash(transaction, t, language)}
          actions={undo ? [undo] : []}
        />
      )}
      {transaction.awaits_refund_otp && <RefundOtpButton transactionId={id} />}
      <ErrorBanner error={(isUnanswered && check.error) || error} />
    </>
  );
}
