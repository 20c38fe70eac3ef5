import {randomUUID} from 'node:crypto';

import {reserveTransaction} from '@server/money/payments/reserve';

export const BACKLOG_AMOUNT_PAISE = 10_000;

/** Creates an agent whose whole balance is held by `transactionCount` pending transactions. */
export async function createAgentWithBacklog(
  server,
  service,
  transactionCount,
) {
  const agent = await server.createUser({
    balancePaise: transactionCount * BACKLOG_AMOUNT_PAISE,
  });
  for (let index = 0; index < transactionCount; index++) {
    const {transaction} = await reserveTransaction(
      {...server.dependencies, caller: agent},
      {userId: agent.id, clientRef: randomUUID(), service, requestDigest: ''},
      {
        distributorId: null,
        partnerId: server.dependencies.services[service].selectPartner(
          server.partners,
        ).id,
        amountPaise: BACKLOG_AMOUNT_PAISE,
        customerNumber: '6789',
        payload: {},
      },
      [],
    );
    await server.db
      .doc(`transactions/${transaction.id}`)
      .update({status: 'pending'});
  }
  return agent;
}

export async function countPendingTransactions({db}) {
  const query = db.collection('transactions').where('status', '==', 'pending');
  return (await query.count().get()).data().count;
}
