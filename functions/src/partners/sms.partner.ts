export const OTP_PURPOSES = [
  'remitter_access',
  'transfer',
  'payout_account',
  'account_activation',
  'password_reset',
  'pin_reset',
] as const;
export type OtpPurpose = (typeof OTP_PURPOSES)[number];

export interface SmsPartner {
  /**
   * Delivers `code`. Indian operators accept registered templates only, so the
   * adapter selects the wording by `purpose`. It must not store or log `code`.
   */
  sendOtp(message: {
    mobile: string;
    purpose: OtpPurpose;
    code: string;
  }): Promise<void>;
}
