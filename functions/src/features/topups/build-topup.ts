import {toParty, type TopupRequest, type User} from '@contract';

type TopupFields = Partial<TopupRequest> &
  Pick<
    TopupRequest,
    'id' | 'amount_paise' | 'approver_id' | 'request_digest' | 'created_at'
  >;

/** A pending top-up of the wallet of `agent`. */
export function buildTopup(agent: User, fields: TopupFields): TopupRequest {
  return {
    user_id: agent.id,
    requester: fields.approver_id ? toParty(agent) : null,
    mode: 'manual',
    terms: null,
    is_sent: false,
    utr: null,
    slip_url: null,
    qr: null,
    status: 'pending',
    decided_by: null,
    reason: null,
    closed_as: null,
    decision_ref: null,
    next_check_at: null,
    decided_at: null,
    ...fields,
  };
}
