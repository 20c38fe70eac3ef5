import type {DocumentSource, ListSource} from '@api/sources';
import type {PagedSource} from '@api/usePagedList';
import {
  MAX_TICKET_MESSAGE_COUNT,
  type Ticket,
  type TicketMessage,
  type TicketStatus,
} from '@contract';

export function getOwnTicketsSource(userId: string): PagedSource<Ticket> {
  return {
    path: 'tickets',
    where: [['user_id', '==', userId]],
    orderBy: ['updated_at', 'desc'],
  };
}

/** For admins. Open tickets are a queue, so the longest wait comes first. */
export function getTicketsByStatusSource(
  status: TicketStatus,
): PagedSource<Ticket> {
  return {
    path: 'tickets',
    where: [['status', '==', status]],
    orderBy: ['updated_at', status === 'open' ? 'asc' : 'desc'],
  };
}

export function getTicketSource(ticketId: string): DocumentSource<Ticket> {
  return {path: `tickets/${ticketId}`};
}

export function getTicketMessagesSource(
  ticketId: string,
): ListSource<TicketMessage> {
  return {
    path: `tickets/${ticketId}/messages`,
    orderBy: ['seq', 'asc'],
    limit: MAX_TICKET_MESSAGE_COUNT,
  };
}
