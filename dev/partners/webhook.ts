import {createHmac} from 'node:crypto';

import type {WebhookPartner} from '@server/partners/webhook.partner';

export const SIGNATURE_HEADER = 'x-sample-signature';

export function signWebhookBody(body: string | Buffer): string {
  return createHmac('sha256', 'sample-webhook-key').update(body).digest('hex');
}

/** Takes `{"reference": …}`, signed by `signWebhookBody`. */
export const standInWebhook: WebhookPartner = {
  async readReference({headers, rawBody}) {
    if (headers[SIGNATURE_HEADER] !== signWebhookBody(rawBody)) return null;
    return JSON.parse(rawBody.toString()).reference;
  },
};
