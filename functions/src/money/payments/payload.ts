import {
  normalizeLine,
  PAYLOAD_FIELDS,
  type TransactionPayload,
} from '@contract';

const MAX_VALUE_LENGTH = 120;

/** Bounds text from a partner and strips control characters from it. */
export function sanitizePartnerText(text: string): string {
  return normalizeLine(text.slice(0, MAX_VALUE_LENGTH));
}

/** Keeps the allow-listed fields only, whatever a service or an adapter passed. */
export function sanitizePayload(
  payload: TransactionPayload,
): TransactionPayload {
  return Object.fromEntries(
    PAYLOAD_FIELDS.flatMap(field => {
      const value = payload[field];
      return value ? [[field, sanitizePartnerText(value)]] : [];
    }),
  );
}
