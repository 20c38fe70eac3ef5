import type {DeletionBlocker} from '../features/deletion';
import type {StateCode} from '../input/states';

export type Role = 'retailer' | 'distributor' | 'admin';
export type KycStatus = 'pending' | 'approved' | 'rejected';
export type UserStatus = 'active' | 'disabled' | 'deleted';

export type BalanceLevel = 'low' | 'sufficient';

export const LOW_BALANCE_PAISE = 100_000;

export function getBalanceLevel(balancePaise: number): BalanceLevel {
  return balancePaise < LOW_BALANCE_PAISE ? 'low' : 'sufficient';
}

/** Until `expires_at`, an OTP alone sets the password of an account that has no PIN. */
export interface Activation {
  kind: 'invitation' | 'reset';
  expires_at: number;
}

/** The certified details that an agent can edit. */
export type ShopDetails = Pick<User, 'shop_name' | 'state'>;

/** The details as an approver accepted them. */
export interface KycApproval extends ShopDetails {
  name: string;
  approved_at: number;
}

/** An agent's completed one-time steps at one banking partner. */
export interface PartnerEnrolment {
  agent_code?: string;
  has_ekyc?: boolean;
}

/** `users/{uid}`. In every record, times are epoch milliseconds. */
export interface User {
  id: string;
  role: Role;
  name: string;
  shop_name: string;
  mobile: string;
  /** When an OTP showed that the user holds `mobile`. */
  mobile_verified_at: number | null;
  email: string;
  pan: string;
  state: StateCode;
  parent_id: string | null;
  /** Set for distributors only. */
  referral_code: string | null;
  /** Lower-case prefixes of the name, shop name and mobile; see `buildSearchTokens`. */
  search_tokens: string[];
  kyc_status: KycStatus;
  kyc_reason: string | null;
  kyc_submitted_at: number;
  kyc_decided_by_role: Role | null;
  /** The latest approval, which the certificate shows. */
  kyc_approval: KycApproval | null;
  /** Evidence for the next KYC decision, which deletes it. */
  pan_photo_id: string | null;
  shop_photo_id: string | null;
  /** An approved agent's request to certify edited shop details. `kyc_reason` explains a rejection. */
  shop_change_status: 'pending' | 'rejected' | null;
  /** Whether only an admin can decide the latest shop change. Stored so that a distributor's query can count the others. */
  is_shop_change_for_admin?: boolean;
  /** The migration found another approved account with this PAN. */
  has_shared_pan: boolean;
  /** Set by an invitation or an admin's reset, until the user has a PIN. */
  activation: Activation | null;
  /** The account came from a spreadsheet, so its mobile may be mistyped. Without a PIN, it needs its PAN to sign in. */
  is_imported?: true;
  /** When the mobile was last changed, or the password or PIN last reset. */
  recovered_at: number | null;
  /** By partner id. */
  enrolments?: Record<string, PartnerEnrolment>;
  /** `null` until the first sign-in sets a PIN. */
  pin_hash: string | null;
  pin_fail_count: number;
  /** A session is valid only while its `pin_epoch` claim equals this. */
  pin_epoch: number;
  /** Password sign-ins older than this cannot call the PIN functions. */
  sessions_revoked_at: number | null;
  locked_until: number | null;
  status: UserStatus;
  status_set_by_role: Role | null;
  /** Why a closing account was reopened, until the user dismisses the notice. */
  deletion_blocker: DeletionBlocker | null;
  /** This and the next let the Dashboard mark news without a query. Each is absent until its first item. */
  unredeemed_coupons?: {id: string; expires_at: number}[];
  /** The tickets with an answer that the user has not opened. */
  unread_ticket_ids?: string[];
  /** Set once an admin has changed it; see `getAepsDailyLimit`. */
  aeps_daily_limit_paise?: number;
  /** When an admin last renewed the approval that AEPS needs after three idle months. */
  aeps_approved_at?: number;
  /** The schedule updates this and `last_active_day` for retailers only, for their distributor's queries. */
  balance_level: BalanceLevel;
  /** The IST day of the latest successful transaction, or else of the registration. */
  last_active_day: string;
  created_at: number;
}

/** A user as the app holds it. */
export type UserProfile = Omit<User, 'pin_hash'>;

/** `audit/{id}`: one privileged action. It holds ids, never personal details. */
export interface AuditRecord {
  id: string;
  actor_id: string;
  /** The name of the callable or script that acted. */
  action: string;
  /** The user whom the action affected, if any. */
  user_id: string | null;
  /** The document that the action changed, if it is not the user's. */
  target_id: string | null;
  reason: string | null;
  /** A field that the action changed also has its earlier value, as `previous_{field}`. */
  details: AuditDetails;
  at: number;
}

export type AuditDetails = Record<string, string | number | boolean | null>;

/** `details`, with the earlier value of each of its fields that `previous` has. */
export function addPreviousValues(
  details: AuditDetails,
  previous: AuditDetails,
): AuditDetails {
  const previousEntries = Object.entries(previous)
    .filter(([field]) => field in details)
    .map(([field, value]) => [`previous_${field}`, value]);
  return {...details, ...Object.fromEntries(previousEntries)};
}

/** The earlier values in `details`, by their fields' own names. */
export function getPreviousValues(details: AuditDetails): AuditDetails {
  return Object.fromEntries(
    Object.entries(details)
      .filter(([field]) => field.startsWith('previous_'))
      .map(([field, value]) => [field.replace('previous_', ''), value]),
  );
}
