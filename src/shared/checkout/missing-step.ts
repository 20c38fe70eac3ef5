import {getRefusalDetails} from '@api/errors';
import type {PartnerSteps} from '@contract';

export type PartnerStep = keyof PartnerSteps;

/** The declared step for lack of which the server refused, or `null` for any other `error`. */
export function findMissingStep(error: unknown): PartnerStep | null {
  const {reason, field, code} = getRefusalDetails(error) ?? {};
  if (reason === 'agent_fingerprint_required') return 'agent_daily_fingerprint';
  if (reason === 'location_required') return 'agent_location';
  if (field === 'customer_mobile' && code === 'required')
    return 'aeps_customer_mobile';
  if (code === 'customer_otp_required') return 'aeps_otp_above_paise';
  if (code === 'id_document_required') return 'remitter_id_document';
  if (code === 'beneficiary_mobile_required') return 'beneficiary_mobile';
  if (code === 'transfer_otp_required') return 'transfer_otp';
  return null;
}
