import type {Coordinates, DeviceDetails} from '../input/identifiers';

/** `aepsEvidence/{transaction id}`: only admins read it. */
export interface AepsEvidence {
  id: string;
  user_id: string;
  /** When the server received the customer's consent. */
  consented_at: number;
  device: DeviceDetails | null;
  /** Rounded to two decimals, about one kilometre. */
  location: Coordinates;
  /** When the risk scan examines the transaction; `null` once it has. */
  next_check_at: number | null;
}

export type RiskAlertKind =
  | 'shared_payout_account'
  | 'split_withdrawal'
  | 'repeated_enquiries'
  | 'unusual_location'
  | 'aeps_idle'
  | 'qr_contradicted'
  | 'qr_unpaid'
  | 'qr_uncredited';

export const RISK_ALERT_STATUSES = ['open', 'closed'] as const;
export type RiskAlertStatus = (typeof RISK_ALERT_STATUSES)[number];

/** The values that an alert shows, by their labels' keys. */
export interface RiskFacts {
  customer?: string;
  account?: string;
  distance_km?: number;
  approved_paise?: number;
  approved_utr?: string;
  paid_paise?: number;
  paid_utr?: string;
}

/** `riskAlerts/{kind}_{subject}`: something that an admin should look at. Only admins read it. */
export interface RiskAlert {
  id: string;
  kind: RiskAlertKind;
  status: RiskAlertStatus;
  user_ids: string[];
  transaction_ids: string[];
  topup_id: string | null;
  facts: RiskFacts;
  raised_at: number;
}
