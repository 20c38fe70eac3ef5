import type {z} from 'zod';

import {
  type AepsService,
  type CallResult,
  type RefusalDetails,
  requiresAepsOtp,
} from '@contract';

import type {AepsFormValues} from './aeps-form';

export type AepsSetup = CallResult<'getAepsSetup'>;

export type AepsStep =
  'agent_daily_fingerprint' | 'aeps_customer_mobile' | 'aeps_otp_above_paise';

/** In screen order. */
const FIELD_NAMES = [
  'aadhaar',
  'bank_id',
  'customer_mobile',
  'amount_paise',
] as const;

export type MissingInput = (typeof FIELD_NAMES)[number] | 'consent';

/** The first input that the scan still lacks, given the form's `validationError`. */
export function findMissingInput(
  validationError: z.ZodError | undefined,
  hasConsent: boolean,
): MissingInput | null {
  const invalidField = FIELD_NAMES.find(name =>
    validationError?.issues.some(({path}) => path[0] === name),
  );
  return invalidField ?? (hasConsent ? null : 'consent');
}

/** The first declared step that must precede the customer's scan. */
export function findStepBeforeScan(
  service: AepsService,
  {steps, needs_agent_fingerprint}: AepsSetup,
  {customer_mobile, amount_paise}: AepsFormValues,
): AepsStep | null {
  if (needs_agent_fingerprint) return 'agent_daily_fingerprint';
  if (steps.aeps_customer_mobile && !customer_mobile)
    return 'aeps_customer_mobile';
  return requiresAepsOtp(steps, service, amount_paise)
    ? 'aeps_otp_above_paise'
    : null;
}

/** The step for lack of which the server refused a scan, or `null` for any other refusal. */
export function findRefusedStep({
  reason,
  field,
  code,
}: RefusalDetails): AepsStep | null {
  if (reason === 'agent_fingerprint_required') return 'agent_daily_fingerprint';
  if (field === 'customer_mobile' && code === 'required')
    return 'aeps_customer_mobile';
  return code === 'customer_otp_required' ? 'aeps_otp_above_paise' : null;
}
