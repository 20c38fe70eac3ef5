import {useEffect, useEffectEvent, useState} from 'react';

import {getRefusalDetails} from '@api/errors';
import {
  type RefusalDetails,
  SERVICE_DESCRIPTORS,
  type TransactionResult,
} from '@contract';
import {addToSavedHistory} from '@shared/activity/saved-history.store';
import {useRecentTransactions} from '@shared/activity/useActivity';
import {useWallet} from '@shared/business/useWallet';
import {useLocalCash} from '@shared/cash/useLocalCash';
import {useUnfinished} from '@shared/cash/useUnfinished';
import {useAppNavigation} from '@shared/routes';

import {
  type CheckoutIntent,
  computeShortfallPaise,
  findDuplicateKind,
  includeLastResult,
} from './intent';
import {recordLastResult, useLastResultStore} from './last-result.store';
import {useSavedReferences} from './references.store';
import {type SubmissionStatus, useSubmission} from './useSubmission';
import {addToVisit} from './visit';

export type CheckoutStep =
  | 'duplicate'
  | 'open_duplicate'
  | 'unfinished_duplicate'
  | 'low_balance'
  | 'pin'
  | 'enquiry_lost'
  | Exclude<SubmissionStatus, 'idle'>;

const UNANSWERED_STEPS: CheckoutStep[] = ['slow', 'unknown', 'not_received'];

function getSubmissionStep(
  status: SubmissionStatus,
  refusal: RefusalDetails | undefined,
  needsPin: boolean,
): CheckoutStep {
  if (status === 'idle' || status === 'sending')
    return needsPin ? 'pin' : 'sending';
  // Entering the PIN again helps only after a wrong PIN, or after an attempt while offline.
  const canRetryPin = !refusal || refusal.reason === 'wrong_pin';
  return status === 'refused' && needsPin && canRetryPin ? 'pin' : status;
}

/** The steps of one checkout: duplicate warning, balance check, PIN, submission, receipt. */
export function useCheckout(intent: CheckoutIntent, onClose: () => void) {
  const navigation = useAppNavigation();
  const recentTransactions = useRecentTransactions().data ?? [];
  const unfinished = useUnfinished().data ?? [];
  const applyLocalCash = useLocalCash();
  const lastResult = useLastResultStore(state => state.transaction);
  const references = useSavedReferences();
  const wallet = useWallet();
  const {walletEffect: effect, requiresPin} =
    SERVICE_DESCRIPTORS[intent.service];

  // Evaluated once: this checkout's own transaction changes its inputs.
  const [duplicateKind, setDuplicateKind] = useState(() =>
    findDuplicateKind(
      intent,
      includeLastResult([...recentTransactions, ...unfinished], lastResult).map(
        applyLocalCash,
      ),
      references,
      Date.now(),
    ),
  );

  const openReceipt = (
    {transaction, account}: TransactionResult,
    isLate: boolean,
  ) => {
    recordLastResult(transaction);
    addToSavedHistory(transaction);
    intent.onResult?.(transaction);
    onClose();
    // The form stays below the receipt only where using it again is safe.
    if (transaction.status !== 'failed' && effect !== 'none')
      navigation.popToTop();
    navigation.navigate('Receipt', {
      transactionId: transaction.id,
      transaction,
      account,
      visit: intent.visit && addToVisit(intent.visit, transaction),
      savesAccount: intent.savesAccount,
      counterStatus: isLate ? 'pending' : transaction.status,
    });
  };
  const submission = useSubmission(intent, openReceipt);

  // Once a request has left, the balance may already include its debit.
  const isUnsent = submission.status === 'idle' && !submission.hasLostReply;
  const localShortfallPaise =
    isUnsent && effect === 'debit' && wallet.data && !wallet.error
      ? computeShortfallPaise(intent, wallet.data, lastResult)
      : 0;
  const refusal =
    submission.status === 'refused'
      ? getRefusalDetails(submission.error)
      : undefined;
  const shortfallPaise = Number(
    refusal?.shortfall_paise ?? localShortfallPaise,
  );

  let step = getSubmissionStep(submission.status, refusal, requiresPin);
  if (duplicateKind === 'open') step = 'open_duplicate';
  else if (duplicateKind === 'unfinished') step = 'unfinished_duplicate';
  else if (duplicateKind === 'recent') step = 'duplicate';
  else if (shortfallPaise > 0) step = 'low_balance';
  else if (effect === 'none' && UNANSWERED_STEPS.includes(step))
    step = 'enquiry_lost';

  const isReadyWithoutPin = step === 'sending' && submission.status === 'idle';
  const submitWithoutPin = useEffectEvent(() => submission.submit(''));
  useEffect(() => {
    if (isReadyWithoutPin) void submitWithoutPin();
  }, [isReadyWithoutPin]);

  return {
    step,
    shortfallPaise,
    submission,
    confirmDuplicate: () => setDuplicateKind(null),
    /** With an outcome still unknown, this leaves the form for the Dashboard, which reports it. */
    close() {
      onClose();
      const isUnknown = submission.hasLostReply || step === 'slow';
      if (isUnknown && effect !== 'none') navigation.popToTop();
    },
  };
}
