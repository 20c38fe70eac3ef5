const SHARES = 'expense:distributor_shares';

/** The engine's values only select among the model's candidates, so all three amounts must come from one version of the slab. */
function selectTerms(order, storedTerms) {
  const stored = storedTerms.find(({id}) => id === order.id);
  return (
    order.candidateTerms.find(
      ({commissionPaise, sharePaise, partnerRatePaise}) =>
        commissionPaise === order.commissionPaise &&
        sharePaise === (stored?.share_paise ?? 0) &&
        partnerRatePaise === (stored?.partner_rate_paise ?? 0),
    ) ??
    order.candidateTerms.find(
      ({commissionPaise}) => commissionPaise === order.commissionPaise,
    ) ?? {sharePaise: 0, partnerRatePaise: 0}
  );
}

/** Adds `sharePaise` and `partnerRatePaise` to each of `paidOrders`. */
export function addTerms(paidOrders, storedTerms) {
  return paidOrders.map(order => ({
    ...order,
    ...selectTerms(order, storedTerms),
  }));
}

function listTermsMovements({
  service,
  partnerId,
  partnerRatePaise,
  distributorId,
  sharePaise,
}) {
  return [
    {
      cause: service,
      from: `partner:${partnerId}`,
      to: 'income:partner_rates',
      amountPaise: partnerRatePaise,
    },
    {
      cause: service,
      from: SHARES,
      to: `earnings:${distributorId}`,
      amountPaise: sharePaise,
    },
  ].filter(({amountPaise}) => amountPaise !== 0);
}

/**
 * The shares, the partners' rates, and each distributor's net payment. After the last payment only a
 * negative balance can remain. Its size depends on when each reversal came, so it is read from `storedAccounts`.
 */
export function listEarningsMovements(model, paidOrders, storedAccounts) {
  const distributorIds = new Set(
    [...model.orders.values()].flatMap(
      ({distributorId}) => distributorId ?? [],
    ),
  );
  const payments = [...distributorIds].map(userId => {
    const earnedPaise = paidOrders
      .filter(({distributorId}) => distributorId === userId)
      .reduce((sum, {sharePaise}) => sum + sharePaise, 0);
    const from = `earnings:${userId}`;
    if (model.deletedUserIds.has(userId))
      return {cause: 'earnings', from, to: SHARES, amountPaise: earnedPaise};
    const account = storedAccounts.find(({user_id}) => user_id === userId);
    const remainingPaise = Math.min(0, account?.balance_paise ?? 0);
    return {
      cause: 'earnings',
      from,
      to: `agent:${userId}`,
      amountPaise: earnedPaise - remainingPaise,
    };
  });
  return [...paidOrders.flatMap(listTermsMovements), ...payments];
}
