import {Refusal} from './refusal';

/**
 * Answers a call whose `client_ref` has already produced `record`. It refuses with
 * `reference_reused` unless `record` has the `requestFields` of this call.
 */
export function confirmRepeat<Stored extends object>(
  record: Stored,
  requestFields: Partial<NoInfer<Stored>>,
): Stored {
  const fields = Object.keys(requestFields) as (keyof Stored)[];
  if (fields.some(field => record[field] !== requestFields[field]))
    throw new Refusal('reference_reused');
  return record;
}
