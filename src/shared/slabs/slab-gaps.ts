import type {CommissionSlab, Service, SlabRange} from '@contract';

/** The other services take whole rupees only. */
const SERVICES_WITH_PAISE: Service[] = ['bill', 'pan'];

/** The amounts between two consecutive slabs that a transaction can have; `null` if there are none. */
export function findSlabGap(
  lower: CommissionSlab,
  upper: CommissionSlab,
): SlabRange | null {
  const stepPaise = SERVICES_WITH_PAISE.includes(lower.service) ? 1 : 100;
  const min_paise = Math.ceil((lower.max_paise + 1) / stepPaise) * stepPaise;
  const max_paise = Math.floor((upper.min_paise - 1) / stepPaise) * stepPaise;
  return min_paise <= max_paise ? {min_paise, max_paise} : null;
}
