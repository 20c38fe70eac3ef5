import {
  type checkoutCalls,
  getTransactionId,
  isOpenStatus,
  SERVICES,
  getWalletEffect,
} from '@contract';
import type {CallContext, Handlers} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {fetchExisting} from '@server/db/collection';
import {transactionsCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';
import {requeryTransaction} from '@server/money/payments/requery';
import {readWallet, updateWallet} from '@server/money/journal/wallet';

import {findTransactions} from './find-transactions';

const MAX_CANCELLED_REF_COUNT = 50;

function getOwnTransactionRef(
  {db, caller}: CallContext,
  transactionId: string,
) {
  if (!transactionId.startsWith(getTransactionId(caller.id, '')))
    throw new Refusal('not_found');
  return transactionsCollection(db).doc(transactionId);
}

export const checkoutHandlers: Handlers<typeof checkoutCalls> = {
  findTransactions,

  async getCapabilities({partners, services, caller}) {
    const steps = await partners.banking?.getRequiredSteps(caller.id);
    return {
      services: SERVICES.filter(service =>
        services[service].selectPartner(partners),
      ),
      requires_location: steps?.agent_location ?? false,
    };
  },

  resolveReference(context, {client_ref}) {
    const {db, caller} = context;
    const ref = transactionsCollection(db).doc(
      getTransactionId(caller.id, client_ref),
    );
    return commitAtomically(context, async commit => {
      // The wallet is read first: every reserve writes it, so its precondition
      // fails if the transaction is created after the read below.
      const wallet = await readWallet(commit, caller.id);
      const transaction = await commit.get(ref);
      if (transaction) {
        // A repeat of this call must not ask for cash that was already handed over.
        if (
          getWalletEffect(transaction.service) !== 'none' &&
          transaction.acknowledged_at === null
        ) {
          commit.update(ref, {needs_follow_up: true, updated_at: commit.now});
        }
        return {transaction: await commit.getExisting(ref)};
      }
      const cancelledRefs = [
        ...new Set([...wallet.cancelled_refs, client_ref]),
      ];
      updateWallet(commit, wallet, {
        cancelled_refs: cancelledRefs.slice(-MAX_CANCELLED_REF_COUNT),
      });
      return {transaction: null};
    });
  },

  async checkTransaction(context, {transaction_id}) {
    const transaction = await fetchExisting(
      getOwnTransactionRef(context, transaction_id),
    );
    if (!isOpenStatus(transaction.status)) return {transaction};
    return {transaction: await requeryTransaction(context, transaction)};
  },

  async acknowledgeTransaction(context, {transaction_id, status}) {
    const ref = getOwnTransactionRef(context, transaction_id);
    await commitAtomically(context, async commit => {
      const transaction = await commit.getExisting(ref);
      if (transaction.status !== status) return;
      commit.update(ref, {
        needs_follow_up: false,
        acknowledged_at: commit.now,
        updated_at: commit.now,
      });
    });
  },
};
