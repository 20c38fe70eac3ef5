import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import {BIOMETRICS, captureSchema} from '../fingerprint/capture';
import {
  aadhaarOrVirtualIdSchema,
  aadhaarSchema,
  coordinatesSchema,
  deviceDetailsSchema,
  documentIdSchema,
  mobileSchema,
  partnerReferenceSchema,
} from '../input/identifiers';
import type {PartnerSteps} from '../records/settings';
import type {TransactionResult} from '../records/transaction';
import {
  AEPS_SERVICES,
  type AepsService,
  getWalletEffect,
  SERVICE_DESCRIPTORS,
} from '../services';
import {AEPS_LIMITS} from '../services/aeps';
import {createAmountSchema, getCredentialFields} from '../services/inputs';

/** How many of a bank's latest attempts, at any shop, it failed to answer. */
export interface BankOutage {
  failed_count: number;
  attempt_count: number;
}

export interface AepsBank {
  id: string;
  name: string;
  /** Set by `getAepsSetup`, never by an adapter. */
  outage?: BankOutage;
}

export const MAX_AEPS_PAISE = AEPS_LIMITS.maxPaise;

export const aepsAmountSchema = createAmountSchema(AEPS_LIMITS, {
  range: 'aeps_amount_range',
  step: 'aeps_amount_multiple',
});

/** Whether the partner requires a customer OTP. Only a withdrawal can need one. */
export function requiresAepsOtp(
  steps: PartnerSteps,
  service: AepsService,
  amountPaise: number,
): boolean {
  return (
    getWalletEffect(service) === 'credit' &&
    steps.aeps_otp_above_paise !== null &&
    amountPaise > steps.aeps_otp_above_paise
  );
}

const accountFields = {
  aadhaar: aadhaarOrVirtualIdSchema,
  bank_id: documentIdSchema,
  location: coordinatesSchema,
};

const fingerprintFields = {
  ...accountFields,
  pid_xml: captureSchema,
  device: deviceDetailsSchema.nullish(),
};

function createTransactionSchema(service: AepsService) {
  const descriptor = SERVICE_DESCRIPTORS[service];
  return z.object({
    ...fingerprintFields,
    ...getCredentialFields(descriptor),
    consent: z.literal(true, {error: 'consent_required'}),
    customer_mobile: mobileSchema.nullish(),
    otp_reference: partnerReferenceSchema.nullish(),
    /** What `pid_xml` holds. The default is a fingerprint. */
    biometric: z
      .enum(BIOMETRICS, {error: 'not_in_list'})
      .nullish()
      .transform(biometric => biometric ?? 'fingerprint'),
    service: z.literal(service),
    amount_paise: descriptor.limits ? aepsAmountSchema : z.literal(0).nullish(),
  });
}

// `z.discriminatedUnion` is typed for a non-empty tuple.
const [firstService, ...otherServices] = AEPS_SERVICES;
const transactionInput = z.discriminatedUnion('service', [
  createTransactionSchema(firstService),
  ...otherServices.map(createTransactionSchema),
]);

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
    input: z.object({...fingerprintFields, aadhaar: aadhaarSchema}),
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
    requiresPin: 'by_service',
    input: transactionInput,
    result: declareResult<TransactionResult>(),
  },
} satisfies CallTable;
