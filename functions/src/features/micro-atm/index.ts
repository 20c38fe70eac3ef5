import {getTransactionId, type microAtmCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

import {matmTxn} from './matm-txn';
import {finishCardWithdrawal} from './micro-atm.service';

export const microAtmHandlers: Handlers<typeof microAtmCalls> = {
  matmTxn,

  async finishMatmTxn(context, {client_ref, card_answer}) {
    const transactionId = getTransactionId(context.caller.id, client_ref);
    return {
      transaction: await finishCardWithdrawal(
        context,
        transactionId,
        card_answer,
      ),
    };
  },
};
