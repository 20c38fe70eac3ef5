import type {Transaction} from '@contract';

import type {EngineFields, EngineRecord} from './engine-record';
import type {PartnerResponse} from './partner-response';
import {sanitizePartnerText, sanitizePayload} from './payload';

export function getPartnerFields(
  transaction: EngineRecord,
  {outcome}: PartnerResponse,
): Partial<EngineFields> {
  const changes: Partial<EngineFields> = {};
  if ('providerRef' in outcome && outcome.providerRef)
    changes.provider_ref = sanitizePartnerText(outcome.providerRef);
  if ('payload' in outcome && outcome.payload)
    changes.payload = {
      ...transaction.payload,
      ...sanitizePayload(outcome.payload),
    };
  return changes;
}

export function getFailure({outcome}: PartnerResponse): Transaction['failure'] {
  if (!('reason' in outcome)) return {reason: 'not_received', code: null};
  // An agent or customer would read "low balance", or the partner's code for it, as their own.
  if (outcome.reason === 'partner_low_balance')
    return {reason: 'provider_down', code: null};
  return {
    reason: outcome.reason,
    code: outcome.code ? sanitizePartnerText(outcome.code) : null,
  };
}
