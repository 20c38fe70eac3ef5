import {
  computeSlabAmounts,
  type FullSlab,
  type SlabAmounts,
} from '../money/slab-rates';
import {SERVICE_DESCRIPTORS} from '../services';
import {computeTransferCharge} from './transfer';

/** The amount at which a transfer's charge changes from its minimum to 1%. */
const TRANSFER_CHARGE_BREAKPOINT_PAISE = computeTransferCharge(0) * 100;

/** One successful transaction of a retailer who has a distributor. */
export interface SlabExample extends SlabAmounts {
  amount_paise: number;
  charge_paise: number;
  /** What the company keeps; negative for a loss. */
  margin_paise: number;
}

export interface SlabLoss {
  amount_paise: number;
  loss_paise: number;
}

function computeExample(slab: FullSlab, amountPaise: number): SlabExample {
  const chargePaise =
    slab.service === 'dmt' ? computeTransferCharge(amountPaise) : 0;
  const amounts = computeSlabAmounts(slab, amountPaise, chargePaise);
  return {
    ...amounts,
    amount_paise: amountPaise,
    charge_paise: chargePaise,
    margin_paise:
      chargePaise +
      amounts.partner_rate_paise -
      amounts.commission_paise -
      amounts.share_paise,
  };
}

/** The lowest and highest amount within `slab` that its service accepts; empty if there is none. */
function listEndAmounts({service, min_paise, max_paise}: FullSlab): number[] {
  const {minPaise, maxPaise, stepPaise} = SERVICE_DESCRIPTORS[service]
    .limits ?? {minPaise: 0, maxPaise: Infinity, stepPaise: 1};
  const lowestPaise =
    Math.ceil(Math.max(min_paise, minPaise) / stepPaise) * stepPaise;
  const highestPaise =
    Math.floor(Math.min(max_paise, maxPaise) / stepPaise) * stepPaise;
  return lowestPaise <= highestPaise
    ? [...new Set([lowestPaise, highestPaise])]
    : [];
}

/** Examples at both ends of `slab`, and between them if the margin is lowest there. */
export function listSlabExamples(slab: FullSlab): SlabExample[] {
  const ends = listEndAmounts(slab).map(amountPaise =>
    computeExample(slab, amountPaise),
  );
  const [lowest, highest] = ends;
  if (slab.service !== 'dmt' || !lowest || !highest) return ends;

  const middle = computeExample(slab, TRANSFER_CHARGE_BREAKPOINT_PAISE);
  const isMinimum =
    lowest.amount_paise < middle.amount_paise &&
    middle.amount_paise < highest.amount_paise &&
    ends.every(end => middle.margin_paise < end.margin_paise);
  return isMinimum ? [lowest, middle, highest] : ends;
}

/** The company's largest loss among the examples of `slab`; `null` if none is a loss. */
export function findSlabLoss(slab: FullSlab): SlabLoss | null {
  const [worst] = listSlabExamples(slab).sort(
    (left, right) => left.margin_paise - right.margin_paise,
  );
  return worst && worst.margin_paise < 0
    ? {amount_paise: worst.amount_paise, loss_paise: -worst.margin_paise}
    : null;
}
