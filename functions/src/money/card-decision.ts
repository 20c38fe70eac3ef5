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
import {requirePartner} from '@server/partners/lookup';
import {
  type PartnerOutcome,
  toStatusQuery,
} from '@server/partners/money.partner';

import {callPartnerAndSettle} from './settle';

/** Counted from `created_at`. It exceeds the longest authorisation plus the card's answer. */
export const CARD_ANSWER_TIMEOUT_MS = 5 * MINUTE_MS;

/** Whether a Micro ATM withdrawal can still be confirmed or reversed. */
export function isAwaitingCardAnswer(transaction: Transaction): boolean {
  return isOpenStatus(transaction.status) && transaction.card_decision === null;
}

function isCardAnswerOverdue(transaction: Transaction, now: number): boolean {
  return now >= transaction.created_at + CARD_ANSWER_TIMEOUT_MS;
}

/** Sets `card_decision` once. Later answers return the record unchanged. */
function recordCardDecision(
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

/** Sends the recorded decision, or queries the status if there is none. Only `confirm` can yield `success`. */
async function callCardPartner(
  {partners}: ServerDependencies,
  transaction: Transaction,
): Promise<PartnerOutcome> {
  const cards = requirePartner(partners.banking?.cards);
  const query = toStatusQuery(transaction);

  if (transaction.card_decision === 'confirm') return cards.confirm(query);
  if (transaction.card_decision === 'reverse') {
    const {status} = await cards.reverse(query);
    if (status === 'reversed') return {status, reason: 'card_interrupted'};
    return status === 'unknown_reference' ? {status} : {status: 'pending'};
  }
  const outcome = await cards.queryStatus(query);
  const isFailure =
    outcome.status === 'failed' || outcome.status === 'reversed';
  return isFailure ? outcome : {status: 'pending'};
}

/** Records the decision that follows from `answer`, then sends it to the partner and settles. */
export async function finishCardWithdrawal(
  dependencies: ServerDependencies,
  transactionId: string,
  answer: CardAnswer,
): Promise<Transaction> {
  const transaction = await recordCardDecision(
    dependencies,
    transactionId,
    answer,
  );
  if (!isOpenStatus(transaction.status)) return transaction;
  return callPartnerAndSettle(dependencies, transaction, 'call', () =>
    callCardPartner(dependencies, transaction),
  );
}

/** Re-queries an open withdrawal: repeats its recorded decision, and reverses it if the card's answer is overdue. */
export async function requeryCardWithdrawal(
  dependencies: ServerDependencies,
  transaction: Transaction,
): Promise<PartnerOutcome> {
  const current = isCardAnswerOverdue(transaction, dependencies.clock.now())
    ? await recordCardDecision(dependencies, transaction.id, 'interrupted')
    : transaction;
  return callCardPartner(dependencies, current);
}
