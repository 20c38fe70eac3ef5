import {
  type CardAnswer,
  isFailedStatus,
  isOpenStatus,
  type Transaction,
} from '@contract';
import {
  type EngineDependencies,
  findTransactionPartner,
  type ServiceModule,
} from '@server/money/payments/service-module';
import {callPartnerAndSettle} from '@server/money/payments/settle';
import type {CardPartner} from '@server/partners/card.partner';
import {
  type Deadline,
  type PartnerOutcome,
  toStatusQuery,
} from '@server/partners/money.partner';

import {isCardAnswerOverdue, recordCardDecision} from './card-decision';

/** Sends the recorded decision, or queries the status if there is none. Only `confirm` can yield `success`. */
async function sendCardDecision(
  cards: CardPartner,
  transaction: Transaction,
  deadline: Deadline,
): Promise<PartnerOutcome> {
  const query = toStatusQuery(transaction, deadline);
  if (transaction.card_decision === 'confirm') return cards.confirm(query);
  if (transaction.card_decision === 'reverse') {
    const {status} = await cards.reverse(query);
    if (status === 'reversed') return {status, reason: 'card_interrupted'};
    return status === 'unknown_reference' ? {status} : {status: 'pending'};
  }
  const outcome = await cards.queryStatus(query);
  return isFailedStatus(outcome.status) ? outcome : {status: 'pending'};
}

/** A reversal is repeated after the record fails, until the partner has released the customer's money. */
async function recheckClosedWithdrawal(
  cards: CardPartner,
  transaction: Transaction,
  deadline: Deadline,
): Promise<PartnerOutcome> {
  const {card_decision, status, in_review} = transaction;
  if (card_decision === 'reverse' && isFailedStatus(status) && !in_review) {
    // A partner may reject the reversal because it has paid, which only the status query shows.
    const outcome = await sendCardDecision(cards, transaction, deadline).catch(
      () => null,
    );
    if (outcome && outcome.status !== 'pending') return outcome;
  }
  return cards.queryStatus(toStatusQuery(transaction, deadline));
}

export const microAtmService: ServiceModule<CardPartner> = {
  selectPartner: partners => partners.banking?.cards,

  async query(dependencies, cards, transaction, deadline) {
    if (!isOpenStatus(transaction.status))
      return recheckClosedWithdrawal(cards, transaction, deadline);
    const current = isCardAnswerOverdue(transaction, dependencies.clock.now())
      ? await recordCardDecision(dependencies, transaction.id, 'interrupted')
      : transaction;
    return sendCardDecision(cards, current, deadline);
  },
};

/** Records the decision that follows from `answer`, then sends it to the partner and settles. */
export async function finishCardWithdrawal(
  dependencies: EngineDependencies,
  transactionId: string,
  answer: CardAnswer,
): Promise<Transaction> {
  const transaction = await recordCardDecision(
    dependencies,
    transactionId,
    answer,
  );
  if (!isOpenStatus(transaction.status)) return transaction;
  const cards = findTransactionPartner(
    dependencies.partners,
    microAtmService,
    transaction,
  );
  return callPartnerAndSettle(
    dependencies,
    transaction,
    'call',
    async deadline =>
      cards
        ? sendCardDecision(cards, transaction, deadline)
        : {status: 'partner_missing'},
  );
}
