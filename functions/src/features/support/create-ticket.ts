import {maskSensitiveNumbers, type Ticket} from '@contract';
import type {CallContext, Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {transactionsCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';
import {ticketsCollection} from '@server/db/support.collections';

import {appendMessage} from './thread';

async function assertOwnTransaction(
  {db, caller}: CallContext,
  transactionId: string,
): Promise<void> {
  const snapshot = await transactionsCollection(db).doc(transactionId).get();
  if (snapshot.data()?.user_id !== caller.id)
    throw new Refusal('not_found', {field: 'transaction_id'});
}

export const createTicket: Handler<'createTicket'> = async (
  context,
  {subject, category, transaction_id, ...message},
) => {
  const {db, caller} = context;
  if (caller.role === 'admin') throw new Refusal('forbidden');
  if (transaction_id) await assertOwnTransaction(context, transaction_id);

  const id = `${caller.id}_${message.client_ref}`;
  const ticketRef = ticketsCollection(db).doc(id);
  await commitAtomically(context, async commit => {
    if (await commit.get(ticketRef)) return;
    const ticket: Ticket = {
      id,
      user_id: caller.id,
      subject: maskSensitiveNumbers(subject),
      category,
      status: 'open',
      transaction_id: transaction_id ?? null,
      message_count: 0,
      created_at: commit.now,
      updated_at: commit.now,
    };
    commit.set(ticketRef, ticket);
    await appendMessage(commit, caller, ticket, message);
  });
  return {id};
};
