import {useTranslation} from 'react-i18next';

import {useCall} from '@api/useCall';
import type {ButtonProps} from '@components/ui';
import type {Transaction} from '@contract';

import {getCashInstruction} from './cash-instruction';

function getTitleKey(transaction: Transaction) {
  const {kind} = getCashInstruction(transaction);
  if (kind === 'give_cash') return 'receipt.markPaid';
  return kind === 'return_cash' ? 'receipt.markReturned' : 'receipt.markSeen';
}

/** The button that marks a late result as handled; `action` is `null` if there is none to mark. */
export function useAcknowledgement(transaction: Transaction): {
  action: ButtonProps | null;
  /** The server confirmed the mark; `transaction` may not show it yet. */
  isAcknowledged: boolean;
  error: unknown;
} {
  const {t} = useTranslation();
  const {mutate, isPending, isSuccess, variables, error} = useCall(
    'acknowledgeTransaction',
  );
  const {id, status, needs_follow_up, in_review} = transaction;
  const isAcknowledged = isSuccess && variables.status === status;
  const isSettled = status !== 'initiated' && status !== 'pending';
  if (!needs_follow_up || !isSettled || in_review || isAcknowledged)
    return {action: null, isAcknowledged, error};
  return {
    action: {
      title: t(getTitleKey(transaction)),
      loading: isPending,
      onPress: () => mutate({transaction_id: id, status}),
    },
    isAcknowledged,
    error,
  };
}
