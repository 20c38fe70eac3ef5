import {z} from 'zod';

import {documentIdSchema} from '../input/identifiers';
import {MAX_AMOUNT_PAISE} from '../input/rupees';
import type {CommissionSlab} from '../money/commission';
import {type Service, SERVICES, getWalletEffect} from '../services';

const MAX_FLAT_COMMISSION_PAISE = 100_000;

/** Inclusive bounds of an amount. */
export type SlabRange = Pick<CommissionSlab, 'min_paise' | 'max_paise'>;

/** An enquiry's amount is always 0, so it has at most one slab: flat, from 0 to 0. */
export function isEnquiryService(service: Service): boolean {
  return getWalletEffect(service) === 'none';
}

/** An operator's slabs may overlap those of other operators, and those for all operators. */
export function findOverlappingSlab(
  slabs: readonly CommissionSlab[],
  candidate: CommissionSlab,
): CommissionSlab | undefined {
  return slabs.find(
    slab =>
      slab.operator_id === candidate.operator_id &&
      slab.min_paise <= candidate.max_paise &&
      candidate.min_paise <= slab.max_paise,
  );
}

export const slabBoundSchema = z
  .number({error: 'amount_format'})
  .max(MAX_AMOUNT_PAISE, {error: 'amount_too_large', abort: true})
  .int({error: 'amount_format', abort: true})
  .nonnegative({error: 'amount_format', abort: true});

/** A rate's value, by its type. */
export const RATE_VALUE_SCHEMAS = {
  flat: slabBoundSchema.max(MAX_FLAT_COMMISSION_PAISE, {
    error: 'slab_flat_range',
  }),
  percent: z
    .number({error: 'slab_percent_range'})
    .min(0, {error: 'slab_percent_range'})
    .max(100, {error: 'slab_percent_range'})
    .refine(percent => Number(percent.toFixed(2)) === percent, {
      error: 'amount_decimals',
    }),
};

export const slabBoundsOrderCheck = z.refine<SlabRange>(
  range => range.min_paise <= range.max_paise,
  {path: ['max_paise'], error: 'slab_bounds_order'},
);

const rateTypeSchema = z.enum(['flat', 'percent']);
const rateNumberSchema = z.number({error: 'amount_format'});

export const slabSchema = z
  .object({
    service: z.enum(SERVICES),
    operator_id: documentIdSchema.nullish(),
    min_paise: slabBoundSchema,
    max_paise: slabBoundSchema,
    type: rateTypeSchema,
    value: rateNumberSchema,
    /** Each of the two types defaults to `type`. An edit keeps a rate whose value it omits. */
    distributor_type: rateTypeSchema.nullish(),
    distributor_value: rateNumberSchema.nullish(),
    partner_type: rateTypeSchema.nullish(),
    partner_value: rateNumberSchema.nullish(),
  })
  .superRefine((slab, context) => {
    const rates = [
      ['value', slab.type, slab.value],
      ['distributor_value', slab.distributor_type, slab.distributor_value ?? 0],
      ['partner_value', slab.partner_type, Math.abs(slab.partner_value ?? 0)],
    ] as const;
    for (const [field, type, value] of rates) {
      const {error} = RATE_VALUE_SCHEMAS[type ?? slab.type].safeParse(value);
      for (const {message} of error?.issues ?? [])
        context.addIssue({code: 'custom', path: [field], message});
    }
  })
  .check(slabBoundsOrderCheck)
  .refine(
    slab =>
      !isEnquiryService(slab.service) ||
      (slab.max_paise === 0 &&
        ![slab.type, slab.distributor_type, slab.partner_type].includes(
          'percent',
        )),
    {path: ['value'], error: 'slab_enquiry_flat'},
  );
export type SlabInput = z.output<typeof slabSchema>;
