const MIN_TRANSFER_CHARGE_PAISE = 1000;
const PAYMENT_SERVICES = ['aeps_cd', 'dmt', 'recharge', 'dth', 'bill', 'pan'];

/** The commission, share and partner's rate are paise for a `flat` slab and basis points for a `percent` one. A balance enquiry has no slab. */
const SERVICE_SLABS = [
  ['aeps_cw', 10_000, 200_000, 'percent', 35, 3, 48],
  ['aeps_cw', 200_001, 1_000_000, 'flat', 1100, 100, 1450],
  ['aeps_cd', 10_000, 1_000_000, 'percent', 17, 2, 23],
  ['aeps_ms', 0, 0, 'flat', 75, 10, 100],
  ['dmt', 10_000, 500_000, 'percent', 57, 5, -13],
  ['matm', 10_000, 1_000_000, 'percent', 29, 0, 42],
  // More than the smallest recharges cost, so that the cap applies.
  ['recharge', 1000, 20_000, 'flat', 15_000, 30, 0],
  ['recharge', 20_001, 100_000, 'percent', 215, 33, 260],
  ['dth', 1000, 100_000, 'percent', 250, 30, 320],
  ['bill', 100, 1_000_000, 'flat', 120, 20, -50],
  ['pan', 100, 100_000, 'flat', 1000, 200, 1500],
].map(([service, minPaise, maxPaise, type, rate, shareRate, partnerRate]) => ({
  service,
  minPaise,
  maxPaise,
  type,
  rate,
  shareRate,
  partnerRate,
}));

/** Every simulated recharge is for Jio, so Airtel's slab must never apply. */
const OPERATOR_SLABS = [
  ['jio', 50_001, 80_000],
  ['airtel', 1000, 100_000],
].map(([operatorId, minPaise, maxPaise]) => ({
  service: 'recharge',
  operatorId,
  minPaise,
  maxPaise,
  type: 'percent',
  rate: 95,
  shareRate: 11,
  partnerRate: 130,
}));

export const INITIAL_SLABS = [...SERVICE_SLABS, ...OPERATOR_SLABS];

/** Whether the wallet pays for `order`. */
export function isPayment({service}) {
  return PAYMENT_SERVICES.includes(service);
}

function coversOrder(slab, {service, amountPaise}) {
  return (
    slab.service === service &&
    slab.minPaise <= amountPaise &&
    amountPaise <= slab.maxPaise
  );
}

/** The versions of the slab that prices `order`: its operator's own, or else the service's. */
export function selectSlabs(slabs, order) {
  const covering = [...slabs].filter(slab => coversOrder(slab, order));
  const operatorSlabs = covering.filter(
    slab => slab.operatorId === order.operatorId,
  );
  return operatorSlabs.length > 0
    ? operatorSlabs
    : covering.filter(slab => !slab.operatorId);
}

export function computeCharge({service, amountPaise}) {
  return service === 'dmt'
    ? Math.max(MIN_TRANSFER_CHARGE_PAISE, amountPaise / 100)
    : 0;
}

/** BigInt division rounds toward zero. */
function applyRate({amountPaise}, type, rate) {
  return type === 'flat'
    ? rate
    : Number((BigInt(amountPaise) * BigInt(rate)) / 10_000n);
}

export function computeTerms(order, slab) {
  return {
    commissionPaise: computeCommission(order, slab),
    sharePaise: order.distributorId
      ? applyRate(order, slab.type, slab.shareRate)
      : 0,
    partnerRatePaise: applyRate(order, slab.type, slab.partnerRate),
  };
}

export function computeCommission(order, {type, rate}) {
  const commissionPaise = applyRate(order, type, rate);
  return isPayment(order)
    ? Math.min(commissionPaise, order.amountPaise + computeCharge(order))
    : commissionPaise;
}
