import {computeCharge} from '../model/prices';

function indexBy(documents, field) {
  return new Map(documents.map(document => [document[field], document]));
}

export function* checkStatuses({network, stored}) {
  for (const {
    id,
    service,
    reference,
    status,
    in_review,
  } of stored.transactions) {
    const partnerStatus = network.records.get(reference)?.status ?? 'no record';
    const expectedStatuses =
      partnerStatus === 'success' ? ['success'] : ['failed', 'reversed'];
    if (!expectedStatuses.includes(status))
      yield `status: ${service} ${id} is ${status}, the partner has ${partnerStatus}`;
    if (in_review) yield `still in review: ${service} ${id}`;
  }
}

/** The recheck repairs a false result, so this finds one that was set although the partner never changed its record. */
export function* checkTransitionCounts({network, stored}) {
  for (const {id, reference, transition_count} of stored.transactions) {
    if (transition_count > 1 && !network.records.get(reference)?.wasChanged)
      yield `false interim status: ${id} had ${transition_count} final statuses`;
  }
}

/** Compares each transaction with the request that created it. */
export function* checkOrders({model, stored}) {
  for (const transaction of stored.transactions) {
    const {id, amount_paise, charge_paise, commission_paise} = transaction;
    const order = model.orders.get(id);
    if (!order) {
      yield `transaction without a request: ${id}`;
      continue;
    }
    if (order.wasReportedUnsent) yield `ran after "not sent": ${id}`;
    if (
      amount_paise !== order.amountPaise ||
      charge_paise !== computeCharge(order) ||
      !order.commissions.has(commission_paise)
    )
      yield `price: ${id} has amount ${amount_paise}, charge ${charge_paise} and commission ${commission_paise}, expected ${order.amountPaise}, ${computeCharge(order)} and ${[...order.commissions].join(' or ')}`;
  }

  const transactionsById = indexBy(stored.transactions, 'id');
  for (const {id, wasAccepted} of model.orders.values()) {
    if (wasAccepted && !transactionsById.has(id))
      yield `accepted request without a transaction: ${id}`;
  }
}

export function* checkPartnerRecords({network, stored}) {
  const transactionsByReference = indexBy(
    [...stored.transactions, ...stored.payouts],
    'reference',
  );
  for (const [reference, record] of network.records) {
    const transaction = transactionsByReference.get(reference);
    if (
      transaction?.partner_id !== record.partnerId ||
      transaction.user_id !== record.agentId ||
      transaction.amount_paise !== record.amountPaise
    )
      yield `partner record without a matching transaction: ${reference}`;
    if (record.status === 'pending')
      yield `still pending at the partner: ${reference}`;
    if (record.wasSentAfterDeadline)
      yield `sent after the deadline: ${reference}`;
  }
  for (const [reference, submitCount] of network.submitCounts) {
    if (submitCount > 1) yield `submitted twice: ${reference}`;
  }
}

export function* checkPanApplications({paidOrders, stored}) {
  const paidOrdersById = indexBy(paidOrders, 'id');
  for (const {id, status} of stored.panApplications) {
    const expectedStatus = paidOrdersById.has(id) ? 'submitted' : 'rejected';
    if (status !== expectedStatus)
      yield `PAN application: ${id} is ${status}, expected ${expectedStatus}`;
  }
}
