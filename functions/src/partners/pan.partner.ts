import type {
  PanApplicant,
  PanCorrection,
  PanDocumentKind,
  PanStatus,
} from '@contract';

import type {MoneyPartner, MoneyRequest, PartnerOutcome} from './money.partner';

/** An adapter must not store or log `applicant.aadhaar` or `documents`. */
export interface PanRequest extends MoneyRequest {
  applicant: PanApplicant;
  /** `null` for a new application. */
  correction: PanCorrection | null;
  /** JPEG or PNG, in base64. */
  documents: Partial<Record<PanDocumentKind, string>>;
}

export interface PanProgress {
  status: PanStatus;
  ackNo?: string;
  /** For `rejected`: text that the agent can read to the customer. */
  rejectionReason?: string;
}

/** The PAN agency. `queryStatus` reports the submission and its fee, not the application. */
export interface PanPartner extends MoneyPartner {
  /** `success` means that the agency took the application; put its number in `payload.ack_no`. */
  submit(request: PanRequest): Promise<PartnerOutcome>;
  /** The progress of a successful submission. It must have no side effect. */
  queryApplication(query: {
    reference: string;
    ackNo: string | null;
    agentId: string;
  }): Promise<PanProgress>;
}
