import {clientRefSchema, pinSchema} from '../input/identifiers';
import {paiseSchema} from '../input/rupees';
import type {AmountLimits} from './descriptor';

const REFERENCE_FIELDS = {client_ref: clientRefSchema};
const PIN_FIELDS = {...REFERENCE_FIELDS, pin: pinSchema};

/** The `client_ref` field of a service's call, and `pin` if its descriptor requires one. */
export function getCredentialFields(service: {
  requiresPin: true;
}): typeof PIN_FIELDS;
export function getCredentialFields(service: {
  requiresPin: boolean;
}): typeof REFERENCE_FIELDS;
export function getCredentialFields({requiresPin}: {requiresPin: boolean}) {
  return requiresPin ? PIN_FIELDS : REFERENCE_FIELDS;
}

export function createAmountSchema(
  {minPaise, maxPaise, stepPaise}: AmountLimits,
  errorCodes: {range: string; step: string},
) {
  return paiseSchema
    .min(minPaise, {error: errorCodes.range, abort: true})
    .max(maxPaise, {error: errorCodes.range, abort: true})
    .multipleOf(stepPaise, {error: errorCodes.step});
}
