import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import {captureSchema} from '../fingerprint/capture';
import {
  aadhaarSchema,
  coordinatesSchema,
  deviceDetailsSchema,
  documentIdSchema,
  partnerOtpSchema,
  partnerReferenceSchema,
} from '../input/identifiers';
import {createLineSchema} from '../input/text';
import type {TransactionResult} from '../records/transaction';
import {AEPS_SERVICES, type Service} from '../services';
import {birthDateSchema} from './pan-birth-date';
import {panAddressSchema} from './pan-fields';

/** The one-time steps of an agent, in order. */
export type EnrolmentStep = 'agent_enrolment' | 'agent_ekyc';

const SERVICES_BY_STEP: Record<EnrolmentStep, readonly Service[]> = {
  agent_enrolment: [...AEPS_SERVICES, 'dmt', 'matm'],
  agent_ekyc: AEPS_SERVICES,
};

/** Whether an agent whose next step is `step` must complete it before using `service`. */
export function isBlockedByEnrolment(
  service: Service,
  step: EnrolmentStep,
): boolean {
  return SERVICES_BY_STEP[step].includes(service);
}

/** Passed to the partner, and never stored. */
export const personalDetailsSchema = panAddressSchema.extend({
  district: createLineSchema(60),
  birth_date: birthDateSchema,
});
export type PersonalDetails = z.output<typeof personalDetailsSchema>;

const ekycSubjectInput = z.object({
  aadhaar: aadhaarSchema,
  location: coordinatesSchema,
});

const ekycCaptureInput = ekycSubjectInput.extend({
  consent: z.literal(true, {error: 'consent_required'}),
  pid_xml: captureSchema,
  device: deviceDetailsSchema.nullish(),
});

const otpFields = {
  otp: partnerOtpSchema,
  otp_reference: partnerReferenceSchema,
};

/** `partnerAlerts/{partner_id}`: the partner has declined a payment because the company's balance there is low. */
export interface PartnerAlert {
  id: string;
  /** The latest decline, to the minute. */
  declined_at: number;
}

export const PARTNER_STEP_REFUSALS = [
  'enrolment_required',
  'enrolment_rejected',
  'enrolment_in_review',
  'ekyc_rejected',
  'remitter_ekyc_required',
  'partner_otp_wrong',
  'refund_not_waiting',
  'beneficiary_not_registered',
] as const;

export const enrolmentCalls = {
  /** Does nothing if the agent is already enrolled. */
  enrolAgent: {
    access: 'agent',
    hourlyLimit: 20,
    input: personalDetailsSchema,
    result: declareResult(),
  },
  sendAgentEkycOtp: {
    access: 'agent',
    hourlyLimit: 10,
    input: ekycSubjectInput,
    result: declareResult<{otp_reference: string}>(),
  },
  /** `ekyc_reference` outlasts a failed scan, so that the next scan needs no new OTP. */
  verifyAgentEkycOtp: {
    access: 'agent',
    hourlyLimit: 30,
    input: ekycSubjectInput.extend(otpFields),
    result: declareResult<{ekyc_reference: string}>(),
  },
  completeAgentEkyc: {
    access: 'agent',
    hourlyLimit: 30,
    input: ekycCaptureInput.extend({
      bank_id: documentIdSchema,
      ekyc_reference: partnerReferenceSchema,
    }),
    result: declareResult(),
  },
} satisfies CallTable;

export const transferStepCalls = {
  /** `otp_reference` is `null` if the fingerprint alone completed the eKYC. */
  startRemitterEkyc: {
    access: 'agent',
    hourlyLimit: 120,
    input: ekycCaptureInput.extend({
      remitter_id: documentIdSchema,
      details: personalDetailsSchema,
    }),
    result: declareResult<{otp_reference: string | null}>(),
  },
  confirmRemitterEkyc: {
    access: 'agent',
    hourlyLimit: 120,
    input: z.object({...otpFields, remitter_id: documentIdSchema}),
    result: declareResult(),
  },
  /** For the caller's own transfer with `awaits_refund_otp`. */
  sendRefundOtp: {
    access: 'user',
    hourlyLimit: 30,
    input: z.object({transaction_id: documentIdSchema}),
    result: declareResult<{otp_reference: string}>(),
  },
  /** Returns the transfer unchanged if it no longer awaits an OTP. */
  confirmRefund: {
    access: 'user',
    hourlyLimit: 30,
    input: z.object({...otpFields, transaction_id: documentIdSchema}),
    result: declareResult<TransactionResult>(),
  },
} satisfies CallTable;

export const partnerAlertCalls = {
  dismissPartnerAlert: {
    access: 'admin',
    input: z.object({partner_id: documentIdSchema}),
    result: declareResult(),
  },
} satisfies CallTable;

export const partnerStepCalls = {
  ...enrolmentCalls,
  ...transferStepCalls,
  ...partnerAlertCalls,
};
