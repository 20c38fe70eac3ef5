import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import {captureSchema} from '../fingerprint/capture';
import {
  aadhaarSchema,
  coordinatesSchema,
  deviceDetailsSchema,
  documentIdSchema,
  mobileSchema,
  partnerReferenceSchema,
} from '../input/identifiers';
import type {PartnerSteps} from '../records/settings';
import type {TransactionResult} from '../records/transaction';
import {AEPS_WITHDRAWAL_SERVICE} from '../services/aeps';
import {createAmountSchema, getCredentialFields} from '../services/inputs';

export const AEPS_SERVICES = ['aeps_cw', 'aeps_be', 'aeps_ms'] as const;
export type AepsService = (typeof AEPS_SERVICES)[number];

export interface AepsBank {
  id: string;
  name: string;
}

export const MAX_AEPS_PAISE = AEPS_WITHDRAWAL_SERVICE.limits.maxPaise;

export const aepsAmountSchema = createAmountSchema(
  AEPS_WITHDRAWAL_SERVICE.limits,
  {range: 'aeps_amount_range', step: 'aeps_amount_multiple'},
);

/** Whether the partner requires a customer OTP for a withdrawal of `amountPaise`. */
export function requiresAepsOtp(
  steps: PartnerSteps,
  amountPaise: number,
): boolean {
  return (
    steps.aeps_otp_above_paise !== null &&
    amountPaise > steps.aeps_otp_above_paise
  );
}

const accountFields = {
  aadhaar: aadhaarSchema,
  bank_id: documentIdSchema,
  location: coordinatesSchema,
};

const fingerprintFields = {
  ...accountFields,
  pid_xml: captureSchema,
  device: deviceDetailsSchema.nullish(),
};

const transactionFields = {
  ...fingerprintFields,
  ...getCredentialFields(AEPS_WITHDRAWAL_SERVICE),
  consent: z.literal(true, {error: 'consent_required'}),
  customer_mobile: mobileSchema.nullish(),
  otp_reference: partnerReferenceSchema.nullish(),
};

export const AEPS_REFUSALS = [
  'agent_fingerprint_required',
  'agent_fingerprint_rejected',
  'aeps_approval_required',
  'aeps_daily_limit',
] as const;

export const aepsCalls = {
  /** The partner's banks, and whether the agent must verify their own fingerprint today. */
  getAepsSetup: {
    access: 'agent',
    input: z.object({}),
    result: declareResult<{
      banks: AepsBank[];
      steps: PartnerSteps;
      needs_agent_fingerprint: boolean;
      /** True after three idle months, until `approveAeps`. */
      needs_approval: boolean;
    }>(),
  },
  verifyAgentFingerprint: {
    access: 'agent',
    hourlyLimit: 30,
    input: z.object(fingerprintFields),
    result: declareResult(),
  },
  sendAepsOtp: {
    access: 'agent',
    hourlyLimit: 120,
    input: z.object({
      ...accountFields,
      amount_paise: aepsAmountSchema,
      customer_mobile: mobileSchema.nullish(),
    }),
    result: declareResult<{otp_reference: string}>(),
  },
  aepsTxn: {
    access: 'agent',
    requiresPin: AEPS_WITHDRAWAL_SERVICE.requiresPin,
    input: z.discriminatedUnion('service', [
      z.object({
        ...transactionFields,
        service: z.literal('aeps_cw'),
        amount_paise: aepsAmountSchema,
      }),
      z.object({
        ...transactionFields,
        service: z.enum(['aeps_be', 'aeps_ms']),
        amount_paise: z.literal(0).nullish(),
      }),
    ]),
    result: declareResult<TransactionResult>(),
  },
} satisfies CallTable;
