import type {Service} from '../services';

export interface CommissionSlab {
  service: Service;
  /** Set if the slab is for one recharge or DTH operator only. */
  operator_id?: string;
  operator_name?: string;
  /** Inclusive lower bound. */
  min_paise: number;
  /** Inclusive upper bound. */
  max_paise: number;
  type: 'flat' | 'percent';
  /** Paise for `flat`; a percentage with at most two decimals for `percent`. */
  value: number;
}

/** The slab whose bounds contain `amountPaise`, among the slabs of one service. The operator's own comes first. */
export function findSlab<Slab extends CommissionSlab>(
  slabs: readonly Slab[],
  amountPaise: number,
  operatorId?: string,
): Slab | undefined {
  const matches = slabs.filter(
    slab => slab.min_paise <= amountPaise && amountPaise <= slab.max_paise,
  );
  return (
    matches.find(slab => slab.operator_id === operatorId) ??
    matches.find(slab => slab.operator_id === undefined)
  );
}

/**
 * Commission in paise; 0 without a slab. The percentage is converted to integer
 * basis points first, because floating point gives 314 for ₹900 at 0.35%.
 */
export function commissionFor(
  amountPaise: number,
  slab: Pick<CommissionSlab, 'type' | 'value'> | undefined,
): number {
  if (!slab) return 0;
  if (slab.type === 'flat') return slab.value;
  const basisPoints = Math.round(slab.value * 100);
  return Math.floor((amountPaise * basisPoints) / 10_000);
}
