import type {Deadline, MoneyRequest} from './money.partner';

export interface UpiCollectionRequest extends Omit<
  MoneyRequest,
  keyof Deadline
> {
  /** The company's UPI address. `reference` is the QR's `tr` value. */
  upiAddress: string;
  /** Epoch milliseconds after which the partner should decline a payment. */
  expiresAt: number;
}

/** Money that has reached the company's account. */
export interface UpiPayment {
  utr: string;
  /** The amount received. The wallet is credited with this, not with the amount requested. */
  amountPaise: number;
}

/** The bank or gateway that reports payments to the company's UPI address. */
export interface UpiCollectionPartner {
  /**
   * Announces a QR before the agent sees it. A retry repeats the same `reference`.
   * `upiLink` is the gateway's own `upi://pay` link, or `null` if Khidki should build one.
   */
  registerCollection(
    request: UpiCollectionRequest,
  ): Promise<{upiLink: string | null}>;
  /** The payment for `reference`, or `null` if there is none yet. It must have no side effect. */
  findPayment(reference: string): Promise<UpiPayment | null>;
}
