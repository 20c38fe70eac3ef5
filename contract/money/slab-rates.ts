import {getWalletEffect, type Service} from '../services';
import {commissionFor, type CommissionSlab} from './commission';

export type Rate = Pick<CommissionSlab, 'type' | 'value'>;

/** The rates of a slab that a retailer cannot read. Each value is in the unit of its type. */
export interface PrivateRates {
  distributor_type: Rate['type'];
  distributor_value: number;
  partner_type: Rate['type'];
  /** Positive if the partner pays the company, negative if it charges the company. */
  partner_value: number;
}

export type FullSlab = CommissionSlab & PrivateRates;

/**
 * `slabRates/{service}` holds `PrivateRates`, for admins. `distributorRates/{service}`
 * repeats the distributor's `Rate`, because rules cannot hide a field.
 */
export interface ServiceRates<Rates> {
  service: Service;
  /** By slab id. */
  slabs: Record<string, Rates>;
}

/** What a slab gives each party for one successful transaction. */
export interface SlabAmounts {
  commission_paise: number;
  share_paise: number;
  /** Signed, like `partner_value`. */
  partner_rate_paise: number;
}

/** Slabs of one service and operator never overlap, so the lower bound identifies a slab. */
export function getSlabId({
  service,
  operator_id,
  min_paise,
}: Pick<CommissionSlab, 'service' | 'min_paise'> & {
  operator_id?: string | null;
}): string {
  return operator_id
    ? `${service}_${operator_id}_${min_paise}`
    : `${service}_${min_paise}`;
}

/** Joins `slab` with its entry in `rates`. A rate that neither has is 0. */
export function addPrivateRates(
  slab: CommissionSlab,
  rates?: ServiceRates<PrivateRates>,
): FullSlab {
  return {
    distributor_type: slab.type,
    distributor_value: 0,
    partner_type: slab.type,
    partner_value: 0,
    ...slab,
    ...rates?.slabs[getSlabId(slab)],
  };
}

export function splitSlab({
  distributor_type,
  distributor_value,
  partner_type,
  partner_value,
  ...publicSlab
}: FullSlab): {publicSlab: CommissionSlab; privateRates: PrivateRates} {
  return {
    publicSlab,
    privateRates: {
      distributor_type,
      distributor_value,
      partner_type,
      partner_value,
    },
  };
}

export function getDistributorRate(rates: PrivateRates): Rate {
  return {type: rates.distributor_type, value: rates.distributor_value};
}

/** The partner's rate without its sign. */
export function getUnsignedPartnerRate(rates: PrivateRates): Rate {
  return {type: rates.partner_type, value: Math.abs(rates.partner_value)};
}

/**
 * Each amount is rounded toward zero, and is 0 without a slab. A debit's commission is
 * capped at the debit, so that a mistyped slab cannot pay more than the agent did.
 */
export function computeSlabAmounts(
  slab: FullSlab | undefined,
  amountPaise: number,
  chargePaise: number,
): SlabAmounts {
  if (!slab)
    return {commission_paise: 0, share_paise: 0, partner_rate_paise: 0};
  const maxCommissionPaise =
    getWalletEffect(slab.service) === 'debit'
      ? amountPaise + chargePaise
      : Infinity;
  const partnerPaise = commissionFor(amountPaise, getUnsignedPartnerRate(slab));
  return {
    commission_paise: Math.min(
      commissionFor(amountPaise, slab),
      maxCommissionPaise,
    ),
    share_paise: commissionFor(amountPaise, getDistributorRate(slab)),
    partner_rate_paise:
      slab.partner_value < 0 ? 0 - partnerPaise : partnerPaise,
  };
}
