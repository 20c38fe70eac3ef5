export const SERVICES = [
  'aeps_cw',
  'aeps_be',
  'aeps_ms',
  'dmt',
  'matm',
  'recharge',
  'dth',
  'bill',
  'pan',
] as const;
export type Service = (typeof SERVICES)[number];

/**
 * How each service moves the wallet. `debit`: the agent collects cash and the
 * wallet pays. `credit`: the agent pays out cash and the wallet receives.
 */
export const WALLET_EFFECT = {
  aeps_cw: 'credit',
  aeps_be: 'none',
  aeps_ms: 'none',
  dmt: 'debit',
  matm: 'credit',
  recharge: 'debit',
  dth: 'debit',
  bill: 'debit',
  pan: 'debit',
} as const satisfies Record<Service, 'debit' | 'credit' | 'none'>;

/** Amount plus charge: the cash that crosses the counter. */
export function getTotalPaise(price: {
  amount_paise: number;
  charge_paise: number;
}): number {
  return price.amount_paise + price.charge_paise;
}
