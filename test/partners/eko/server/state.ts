import {generateDigits} from '@dev/partners/network';

export const TX_STATUS = {
  success: '0',
  failed: '1',
  awaited: '2',
  refundPending: '3',
  refunded: '4',
};

/** A successful envelope. */
export function buildSuccess(responseTypeId, data = {}) {
  return {
    status: 0,
    response_status_id: 0,
    response_type_id: responseTypeId,
    data,
  };
}

export function buildList(responseTypeId, list_elements, attributes = {}) {
  return {
    status: 0,
    response_type_id: responseTypeId,
    param_attributes: {...attributes, list_elements},
  };
}

/** Eko rejects with HTTP 200 and a non-zero `status`. */
export function buildRejection(status, fields = {}) {
  return {status, response_status_id: 1, response_type_id: status, ...fields};
}

/** What the loopback server remembers. Amounts are rupees, as in Eko's API. */
export class EkoState {
  balance = 1_000_000;
  /** The `tx_status` of the next accepted transaction. */
  nextTxStatus = TX_STATUS.success;
  agentsByCode = new Map();
  sendersByMobile = new Map();
  billsByReference = new Map();
  transactions = [];
  latestOtpsByMobile = new Map();
  #otpsByReference = new Map();
  #usedCaptures = new Set();

  /** Returns the reference of a new OTP, which is valid only for `subject`. */
  issueOtp(mobile, subject, digitCount = 4) {
    const reference = generateDigits(9);
    const code = generateDigits(digitCount);
    this.#otpsByReference.set(reference, {code, subject});
    this.latestOtpsByMobile.set(mobile, code);
    return reference;
  }

  consumeOtp({otp, otp_ref_id}, subject) {
    const issued = this.#otpsByReference.get(otp_ref_id);
    if (issued?.code !== otp || issued.subject !== subject) return false;
    return this.#otpsByReference.delete(otp_ref_id);
  }

  /** A capture must be of type X with `fType` 2, and is valid once. */
  consumeCapture(piddata) {
    const isValid =
      piddata.includes('<Data type="X"') &&
      piddata.includes('fType="2"') &&
      !this.#usedCaptures.has(piddata);
    this.#usedCaptures.add(piddata);
    return isValid;
  }

  /** `client_ref_id` is no idempotency key at Eko, so a repeat makes a second transaction. */
  addTransaction(
    {client_ref_id, amount, customer_id},
    txStatus = this.nextTxStatus,
  ) {
    const transaction = {
      tid: generateDigits(10),
      bank_ref_num: `6${generateDigits(11)}`,
      tx_status: txStatus,
      client_ref_id,
      customer_id,
      amount,
    };
    this.nextTxStatus = TX_STATUS.success;
    this.transactions.push(transaction);
    return transaction;
  }
}
