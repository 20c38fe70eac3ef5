import type {Service} from '../services';

export interface AgentNotice {
  text: string;
  expires_at: number;
}

/** `settings/business`: set by admins, readable by every signed-in user. */
export interface BusinessSettings {
  company_name: string;
  company_upi_address: string | null;
  /** The account that agents deposit into, so its number is not masked. */
  company_bank_account: {account_no: string; ifsc: string} | null;
  pan_fee_paise: number;
  /** Tax withheld from commission, once an agent's financial year passes `tds_threshold_paise`. */
  tds_percent: number;
  tds_threshold_paise: number;
  /** For each agent and IST day. 0 queues every payout. */
  instant_payout_limit_paise: number;
  messaging_url: string | null;
  /** Public, like `company_name` and `messaging_url`: signed-out screens show them. */
  support_phone: string | null;
  /** An older app shows only a request to update. */
  min_app_version: string | null;
  paused_services: Service[];
  /** What agents are told about a paused service. */
  pause_reasons: Partial<Record<Service, string>>;
  notice: AgentNotice | null;
}

export const BUSINESS_SETTINGS_ID = 'business';

/** Each is in effect until an admin saves that setting. */
export const DEFAULT_BUSINESS_SETTINGS: BusinessSettings = {
  company_name: 'Khidki',
  company_upi_address: null,
  company_bank_account: null,
  pan_fee_paise: 10_700,
  tds_percent: 2,
  tds_threshold_paise: 2_000_000,
  instant_payout_limit_paise: 10_000_000,
  messaging_url: null,
  support_phone: null,
  min_app_version: null,
  paused_services: [],
  pause_reasons: {},
  notice: null,
};

/** Attributes of the scanner's `PidOptions`. The defaults are `env` P, `fType` 2 and no `wadh`. */
export interface ScannerOptions {
  env?: 'P' | 'PP' | 'S';
  fType?: 0 | 1 | 2;
  wadh?: string;
}

/** The extra steps that the banking partner requires. The server enforces them. */
export interface PartnerSteps {
  agent_enrolment: boolean;
  agent_ekyc: boolean;
  agent_daily_fingerprint: boolean;
  aeps_customer_mobile: boolean;
  /** Withdrawals above this amount need a customer OTP; `null` for never. */
  aeps_otp_above_paise: number | null;
  /** A customer's iris is accepted in place of their fingerprint. */
  aeps_iris?: boolean;
  remitter_id_document: boolean;
  /** A remitter's fingerprint, birth date and address, once. */
  remitter_ekyc: boolean;
  /** The partner has its own monthly limit for each remitter. */
  remitter_limit: boolean;
  beneficiary_mobile: boolean;
  transfer_otp: boolean;
  /** The phone's location with each transfer and card withdrawal. AEPS always requires it. */
  agent_location: boolean;
  scanner_options?: Partial<
    Record<'customer' | 'agent_daily' | 'ekyc', ScannerOptions>
  >;
}
