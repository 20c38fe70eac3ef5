import type {
  AepsBank,
  AepsService,
  Biometric,
  Coordinates,
  CustomerAccountData,
  DeviceDetails,
} from '@contract';

import type {
  MoneyPartner,
  MoneyRequest,
  PartnerAgent,
  PartnerOutcome,
} from './money.partner';

/** Adapters must not store or log `aadhaar` or `pidXml`. */
export interface FingerprintProof {
  aadhaar: string;
  /** The scanner's `PidData`, unchanged. */
  pidXml: string;
  location: Coordinates;
  device: DeviceDetails | null;
  ipAddress: string;
}

interface FingerprintInput {
  aadhaar: string;
  pid_xml: string;
  location: Coordinates;
  device?: DeviceDetails | null;
}

export function toFingerprintProof(
  {aadhaar, pid_xml, location, device = null}: FingerprintInput,
  ipAddress: string,
): FingerprintProof {
  return {aadhaar, pidXml: pid_xml, location, device, ipAddress};
}

/** A customer's `aadhaar` has 16 digits if it is a Virtual ID. */
export interface AepsRequest extends MoneyRequest, FingerprintProof {
  service: AepsService;
  /** `iris` only if `aeps_iris` is declared. Report either mismatch as `fingerprint_mismatch`. */
  biometric: Biometric;
  bankId: string;
  customerMobile: string | null;
  /** From `sendCustomerOtp`. The OTP itself is inside `pidXml`. */
  otpReference: string | null;
}

export interface AepsPartner extends MoneyPartner {
  listBanks(): Promise<AepsBank[]>;
  submit(
    request: AepsRequest,
  ): Promise<PartnerOutcome & {account?: CustomerAccountData}>;
  /** Called only if `agent_daily_fingerprint` is declared. `needsEkyc` makes the agent repeat `agent_ekyc`. */
  verifyAgent(
    request: FingerprintProof & {agent: PartnerAgent; bankId: string},
  ): Promise<{isVerified: boolean; needsEkyc?: boolean}>;
  /** Called only if `aeps_otp_above_paise` is declared. The customer's bank sends the SMS. */
  sendCustomerOtp(request: {
    agent: PartnerAgent;
    aadhaar: string;
    bankId: string;
    amountPaise: number;
    customerMobile: string | null;
    location: Coordinates;
  }): Promise<{otpReference: string}>;
}
