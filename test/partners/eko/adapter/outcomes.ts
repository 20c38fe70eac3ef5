import {PARTNER_ID} from './client';

const STATUSES_BY_TX_STATUS = {
  0: 'success',
  1: 'failed',
  3: 'refund_pending',
  4: 'reversed',
};

/** The envelope statuses with which Eko rejects a submission without moving money. */
const REASONS_BY_REJECTION = {
  97: 'declined',
  208: 'amount_rejected',
  319: 'provider_down',
  346: 'declined',
  347: 'partner_low_balance',
  945: 'bank_limit',
  1297: 'declined',
  1464: 'declined',
};

/** Declined transfers share one status, and differ only in this text. */
const REASON_PATTERNS = [
  [/insufficient balance/i, 'partner_low_balance'],
  [/otp/i, 'otp_rejected'],
  [/limit/i, 'bank_limit'],
];
const TRANSFER_DECLINED = 55;
const NOT_FOUND = 463;

function getDeclineReason({status, data}) {
  // In a withdrawal, the same words would be about the customer's own account.
  if (status !== TRANSFER_DECLINED) return 'declined';
  const match = REASON_PATTERNS.find(([pattern]) => pattern.test(data.reason));
  return match?.[1] ?? 'declined';
}

function getProviderRef({data}) {
  return data.tid ? String(data.tid) : undefined;
}

/** A missing or unlisted `tx_status` is pending. */
function toOutcome(envelope, buildPayload) {
  const {data} = envelope;
  const status = STATUSES_BY_TX_STATUS[data.tx_status] ?? 'pending';
  const providerRef = getProviderRef(envelope);
  if (status === 'failed' || status === 'reversed') {
    const reason = getDeclineReason(envelope);
    const code = envelope.status ? String(envelope.status) : undefined;
    return {status, providerRef, reason, code};
  }
  if (!providerRef) return {status: 'pending'};
  return {status, providerRef, payload: buildPayload(data)};
}

function buildBankPayload({bank_ref_num, channel_desc}) {
  return {bank_reference: bank_ref_num, transfer_mode: channel_desc};
}

export function toSubmissionOutcome(envelope, buildPayload = buildBankPayload) {
  const reason = REASONS_BY_REJECTION[envelope.status];
  if (!reason) return toOutcome(envelope, buildPayload);
  return {
    status: 'failed',
    providerRef: getProviderRef(envelope),
    reason,
    code: String(envelope.status),
  };
}

/** The `MoneyPartner` members. Eko has one status query and one balance for all its services. */
export function createMoneyPartner(client, buildPayload = buildBankPayload) {
  return {
    id: PARTNER_ID,
    fetchBalance: client.fetchBalance,
    async queryStatus({reference, fetchReference, signal}) {
      const envelope = await client.sendRequest(
        'GET',
        '/tools/reference/transaction',
        {client_ref_id: fetchReference ?? reference},
        signal,
      );
      if (envelope.response_status_id === NOT_FOUND)
        return {status: 'unknown_reference'};
      return toOutcome(envelope, buildPayload);
    },
  };
}
