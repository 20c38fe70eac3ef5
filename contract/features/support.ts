import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import {clientRefSchema, documentIdSchema} from '../input/identifiers';
import {
  createLineSchema,
  createOptionalParagraphSchema,
  createParagraphSchema,
} from '../input/text';

export const TICKET_CATEGORIES = [
  'transaction',
  'wallet',
  'kyc',
  'device',
  'other',
] as const;
export type TicketCategory = (typeof TICKET_CATEGORIES)[number];

export const TICKET_STATUSES = ['open', 'answered', 'closed'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

/** A thread loads in one query, so its length is bounded. */
export const MAX_TICKET_MESSAGE_COUNT = 100;

/** `tickets/{uid}_{client_ref}`. */
export interface Ticket {
  id: string;
  user_id: string;
  subject: string;
  category: TicketCategory;
  status: TicketStatus;
  /** The agent's own transaction that the ticket is about. */
  transaction_id: string | null;
  message_count: number;
  created_at: number;
  updated_at: number;
}

/** `tickets/{ticket_id}/messages/{client_ref}`. */
export interface TicketMessage {
  id: string;
  ticket_id: string;
  author_id: string;
  body: string;
  /** A photo id, for `getPhoto`. */
  image_url: string | null;
  /** The position in the thread, from 1. */
  seq: number;
  at: number;
}

const MAX_BODY_LENGTH = 2000;

export const ticketBodySchema = createParagraphSchema(MAX_BODY_LENGTH);

/** Empty if the reply is a photo alone. */
export const replyBodySchema = createOptionalParagraphSchema(MAX_BODY_LENGTH);

/** What the agent types to open a ticket. */
export const ticketDetailsSchema = z.object({
  subject: createLineSchema(100),
  category: z.enum(TICKET_CATEGORIES, {error: 'not_in_list'}),
  body: ticketBodySchema,
});

const messageInput = z.object({
  client_ref: clientRefSchema,
  body: ticketBodySchema,
  image_url: documentIdSchema.nullish(),
});
export type TicketMessageInput = z.output<typeof messageInput>;

export const SUPPORT_REFUSALS = ['ticket_full'] as const;

export const supportCalls = {
  createTicket: {
    access: 'user',
    hourlyLimit: 30,
    input: messageInput.extend({
      ...ticketDetailsSchema.shape,
      transaction_id: documentIdSchema.nullish(),
    }),
    result: declareResult<{id: string}>(),
  },
  /** An admin's reply makes the ticket `answered`; its owner's makes it `open`. */
  replyToTicket: {
    access: 'user',
    hourlyLimit: 600,
    input: messageInput
      .extend({ticket_id: documentIdSchema, body: replyBodySchema.default('')})
      .refine(({body, image_url}) => body || image_url, {
        path: ['body'],
        error: 'required',
      }),
    result: declareResult(),
  },
  /** Clears the Dashboard's mark for the caller's ticket. */
  markTicketRead: {
    access: 'user',
    input: z.object({ticket_id: documentIdSchema}),
    result: declareResult(),
  },
  closeTicket: {
    access: 'user',
    input: z.object({ticket_id: documentIdSchema}),
    result: declareResult(),
  },
} satisfies CallTable;
