import {z} from 'zod';

import {
  type CallTable,
  computeUploadLimit,
  declareResult,
} from '../call-definition';
import {documentIdSchema} from '../input/identifiers';
import {MAX_PHOTO_BASE64_LENGTH} from '../input/photo';
import {paiseSchema} from '../input/rupees';
import type {
  DisplayStatus,
  FailureReason,
  TransactionResult,
} from '../records/transaction';
import {getCredentialFields} from '../services/inputs';
import {PAN_SERVICE} from '../services/pan';
import {
  listPanDocumentKinds,
  PAN_DOCUMENT_SCHEMAS,
  panApplicantSchema,
  panCorrectionSchema,
  type PanDocumentKind,
  type PanKind,
} from './pan-fields';

export * from './pan-birth-date';
export * from './pan-fields';

/** The agency's form for each kind of application. */
export const PAN_FORM_NAMES: Record<PanKind, string> = {
  new: 'Form 93',
  correction: 'CR-01',
};

export type PanStatus = 'submitted' | 'processing' | 'accepted' | 'rejected';

/** `panApplications/{id}`. Its `id` is that of the fee's transaction. */
export interface PanApplication {
  id: string;
  user_id: string;
  kind: PanKind;
  applicant_name: string;
  /** `rejected` also when the transaction failed or was reversed. */
  status: PanStatus;
  ack_no: string | null;
  /** The kinds of the documents that were sent. The photos are not stored. */
  documents: PanDocumentKind[];
  /** The agency's own text. */
  rejection_reason: string | null;
  /** Copied from the transaction, in the commit that settles it. */
  payment_status: DisplayStatus;
  payment_failure: FailureReason | null;
  /** When the agency last reported the status. */
  checked_at: number | null;
  /** When the schedule next asks the agency; `null` when it will not. */
  next_check_at: number | null;
  created_at: number;
}

/** Whether the agency may still change the status. */
export function isPanApplicationOpen({
  status,
}: Pick<PanApplication, 'status'>): boolean {
  return status === 'submitted' || status === 'processing';
}

export const PAN_REFUSALS = ['pan_fee_changed'] as const;

const submissionFields = {
  ...getCredentialFields(PAN_SERVICE),
  /** The fee that the agent confirmed. It must equal the current setting. */
  fee_paise: paiseSchema,
  consent: z.literal(true, {error: 'pan_consent_required'}),
  applicant: panApplicantSchema,
};

export const panCalls = {
  submitPan: {
    access: 'agent',
    requiresPin: PAN_SERVICE.requiresPin,
    hourlyLimit: 60,
    maxRequestBytes: computeUploadLimit(
      listPanDocumentKinds('correction').length * MAX_PHOTO_BASE64_LENGTH,
    ),
    input: z.discriminatedUnion('kind', [
      z.object({
        ...submissionFields,
        kind: z.literal('new'),
        documents: PAN_DOCUMENT_SCHEMAS.new,
      }),
      z.object({
        ...submissionFields,
        kind: z.literal('correction'),
        correction: panCorrectionSchema,
        documents: PAN_DOCUMENT_SCHEMAS.correction,
      }),
    ]),
    result: declareResult<TransactionResult>(),
  },
  /** Asks the agency about the caller's own application now. */
  checkPanApplication: {
    access: 'user',
    hourlyLimit: 120,
    input: z.object({application_id: documentIdSchema}),
    result: declareResult<{application: PanApplication}>(),
  },
} satisfies CallTable;
