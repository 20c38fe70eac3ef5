import type {Language} from '@contract';

export const OTP_PURPOSES = [
  'remitter_access',
  'transfer',
  'payout_account',
  'account_activation',
  'password_reset',
  'pin_reset',
  'mobile_verification',
] as const;
export type OtpPurpose = (typeof OTP_PURPOSES)[number];

/** The variables of the bill system's confirmation templates. */
export interface BillConfirmationMessage {
  mobile: string;
  isPaid: boolean;
  billerName: string;
  /** The last four characters of the customer's id at the biller. */
  customerRef: string;
  amountPaise: number;
  feePaise: number;
  /** The bill system's reference, or else Khidki's. */
  reference: string;
  createdAt: number;
}

export const NOTICE_PURPOSES = [
  'mobile_changed',
  'account_deleted',
  'deletion_stopped',
] as const;
export type NoticePurpose = (typeof NOTICE_PURPOSES)[number];

export interface SmsPartner {
  /**
   * Delivers a customer's receipt under the template registered for `language`.
   * It must not store or log `mobile`.
   */
  sendReceipt(message: {
    mobile: string;
    language: Language;
    text: string;
  }): Promise<void>;
  /** Tells a customer the result of their bill payment. After an error it is repeated twice. */
  sendBillConfirmation(message: BillConfirmationMessage): Promise<void>;
  /**
   * Delivers `code`. Indian operators accept registered templates only, so the
   * adapter selects the wording by `purpose`. It must not store or log `code`.
   */
  sendOtp(message: {
    mobile: string;
    purpose: OtpPurpose;
    code: string;
  }): Promise<void>;
  /** Delivers the template for `purpose`, which has no variables. */
  sendNotice(message: {mobile: string; purpose: NoticePurpose}): Promise<void>;
}
