import type {IdDocument, TransferMode} from '@contract';

import type {
  MoneyPartner,
  MoneyRequest,
  PartnerAgent,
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

interface RemitterRequest {
  agent: PartnerAgent;
  remitter: {mobile: string; name: string};
}

/** Who sends how much to whom. */
export interface TransferDetails extends RemitterRequest {
  /** `partnerRef` is what `addBeneficiary` returned. */
  beneficiary: BankAccount & {name: string; partnerRef: string | null};
  amountPaise: number;
}

export interface TransferRequest
  extends MoneyRequest, TransferDetails, RequestOrigin {
  mode: TransferMode;
  /** Set only if `sendTransferOtp` issued it. Adapters must not store or log `code`. */
  otp: {code: string; reference: string} | null;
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
    request: RemitterRequest & {beneficiary: BankAccount & {name: string}},
  ): Promise<{partnerRef: string | null}>;
  /**
   * For a partner that declares `transfer_otp`, sends that OTP itself and checks it
   * in `submit`. Without this method, Khidki sends and checks the OTP.
   */
  sendTransferOtp?(request: TransferDetails): Promise<{otpReference: string}>;
  submit(request: TransferRequest): Promise<PartnerOutcome>;
}
