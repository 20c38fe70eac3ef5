import {defineCollection, type Expiring} from './collection';

/** `beneficiaries/{id}`: server-only, because it holds the full account number. */
export interface Beneficiary {
  id: string;
  remitter_id: string;
  name: string;
  account_no: string;
  ifsc: string;
  bank_name: string;
  verified: boolean;
  /** The transfer partner that last registered it. Without one, it is registered at its next transfer. */
  partner_id?: string;
  /** That partner's own id for this beneficiary, if it keeps one. */
  partner_ref: string | null;
  /** Set when a beneficiary with a transfer is deleted, because no other record has the full account number. */
  is_hidden?: true;
  created_at: number;
}

/** `remitterGrants/{uid}_{remitter_id}`: the remitter gave an OTP at this agent's shop. */
export interface RemitterGrant {
  user_id: string;
  remitter_id: string;
  granted_at: number;
}

export const beneficiariesCollection =
  defineCollection<Beneficiary>('beneficiaries');
export const remitterGrantsCollection =
  defineCollection<RemitterGrant>('remitterGrants');

/** `nameChecks/{uid}_{beneficiary_id}`: the bank's name for an account, until the agent accepts it. */
export const nameChecksCollection = defineCollection<Expiring & {name: string}>(
  'nameChecks',
);
