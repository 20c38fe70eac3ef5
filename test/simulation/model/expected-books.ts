import {computeCharge, isPayment} from './prices';

export function addAmount(amounts, key, amountPaise) {
  amounts.set(key, (amounts.get(key) ?? 0) + amountPaise);
}

/** The engine's value only selects among the model's own candidates. */
function selectCandidate(candidates, storedValue) {
  return candidates.has(storedValue) ? storedValue : [...candidates][0];
}

/** The orders that a partner's record shows as successful, priced by the model. */
export function listPaidOrders(model, partnerRecords, transactions) {
  return transactions.flatMap(
    ({id, reference, commission_paise, allowance}) => {
      const order = model.orders.get(id);
      const record = partnerRecords.get(reference);
      if (!order || record?.status !== 'success') return [];
      return {
        ...order,
        partnerId: record.partnerId,
        chargePaise: computeCharge(order),
        commissionPaise: selectCandidate(order.commissions, commission_paise),
        month: selectCandidate(order.months, allowance?.month),
      };
    },
  );
}

function listOrderMovements(order) {
  const agent = `agent:${order.userId}`;
  const partner = `partner:${order.partnerId}`;
  return [
    isPayment(order)
      ? [agent, partner, order.amountPaise]
      : [partner, agent, order.amountPaise],
    [agent, 'income:charges', order.chargePaise],
    ['expense:commission', agent, order.commissionPaise],
  ].map(([from, to, amountPaise]) => ({
    cause: order.service,
    from,
    to,
    amountPaise,
  }));
}

/** Every net movement of a settled world, in which nothing is in transit. */
export function listMovements(model, paidOrders) {
  return [
    ...model.movements.values(),
    ...paidOrders.flatMap(listOrderMovements),
  ];
}

/**
 * Credits less debits, by journal account. Credits repay a debt first, so an agent
 * has a balance or a debt, never both. A deleted agent's wallet holds nothing.
 */
export function computeAccountBalances(model, movements) {
  const netAmounts = new Map();
  for (const {from, to, amountPaise} of movements) {
    addAmount(netAmounts, from, -amountPaise);
    addAmount(netAmounts, to, amountPaise);
  }

  const balances = new Map();
  for (const [account, netPaise] of netAmounts) {
    const [kind, userId] = account.split(':');
    if (kind !== 'agent') {
      balances.set(account, netPaise);
      continue;
    }
    const isReceivable = netPaise < 0 || model.deletedUserIds.has(userId);
    balances.set(
      `${isReceivable ? 'receivable' : 'wallet'}:${userId}`,
      netPaise,
    );
  }
  return balances;
}

/** The allowance used, by `{remitter id}/{month}`. */
export function computeAllowances(paidOrders) {
  const allowances = new Map();
  for (const {service, remitterId, month, amountPaise} of paidOrders) {
    if (service === 'dmt')
      addAmount(allowances, `${remitterId}/${month}`, amountPaise);
  }
  return allowances;
}
