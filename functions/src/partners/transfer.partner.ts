import type {IdDocument, PersonalDetails, TransferMode} from '@contract';

import type {FingerprintProof} from './aeps.partner';
import type {
  MoneyPartner,
  MoneyRequest,
  PartnerAgent,
  PartnerOtp,
  PartnerOutcome,
  RequestOrigin,
} from './money.partner';

export interface BankAccount {
  accountNo: string;
  ifsc: string;
}

/** `unsupported`: the account's bank does not answer name checks. */
export type NameCheckResult =
  {status: 'found'; name: string} | {status: 'invalid_account' | 'unsupported'};

export interface RemitterRequest {
  agent: PartnerAgent;
  remitter: {mobile: string; name: string};
}

/** Who sends how much to whom. */
export interface TransferDetails extends RemitterRequest {
  /** `partnerRef` is what this partner's `addBeneficiary` returned. */
  beneficiary: BankAccount & {name: string; partnerRef: string | null};
  amountPaise: number;
}

export interface TransferRequest
  extends MoneyRequest, TransferDetails, RequestOrigin {
  mode: TransferMode;
  /** Set only if `sendTransferOtp` issued it. */
  otp: PartnerOtp | null;
}

/** The partner's own record of a remitter. */
export interface RemitterProfile {
  /** True for a remitter whom the partner does not know, too. */
  needsEkyc: boolean;
  /** Left this month, counting transfers made outside Khidki; `null` if not stated. */
  remainingPaise: number | null;
}

export interface RemitterRegistry {
  getProfile(request: RemitterRequest): Promise<RemitterProfile>;
  /** It may be repeated for one remitter. Adapters must not store or log the request. */
  startEkyc(
    request: RemitterRequest & FingerprintProof & {details: PersonalDetails},
  ): Promise<
    | {status: 'otp_sent'; otpReference: string}
    | {status: 'verified' | 'rejected'}
  >;
  confirmEkyc(
    request: RemitterRequest & {otp: PartnerOtp},
  ): Promise<{isAccepted: boolean}>;
}

export interface RefundRequest {
  agent: PartnerAgent;
  reference: string;
  providerRef: string | null;
}

export interface TransferRefunds {
  sendOtp(request: RefundRequest): Promise<{otpReference: string}>;
  /** The wallet is credited only when `queryStatus` then reports the failure. */
  releaseRefund(
    request: RefundRequest & {otp: PartnerOtp},
  ): Promise<{isAccepted: boolean}>;
}

export interface TransferPartner extends MoneyPartner {
  /**
   * Called after the remitter has proved their mobile. One that the partner already
   * knows counts as accepted. `idDocument` is set only if `remitter_id_document` is
   * declared; adapters must not store or log it.
   */
  registerRemitter(
    request: RemitterRequest & {idDocument: IdDocument | null},
  ): Promise<{isAccepted: boolean}>;
  checkAccountName(
    request: BankAccount & {agent: PartnerAgent},
  ): Promise<NameCheckResult>;
  /** Must be idempotent. `partnerRef` is `null` if the partner keeps no beneficiaries. */
  addBeneficiary(
    request: RemitterRequest & {
      /** `mobile` is set only if `beneficiary_mobile` is declared. */
      beneficiary: BankAccount & {name: string; mobile: string | null};
    },
  ): Promise<{partnerRef: string | null}>;
  /**
   * For a partner that declares `transfer_otp`, sends that OTP itself and checks it
   * in `submit`. Without this method, Khidki sends and checks the OTP.
   */
  sendTransferOtp?(request: TransferDetails): Promise<{otpReference: string}>;
  submit(request: TransferRequest): Promise<PartnerOutcome>;
  /** Required if `remitter_ekyc` or `remitter_limit` is declared. */
  remitters?: RemitterRegistry;
  /** Required if an outcome can be `refund_pending`. */
  refunds?: TransferRefunds;
}
