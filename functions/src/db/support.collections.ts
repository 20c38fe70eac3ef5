import type {CollectionReference, Firestore} from 'firebase-admin/firestore';

import type {Ticket, TicketMessage} from '@contract';

import {defineCollection} from './collection';

export const ticketsCollection = defineCollection<Ticket>('tickets');

export function ticketMessagesCollection(
  db: Firestore,
  ticketId: string,
): CollectionReference<TicketMessage> {
  return defineCollection<TicketMessage>(`tickets/${ticketId}/messages`)(db);
}
