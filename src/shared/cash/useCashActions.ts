import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import type {ButtonProps} from '@components/ui';
import {
  formatRupees,
  getTotalPaise,
  istDay,
  SECOND_MS,
  type Transaction,
  type TransactionResult,
} from '@contract';
import {useDebouncedValue} from '@utils/useDebouncedValue';

import {saveCashReply, saveFailedAnswer} from './cash-answers.store';
import {ANSWER_STATUSES, getCashInstruction} from './cash-instruction';

/** A button that has just replaced another is disabled for this long, so a second tap cannot land on it. */
const NEW_BUTTON_DELAY_MS = SECOND_MS;

export interface CashActions {
  answers: ButtonProps[];
  /** Set while the latest answer is of today. */
  undo: ButtonProps | null;
  error: unknown;
}

/** The buttons that change a transaction's cash record. */
export function useCashActions(transaction: Transaction): CashActions {
  const {t} = useTranslation();
  const {id: transaction_id, acknowledged_at, previous_cash} = transaction;
  const instruction = getCashInstruction(transaction);
  const buttonsKey = `${instruction?.kind}/${transaction.cash_paise}`;
  const hasNewButtons =
    useDebouncedValue(buttonsKey, NEW_BUTTON_DELAY_MS) !== buttonsKey;
  const {mutate, isPending, variables, error} = useMutation({
    mutationFn: (request: {
      title: string;
      send(): Promise<TransactionResult>;
    }) => request.send(),
    onSuccess: reply => saveCashReply(reply.transaction),
    onError: () => saveFailedAnswer(transaction),
  });
  const buildButton = (
    title: string,
    send: () => Promise<TransactionResult>,
  ): ButtonProps => ({
    title,
    loading: isPending && variables.title === title,
    disabled: isPending || hasNewButtons,
    onPress: () => mutate({title, send}),
  });

  const amount = formatRupees(getTotalPaise(transaction));
  const answers = (instruction?.answers ?? []).map(answer =>
    buildButton(t(`cash.answers.${answer}`, {amount}), () =>
      callFunction('acknowledgeTransaction', {
        transaction_id,
        status: ANSWER_STATUSES[answer],
      }),
    ),
  );
  const canUndo =
    transaction.cash_paise !== null &&
    previous_cash !== null &&
    acknowledged_at !== null &&
    istDay(acknowledged_at) === istDay(Date.now());
  const undo = canUndo
    ? buildButton(t('cash.undo'), () =>
        callFunction('undoCashAnswer', {transaction_id, acknowledged_at}),
      )
    : null;
  return {answers, undo, error};
}
