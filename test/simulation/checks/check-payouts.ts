import {formatDay} from '../model/calendar';
import {addAmount} from '../model/expected-books';
import {INSTANT_PAYOUT_LIMIT_PAISE} from '../model/payouts';

export function* checkPayouts({model, network, stored}) {
  for (const {
    id,
    user_id,
    amount_paise,
    reference,
    status,
    in_review,
  } of stored.payouts) {
    if (model.payouts.requests.get(id)?.amountPaise !== amount_paise)
      yield `payout without a matching request: ${id}`;
    if (reference === null) continue;

    const partnerStatus = network.records.get(reference)?.status ?? 'no record';
    const expectedStatuses =
      partnerStatus === 'success' ? ['paid'] : ['failed', 'reversed'];
    if (!expectedStatuses.includes(status))
      yield `payout status: ${id} is ${status}, the partner has ${partnerStatus}`;
    if (in_review) yield `still in review: payout ${id}`;
    if (!model.payouts.ownAccountUserIds.has(user_id))
      yield `instant payout to a doubtful name: ${id}`;
  }
}

/** A payout that failed for a time freed its part of the limit, so only unchanged successes count. */
export function* checkPayoutLimits({network, stored}) {
  const sentAmounts = new Map();
  for (const {user_id, reference, sent_at} of stored.payouts) {
    const record = network.records.get(reference);
    if (record?.status === 'success' && !record.wasChanged)
      addAmount(
        sentAmounts,
        `${user_id}/${formatDay(sent_at)}`,
        record.amountPaise,
      );
  }
  for (const [key, sentPaise] of sentAmounts) {
    if (sentPaise > INSTANT_PAYOUT_LIMIT_PAISE)
      yield `instant payout limit: ${key} sent ${sentPaise}`;
  }
}
