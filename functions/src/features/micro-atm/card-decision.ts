import {
  type CardAnswer,
  isOpenStatus,
  MINUTE_MS,
  type Transaction,
} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {Refusal} from '@server/core/refusal';
import {transactionsCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';

/** Counted from `created_at`. It exceeds the longest authorisation plus the card's answer. */
export const CARD_ANSWER_TIMEOUT_MS = 5 * MINUTE_MS;

/** Whether a Micro ATM withdrawal can still be confirmed or reversed. */
export function isAwaitingCardAnswer(transaction: Transaction): boolean {
  return isOpenStatus(transaction.status) && transaction.card_decision === null;
}

export function isCardAnswerOverdue(
  transaction: Transaction,
  now: number,
): boolean {
  return now >= transaction.created_at + CARD_ANSWER_TIMEOUT_MS;
}

/** Sets `card_decision` once. Later answers return the record unchanged. */
export function recordCardDecision(
  dependencies: ServerDependencies,
  transactionId: string,
  answer: CardAnswer,
): Promise<Transaction> {
  const ref = transactionsCollection(dependencies.db).doc(transactionId);
  return commitAtomically(dependencies, async commit => {
    const transaction = await commit.getExisting(ref);
    if (transaction.service !== 'matm') throw new Refusal('not_found');
    if (!isAwaitingCardAnswer(transaction)) return transaction;

    // Before a decision, only the bank's authorisation sets `provider_ref`.
    const canConfirm =
      answer === 'approved' &&
      transaction.provider_ref !== null &&
      !isCardAnswerOverdue(transaction, commit.now);
    commit.update(ref, {
      card_decision: canConfirm ? 'confirm' : 'reverse',
      updated_at: commit.now,
    });
    return commit.getExisting(ref);
  });
}
