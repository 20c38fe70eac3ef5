import {ADMIN_REFUSALS} from './features/admin';
import {AEPS_REFUSALS} from './features/aeps';
import {AUTH_REFUSALS} from './features/auth';
import {BILLS_REFUSALS} from './features/bills';
import {CASH_REFUSALS} from './features/cash';
import {CHECKOUT_REFUSALS} from './features/checkout';
import {COUPONS_REFUSALS} from './features/coupons';
import {DELETION_REFUSALS} from './features/deletion';
import {DOWNLINE_REFUSALS} from './features/downline';
import {DUES_REFUSALS} from './features/dues';
import {EARNINGS_REFUSALS} from './features/earnings';
import {IDENTITY_REFUSALS} from './features/identity';
import {IMPORTS_REFUSALS} from './features/imports';
import {PAN_REFUSALS} from './features/pan';
import {PARTNER_STEP_REFUSALS} from './features/partner-steps';
import {PAYOUTS_REFUSALS} from './features/payouts';
import {PHOTOS_REFUSALS} from './features/photos';
import {PROFILE_REFUSALS} from './features/profile';
import {REPORTS_REFUSALS} from './features/reports';
import {SAVED_ACCOUNTS_REFUSALS} from './features/saved-accounts';
import {SUPPORT_REFUSALS} from './features/support';
import {TAX_REFUSALS} from './features/tax';
import {TOPUPS_REFUSALS} from './features/topups';
import {TRANSFER_REFUSALS} from './features/transfer';

/** The closed list of reasons for which a callable refuses. */
export const REFUSAL_REASONS = [
  'invalid_input',
  'unknown_call',
  'request_too_large',
  'unauthenticated',
  'pin_required',
  'session_ended',
  'account_disabled',
  'forbidden',
  'kyc_required',
  'wrong_pin',
  'locked',
  'not_found',
  'already_decided',
  'rate_limited',
  'partner_unreachable',
  'otp_wrong',
  'otp_expired',
  ...ADMIN_REFUSALS,
  ...AEPS_REFUSALS,
  ...AUTH_REFUSALS,
  ...BILLS_REFUSALS,
  ...CASH_REFUSALS,
  ...CHECKOUT_REFUSALS,
  ...COUPONS_REFUSALS,
  ...DELETION_REFUSALS,
  ...DOWNLINE_REFUSALS,
  ...DUES_REFUSALS,
  ...IDENTITY_REFUSALS,
  ...EARNINGS_REFUSALS,
  ...IMPORTS_REFUSALS,
  ...PAN_REFUSALS,
  ...PARTNER_STEP_REFUSALS,
  ...PAYOUTS_REFUSALS,
  ...PHOTOS_REFUSALS,
  ...PROFILE_REFUSALS,
  ...REPORTS_REFUSALS,
  ...SAVED_ACCOUNTS_REFUSALS,
  ...SUPPORT_REFUSALS,
  ...TAX_REFUSALS,
  ...TOPUPS_REFUSALS,
  ...TRANSFER_REFUSALS,
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/**
 * Values that explain a refusal. The app formats keys that end in `_paise` as
 * rupees, and keys that end in `_until` or `_at` as IST times.
 */
export interface RefusalValues {
  /** The input field at fault, as a dotted path. */
  field?: string;
  /** For `invalid_input`: the schema's error code. */
  code?: string;
  [key: string]: string | number | undefined;
}

/** The `details` of a refusal's `HttpsError`. */
export interface RefusalDetails extends RefusalValues {
  reason: RefusalReason;
}
