import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import {
  aadhaarSchema,
  accountNumberSchema,
  coordinatesSchema,
  deviceDetailsSchema,
  documentIdSchema,
  ifscSchema,
  mobileSchema,
  otpSchema,
  partnerOtpSchema,
  partnerReferenceSchema,
} from '../input/identifiers';
import {codeSchema, createLineSchema, personNameSchema} from '../input/text';
import type {PartnerSteps} from '../records/settings';
import type {TransactionResult} from '../records/transaction';
import {createAmountSchema, getCredentialFields} from '../services/inputs';
import {TRANSFER_SERVICE} from '../services/transfer';
import {birthDateSchema} from './pan-birth-date';

export const TRANSFER_MODES = ['IMPS', 'NEFT'] as const;
export type TransferMode = (typeof TRANSFER_MODES)[number];

export const MIN_TRANSFER_PAISE = TRANSFER_SERVICE.limits.minPaise;
const MIN_TRANSFER_CHARGE_PAISE = 1000;

export const transferAmountSchema = createAmountSchema(
  TRANSFER_SERVICE.limits,
  {range: 'transfer_amount_range', step: 'transfer_whole_rupees'},
);

/** 1% of `amountPaise`, at least ₹10. Whole rupees make the result whole paise. */
export function computeTransferCharge(amountPaise: number): number {
  return Math.max(MIN_TRANSFER_CHARGE_PAISE, amountPaise / 100);
}

export const ID_DOCUMENT_TYPES = [
  'aadhaar',
  'voter_id',
  'driving_licence',
  'passport',
] as const;

/** Formats other than Aadhaar's vary by state and year, so only their shape is checked. */
const otherIdNumberSchema = codeSchema.regex(/^[A-Z0-9/]{8,20}$/, {
  error: 'id_number_format',
});

const idHolderFields = {
  birth_date: birthDateSchema,
  address: createLineSchema(200),
};

/** Passed to the partner when it declares `remitter_id_document`; never stored. */
export const idDocumentSchema = z.discriminatedUnion('type', [
  z.object({
    ...idHolderFields,
    type: z.literal('aadhaar'),
    number: aadhaarSchema,
  }),
  z.object({
    ...idHolderFields,
    type: z.enum(ID_DOCUMENT_TYPES).exclude(['aadhaar']),
    number: otherIdNumberSchema,
  }),
]);
export type IdDocument = z.output<typeof idDocumentSchema>;

/** A beneficiary as the app sees it: without the full account number. */
export interface BeneficiarySummary {
  id: string;
  name: string;
  account_last4: string;
  ifsc: string;
  bank_name: string;
  /** Whether `name` is the one that the bank holds for the account. */
  verified: boolean;
}

/** A remitter as seen by a shop at which they have given an OTP. */
export interface RemitterSummary {
  id: string;
  name: string;
  monthly_limit_paise: number;
  /** Left in the current IST month, across all shops; at most what the partner allows. */
  remaining_paise: number;
  /** Whether the partner needs the remitter's eKYC before a transfer. */
  needs_ekyc: boolean;
  beneficiaries: BeneficiarySummary[];
}

export interface RemitterLookup {
  is_registered: boolean;
  /** Whether the caller's shop had access, and lost it after a year without a transfer. */
  has_lapsed: boolean;
  /** `null` until the remitter has given an OTP at the caller's shop. */
  remitter: RemitterSummary | null;
  steps: PartnerSteps;
}

export interface IfscLookup {
  /** For `merged`, the bank that took the code's bank over. `null` if no bank has the code. */
  bank_name: string | null;
  /** An `unlisted` code may be a new branch, so it is accepted after a successful name check. */
  status: 'listed' | 'unlisted' | 'merged';
}

const mobileInput = z.object({mobile: mobileSchema});

const beneficiaryAccountInput = z.object({
  remitter_id: documentIdSchema,
  account_no: accountNumberSchema,
  ifsc: ifscSchema,
});

const transferInput = z.object({
  beneficiary_id: documentIdSchema,
  amount_paise: transferAmountSchema,
});

export const TRANSFER_REFUSALS = [
  'remitter_otp_required',
  'remitter_rejected',
  'beneficiary_limit',
] as const;

export const transferCalls = {
  lookUpRemitter: {
    access: 'agent',
    hourlyLimit: 600,
    input: mobileInput,
    result: declareResult<RemitterLookup>(),
  },
  sendRemitterOtp: {
    access: 'agent',
    input: mobileInput,
    result: declareResult(),
  },
  /** Gives the caller's shop access to the remitter. A new remitter also needs `name`. */
  verifyRemitter: {
    access: 'agent',
    hourlyLimit: 240,
    input: mobileInput.extend({
      otp: otpSchema,
      name: personNameSchema.nullish(),
      /** Registers `name` in place of the mobile's previous holder, without their beneficiaries. */
      is_new_holder: z.boolean().nullish(),
      id_document: idDocumentSchema.nullish(),
    }),
    result: declareResult(),
  },
  /** For the agent who made the transfer only. Their distributor can read the transaction, so it omits the mobile. */
  getRemitterMobile: {
    access: 'user',
    hourlyLimit: 120,
    input: z.object({transaction_id: documentIdSchema}),
    result: declareResult<{mobile: string}>(),
  },
  lookUpIfsc: {
    access: 'user',
    input: z.object({ifsc: ifscSchema}),
    result: declareResult<IfscLookup>(),
  },
  /** Asks the bank whose account this is. `account_name` is `null` if the bank gives no names. */
  checkBeneficiaryName: {
    access: 'agent',
    hourlyLimit: 120,
    input: beneficiaryAccountInput,
    result: declareResult<{account_name: string | null}>(),
  },
  /** The beneficiary is `verified` if `name` is what the caller's name check returned. */
  addBeneficiary: {
    access: 'agent',
    hourlyLimit: 120,
    input: beneficiaryAccountInput.extend({
      name: personNameSchema,
      /** For `beneficiary_mobile`. It is passed to the partner, and never stored. */
      mobile: mobileSchema.nullish(),
    }),
    result: declareResult<BeneficiarySummary>(),
  },
  deleteBeneficiary: {
    access: 'agent',
    input: z.object({beneficiary_id: documentIdSchema}),
    result: declareResult(),
  },
  /** `otp_reference` is set if the partner issued the OTP; `sendTransfer` takes it back. */
  sendTransferOtp: {
    access: 'agent',
    hourlyLimit: 120,
    input: transferInput,
    result: declareResult<{otp_reference: string | null}>(),
  },
  sendTransfer: {
    access: 'agent',
    requiresPin: TRANSFER_SERVICE.requiresPin,
    input: transferInput.extend({
      ...getCredentialFields(TRANSFER_SERVICE),
      mode: z.enum(TRANSFER_MODES),
      otp: partnerOtpSchema.nullish(),
      otp_reference: partnerReferenceSchema.nullish(),
      location: coordinatesSchema.nullish(),
      device: deviceDetailsSchema.nullish(),
    }),
    result: declareResult<TransactionResult>(),
  },
} satisfies CallTable;
