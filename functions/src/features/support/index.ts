import type {supportCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';
import {commitAtomically} from '@server/db/commit-atomically';
import {ticketsCollection} from '@server/db/support.collections';

import {createTicket} from './create-ticket';
import {
  appendMessage,
  auditAdminAction,
  getAccessibleTicket,
  setTicketUnread,
} from './thread';

export const supportHandlers: Handlers<typeof supportCalls> = {
  createTicket,

  replyToTicket: (context, {ticket_id, ...message}) =>
    commitAtomically(context, async commit => {
      const {caller} = context;
      const ticket = await getAccessibleTicket(commit, caller, ticket_id);
      await appendMessage(commit, caller, ticket, message);
    }),

  markTicketRead: (context, {ticket_id}) =>
    commitAtomically(context, async commit => {
      const {caller} = context;
      const ticket = await getAccessibleTicket(commit, caller, ticket_id);
      if (ticket.user_id === caller.id)
        await setTicketUnread(commit, ticket, false);
    }),

  closeTicket: (context, {ticket_id}) =>
    commitAtomically(context, async commit => {
      const {caller} = context;
      const ticket = await getAccessibleTicket(commit, caller, ticket_id);
      if (ticket.status === 'closed') return;
      commit.update(ticketsCollection(commit.db).doc(ticket_id), {
        status: 'closed',
        updated_at: commit.now,
      });
      auditAdminAction(commit, caller, ticket, 'closeTicket');
    }),
};
