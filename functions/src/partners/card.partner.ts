import type {CardData, TransactionPayload} from '@contract';

import type {
  DeclineReason,
  MoneyPartner,
  MoneyRequest,
  PartnerOutcome,
  RequestOrigin,
  StatusQuery,
} from './money.partner';

/** Adapters must not store or log `card`. */
export interface CardRequest extends MoneyRequest, RequestOrigin {
  card: CardData;
}

/** `failed` only if the bank states that it declined; any doubt is `pending`. */
export type CardAuthorization =
  | {
      status: 'authorized';
      providerRef: string;
      /** Passed to the reader unread; empty for a swiped card. */
      issuerResponse: string;
      payload?: TransactionPayload;
    }
  | {status: 'failed'; reason: DeclineReason; code?: string}
  | {status: 'pending'};

/**
 * The acquiring bank. A reference receives either `confirm` or `reverse`, never
 * both. Each is repeated until its answer is final, so both must be idempotent.
 */
export interface CardPartner extends MoneyPartner {
  authorize(request: CardRequest): Promise<CardAuthorization>;
  /** `success` is the final confirmation, on which the wallet is credited. */
  confirm(query: StatusQuery): Promise<PartnerOutcome>;
  /** Returns `unknown_reference` if no authorisation has arrived, because one may still be in flight. */
  reverse(
    query: StatusQuery,
  ): Promise<{status: 'reversed' | 'pending' | 'unknown_reference'}>;
}
