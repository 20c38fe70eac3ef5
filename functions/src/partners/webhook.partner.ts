import type {IncomingHttpHeaders} from 'node:http';

export interface WebhookRequest {
  /** Names are in lower case. */
  headers: IncomingHttpHeaders;
  query: Record<string, unknown>;
  /** The bytes as they arrived, which a signature covers. */
  rawBody: Buffer;
}

export interface WebhookPartner {
  /**
   * Authenticates `request`, and returns the `reference`, or a bill's `fetchReference`, that it
   * is about. Returns `null` unless this partner sent it. Nothing else in it is believed.
   */
  readReference(request: WebhookRequest): Promise<string | null>;
}
