import {
  maskSensitiveNumbers,
  MAX_TICKET_MESSAGE_COUNT,
  type Ticket,
  type TicketMessageInput,
  type User,
} from '@contract';
import {recordAudit} from '@server/access/audit';
import {attachPhoto} from '@server/access/photos';
import {Refusal} from '@server/core/refusal';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {
  ticketMessagesCollection,
  ticketsCollection,
} from '@server/db/support.collections';

/** Reads a ticket for its owner or an admin. For anyone else it does not exist. */
export async function getAccessibleTicket(
  commit: Commit,
  caller: User,
  ticketId: string,
): Promise<Ticket> {
  const ticket = await commit.getExisting(
    ticketsCollection(commit.db).doc(ticketId),
  );
  if (ticket.user_id !== caller.id && caller.role !== 'admin')
    throw new Refusal('not_found');
  return ticket;
}

/** Audits `action` if `actor` is an admin. An agent's action on their own ticket is not privileged. */
export function auditAdminAction(
  commit: Commit,
  actor: User,
  ticket: Ticket,
  action: string,
): void {
  if (actor.role !== 'admin') return;
  recordAudit(commit, {
    actor_id: actor.id,
    action,
    user_id: ticket.user_id,
    target_id: ticket.id,
  });
}

/** Records in its owner's profile whether `ticket` has an answer that they have not opened. */
export async function setTicketUnread(
  commit: Commit,
  ticket: Ticket,
  isUnread: boolean,
): Promise<void> {
  const ownerRef = usersCollection(commit.db).doc(ticket.user_id);
  const {unread_ticket_ids: ids = []} = await commit.getExisting(ownerRef);
  if (ids.includes(ticket.id) === isUnread) return;
  commit.update(ownerRef, {
    unread_ticket_ids: isUnread
      ? [...ids, ticket.id]
      : ids.filter(id => id !== ticket.id),
  });
}

/** Adds a message to `ticket` and updates its status. A repeated `client_ref` changes nothing. */
export async function appendMessage(
  commit: Commit,
  author: User,
  ticket: Ticket,
  {client_ref, body, image_url}: TicketMessageInput,
): Promise<void> {
  const messageRef = ticketMessagesCollection(commit.db, ticket.id).doc(
    client_ref,
  );
  if (await commit.get(messageRef)) return;
  if (ticket.message_count >= MAX_TICKET_MESSAGE_COUNT)
    throw new Refusal('ticket_full');

  const isOwner = author.id === ticket.user_id;
  if (image_url)
    await attachPhoto(commit, {
      photoId: image_url,
      ownerId: author.id,
      purpose: 'ticket',
      viewerId: isOwner ? null : ticket.user_id,
    });

  const seq = ticket.message_count + 1;
  commit.set(messageRef, {
    id: client_ref,
    ticket_id: ticket.id,
    author_id: author.id,
    body: maskSensitiveNumbers(body),
    image_url: image_url ?? null,
    seq,
    at: commit.now,
  });
  commit.update(ticketsCollection(commit.db).doc(ticket.id), {
    status: isOwner ? 'open' : 'answered',
    message_count: seq,
    updated_at: commit.now,
  });
  await setTicketUnread(commit, ticket, !isOwner);
  auditAdminAction(commit, author, ticket, 'replyToTicket');
}
