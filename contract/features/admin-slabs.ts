import {z} from 'zod';

import {MAX_AMOUNT_PAISE} from '../input/rupees';
import type {CommissionSlab} from '../money/commission';
import {type Service, SERVICES, getWalletEffect} from '../services';

const MAX_FLAT_COMMISSION_PAISE = 100_000;

/** Inclusive bounds of an amount. */
export type SlabRange = Pick<CommissionSlab, 'min_paise' | 'max_paise'>;

/** Slabs of one service never overlap, so the lower bound identifies a slab. */
export function getSlabId({
  service,
  min_paise,
}: Pick<CommissionSlab, 'service' | 'min_paise'>): string {
  return `${service}_${min_paise}`;
}

/** An enquiry's amount is always 0, so it has at most one slab: flat, from 0 to 0. */
export function isEnquiryService(service: Service): boolean {
  return getWalletEffect(service) === 'none';
}

export function findOverlappingSlab(
  slabs: readonly CommissionSlab[],
  range: SlabRange,
): CommissionSlab | undefined {
  return slabs.find(
    slab =>
      slab.min_paise <= range.max_paise && range.min_paise <= slab.max_paise,
  );
}

export const slabBoundSchema = z
  .number({error: 'amount_format'})
  .max(MAX_AMOUNT_PAISE, {error: 'amount_too_large', abort: true})
  .int({error: 'amount_format', abort: true})
  .nonnegative({error: 'amount_format', abort: true});

const slabRangeSchema = z.object({
  service: z.enum(SERVICES),
  min_paise: slabBoundSchema,
  max_paise: slabBoundSchema,
});

export const slabSchema = z
  .discriminatedUnion('type', [
    slabRangeSchema.extend({
      type: z.literal('flat'),
      value: slabBoundSchema.max(MAX_FLAT_COMMISSION_PAISE, {
        error: 'slab_flat_range',
      }),
    }),
    slabRangeSchema.extend({
      type: z.literal('percent'),
      value: z
        .number({error: 'slab_percent_range'})
        .min(0, {error: 'slab_percent_range'})
        .max(100, {error: 'slab_percent_range'})
        .refine(percent => Number(percent.toFixed(2)) === percent, {
          error: 'amount_decimals',
        }),
    }),
  ])
  .refine(slab => slab.min_paise <= slab.max_paise, {
    path: ['max_paise'],
    error: 'slab_bounds_order',
  })
  .refine(
    slab =>
      !isEnquiryService(slab.service) ||
      (slab.type === 'flat' && slab.max_paise === 0),
    {path: ['value'], error: 'slab_enquiry_flat'},
  );
