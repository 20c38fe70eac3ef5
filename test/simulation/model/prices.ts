const MIN_TRANSFER_CHARGE_PAISE = 1000;
const PAYMENT_SERVICES = ['dmt', 'recharge', 'dth', 'bill', 'pan'];

/** `rate` is paise for a `flat` slab and basis points for a `percent` one. A balance enquiry has no slab. */
export const INITIAL_SLABS = [
  ['aeps_cw', 10_000, 200_000, 'percent', 35],
  ['aeps_cw', 200_001, 1_000_000, 'flat', 1100],
  ['aeps_ms', 0, 0, 'flat', 75],
  ['dmt', 10_000, 500_000, 'percent', 57],
  ['matm', 10_000, 1_000_000, 'percent', 29],
  // More than the smallest recharges cost, so that the cap applies.
  ['recharge', 1000, 20_000, 'flat', 15_000],
  ['recharge', 20_001, 100_000, 'percent', 215],
  ['dth', 1000, 100_000, 'percent', 250],
  ['bill', 100, 1_000_000, 'flat', 120],
  ['pan', 100, 100_000, 'flat', 1000],
].map(([service, minPaise, maxPaise, type, rate]) => ({
  service,
  minPaise,
  maxPaise,
  type,
  rate,
}));

/** Whether the wallet pays for `order`. */
export function isPayment({service}) {
  return PAYMENT_SERVICES.includes(service);
}

export function coversOrder(slab, {service, amountPaise}) {
  return (
    slab.service === service &&
    slab.minPaise <= amountPaise &&
    amountPaise <= slab.maxPaise
  );
}

export function computeCharge({service, amountPaise}) {
  return service === 'dmt'
    ? Math.max(MIN_TRANSFER_CHARGE_PAISE, amountPaise / 100)
    : 0;
}

export function computeCommission(order, {type, rate}) {
  const commissionPaise =
    type === 'flat'
      ? rate
      : Number((BigInt(order.amountPaise) * BigInt(rate)) / 10_000n);
  return isPayment(order)
    ? Math.min(commissionPaise, order.amountPaise + computeCharge(order))
    : commissionPaise;
}
