import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import {
  clientRefSchema,
  coordinatesSchema,
  deviceDetailsSchema,
} from '../input/identifiers';
import type {TransactionResult} from '../records/transaction';
import {createAmountSchema, getCredentialFields} from '../services/inputs';
import {MICRO_ATM_SERVICE} from '../services/micro-atm';

const MAX_ENCRYPTED_DATA_LENGTH = 8192;

/** At most the first eight and the last four digits are clear, so a full card number is refused. */
const MASKED_NUMBER_PATTERN = /^\d{0,8}[X*]{2,15}\d{4}$/;

export const matmAmountSchema = createAmountSchema(MICRO_ATM_SERVICE.limits, {
  range: 'matm_amount_range',
  step: 'matm_amount_whole',
});

const cardDataSchema = z.object({
  masked_number: z.string().regex(MASKED_NUMBER_PATTERN),
  /** The reader's encrypted track, chip and PIN blocks, in the acquiring bank's format. */
  encrypted_data: z.string().min(1).max(MAX_ENCRYPTED_DATA_LENGTH),
});

/** What the reader hands over. It passes through to the partner; only the last four digits are stored. */
export type CardData = z.infer<typeof cardDataSchema>;

const cardAnswerSchema = z.enum(['approved', 'declined', 'interrupted']);

/** The card's final answer to the bank's approval. `interrupted`: it gave none. */
export type CardAnswer = z.infer<typeof cardAnswerSchema>;

export interface CardAuthorizationResult extends TransactionResult {
  /** The bank's approval, for the card to verify. It is never stored, so a repeat returns `null`. */
  issuer_response: string | null;
}

export const microAtmCalls = {
  /** Authorises a withdrawal, which then stays pending until `finishMatmTxn`. */
  matmTxn: {
    access: 'agent',
    requiresPin: MICRO_ATM_SERVICE.requiresPin,
    input: z.object({
      ...getCredentialFields(MICRO_ATM_SERVICE),
      amount_paise: matmAmountSchema,
      card: cardDataSchema,
      location: coordinatesSchema.nullish(),
      device: deviceDetailsSchema.nullish(),
    }),
    result: declareResult<CardAuthorizationResult>(),
  },
  /** Confirms the withdrawal if the card approved in time, and otherwise reverses it. The first answer stands. */
  finishMatmTxn: {
    access: 'agent',
    input: z.object({
      client_ref: clientRefSchema,
      card_answer: cardAnswerSchema,
    }),
    result: declareResult<TransactionResult>(),
  },
} satisfies CallTable;
