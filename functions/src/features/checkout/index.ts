import {
  type checkoutCalls,
  getTransactionId,
  isOpenStatus,
  SERVICES,
} from '@contract';
import type {Handlers} from '@server/access/handlers';
import {getOwnTransactionRef} from '@server/access/own-transaction';
import {fetchExisting} from '@server/db/collection';
import {transactionsCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';
import {requeryTransaction} from '@server/money/payments/requery';
import {readWallet, updateWallet} from '@server/money/journal/wallet';
import {findCurrentPartner} from '@server/money/payments/service-module';
import {findEnrolmentStep} from '@server/partners/required-steps';

import {findTransactions} from './find-transactions';

const MAX_CANCELLED_REF_COUNT = 50;

export const checkoutHandlers: Handlers<typeof checkoutCalls> = {
  findTransactions,

  async getCapabilities({partners, services, caller}) {
    const [steps, billMarks] = await Promise.all([
      partners.banking?.getRequiredSteps(caller.id),
      partners.bills?.getMarks?.(),
    ]);
    return {
      services: SERVICES.filter(service =>
        findCurrentPartner({partners, services}, service),
      ),
      requires_location: steps?.agent_location ?? false,
      has_bill_marks: Boolean(billMarks),
      enrolment_step: steps
        ? findEnrolmentStep({partners, caller}, steps)
        : null,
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
      if (transaction) return {transaction};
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
};
