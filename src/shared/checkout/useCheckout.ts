import {useEffect, useEffectEvent, useState} from 'react';

import {getRefusalDetails} from '@api/errors';
import {type TransactionResult, WALLET_EFFECT} from '@contract';
import {useRecentTransactions} from '@shared/activity/useActivity';
import {useWallet} from '@shared/business/useWallet';
import {useAppNavigation} from '@shared/routes';

import {
  type CheckoutIntent,
  getIntentTotalPaise,
  isLikelyDuplicate,
} from './intent';
import {useReferencesStore} from './references.store';
import {type SubmissionStatus, useSubmission} from './useSubmission';

export type CheckoutStep =
  'duplicate' | 'low_balance' | 'pin' | Exclude<SubmissionStatus, 'idle'>;

function getSubmissionStep(
  status: SubmissionStatus,
  needsPin: boolean,
): CheckoutStep {
  if (needsPin && ['idle', 'sending', 'refused'].includes(status)) return 'pin';
  return status === 'idle' ? 'sending' : status;
}

/** The steps of one checkout: duplicate warning, balance check, PIN, submission, receipt. */
export function useCheckout(intent: CheckoutIntent, onClose: () => void) {
  const navigation = useAppNavigation();
  const recentTransactions = useRecentTransactions().data ?? [];
  const balancePaise = useWallet().data?.balance_paise;
  const effect = WALLET_EFFECT[intent.service];

  // Both are evaluated once: this checkout's own transaction changes their inputs.
  const [isDuplicate, setIsDuplicate] = useState(() =>
    isLikelyDuplicate(
      intent,
      recentTransactions,
      useReferencesStore.getState().references,
      Date.now(),
    ),
  );
  const [localShortfallPaise] = useState(
    effect === 'debit' && balancePaise !== undefined
      ? getIntentTotalPaise(intent) - balancePaise
      : 0,
  );

  const openReceipt = ({transaction, account}: TransactionResult) => {
    intent.onResult?.(transaction);
    onClose();
    // The form stays below the receipt only where using it again is safe.
    if (transaction.status !== 'failed' && effect !== 'none')
      navigation.popToTop();
    navigation.navigate('Receipt', {
      transactionId: transaction.id,
      transaction,
      account,
      isFresh: true,
    });
  };
  const submission = useSubmission(intent, openReceipt);

  const shortfallPaise = Number(
    getRefusalDetails(submission.error)?.shortfall_paise ?? localShortfallPaise,
  );
  let step = getSubmissionStep(submission.status, effect === 'debit');
  if (isDuplicate) step = 'duplicate';
  else if (shortfallPaise > 0) step = 'low_balance';

  const isReadyWithoutPin = step === 'sending' && submission.status === 'idle';
  const submitWithoutPin = useEffectEvent(() => submission.submit(''));
  useEffect(() => {
    if (isReadyWithoutPin) void submitWithoutPin();
  }, [isReadyWithoutPin]);

  return {
    step,
    shortfallPaise,
    submission,
    confirmDuplicate: () => setIsDuplicate(false),
    /** With an outcome still unknown, this leaves the form for the Dashboard, which reports it. */
    close() {
      onClose();
      if (submission.hasLostReply || step === 'slow') navigation.popToTop();
    },
  };
}
