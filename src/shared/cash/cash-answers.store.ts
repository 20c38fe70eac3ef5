import type {Transaction} from '@contract';
import {createUserStore} from '@store/persisted.store';

const KEPT_ANSWER_COUNT = 30;

export interface SavedAnswer {
  /** The server's reply or, if there was none, the transaction as it was answered. */
  transaction: Transaction;
  isConfirmed: boolean;
}

/** This phone's latest answers. On a weak signal, a listener may not bring their effect for a long time. */
export const useCashAnswersStore = createUserStore<{answers: SavedAnswer[]}>(
  'cash-answers',
  {answers: []},
);

function saveAnswer(answer: SavedAnswer): void {
  useCashAnswersStore.setState(({answers}) => ({
    answers: [
      ...answers.filter(
        ({transaction}) => transaction.id !== answer.transaction.id,
      ),
      answer,
    ].slice(-KEPT_ANSWER_COUNT),
  }));
}

export function saveCashReply(transaction: Transaction): void {
  saveAnswer({transaction, isConfirmed: true});
}

export function saveFailedAnswer(transaction: Transaction): void {
  saveAnswer({transaction, isConfirmed: false});
}

/** After a failed answer the cash counts as unknown, so the agent is asked and not told to move it again. */
export function applySavedAnswer(
  transaction: Transaction,
  answers: SavedAnswer[],
): Transaction {
  const answer = answers.find(saved => saved.transaction.id === transaction.id);
  if (!answer) return transaction;
  if (answer.isConfirmed)
    return answer.transaction.updated_at > transaction.updated_at
      ? answer.transaction
      : transaction;
  const hasLaterAnswer =
    (transaction.acknowledged_at ?? 0) >
    (answer.transaction.acknowledged_at ?? 0);
  return hasLaterAnswer ? transaction : {...transaction, cash_paise: null};
}
