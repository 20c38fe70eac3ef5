import {z} from 'zod';

import {
  type FullSlab,
  getDistributorRate,
  getUnsignedPartnerRate,
  isEnquiryService,
  normalizeTyped,
  type Rate,
  RATE_VALUE_SCHEMAS,
  rawTextSchema,
  rupeesOrZeroSchema,
  type Service,
  SERVICES,
  slabBoundSchema,
  slabBoundsOrderCheck,
  toRupeesText,
} from '@contract';

export const percentTextSchema = rawTextSchema
  .overwrite(text => normalizeTyped(text).replace(/%$/, '').trim())
  .min(1, {error: 'required', abort: true})
  .regex(/^(\d+\.?\d*|\.\d+)$/, {error: 'slab_percent_range', abort: true})
  .transform(Number);

const rateTextSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('flat'),
    value: rupeesOrZeroSchema.pipe(RATE_VALUE_SCHEMAS.flat),
  }),
  z.object({
    type: z.literal('percent'),
    value: percentTextSchema.pipe(RATE_VALUE_SCHEMAS.percent),
  }),
]);

/** The sign of the partner's rate is a choice, because a phone's decimal keypad has no minus key. */
export const PARTNER_DIRECTIONS = ['pays', 'charges'] as const;

/** Typed rupees and percentages to a slab. */
export const slabFormSchema = z
  .object({
    service: z.enum(SERVICES),
    operator: z.object({id: z.string(), name: z.string()}).nullable(),
    min_paise: rupeesOrZeroSchema.pipe(slabBoundSchema),
    max_paise: rupeesOrZeroSchema.pipe(slabBoundSchema),
    commission: rateTextSchema,
    share: rateTextSchema,
    partnerRate: rateTextSchema,
    partnerDirection: z.enum(PARTNER_DIRECTIONS),
  })
  .check(slabBoundsOrderCheck)
  .transform(
    ({
      operator,
      commission,
      share,
      partnerRate,
      partnerDirection,
      ...range
    }): FullSlab => ({
      ...range,
      ...(operator && {operator_id: operator.id, operator_name: operator.name}),
      ...commission,
      distributor_type: share.type,
      distributor_value: share.value,
      partner_type: partnerRate.type,
      partner_value:
        partnerDirection === 'pays' ? partnerRate.value : 0 - partnerRate.value,
    }),
  );
export type SlabFormValues = z.input<typeof slabFormSchema>;

function toRateText({type, value}: Rate) {
  return {type, value: type === 'flat' ? toRupeesText(value) : String(value)};
}

export function getSlabFormDefaults(
  service: Service,
  slab?: FullSlab,
): SlabFormValues {
  if (slab) {
    const {operator_id, operator_name = ''} = slab;
    return {
      service,
      operator: operator_id ? {id: operator_id, name: operator_name} : null,
      min_paise: toRupeesText(slab.min_paise),
      max_paise: toRupeesText(slab.max_paise),
      commission: toRateText(slab),
      share: toRateText(getDistributorRate(slab)),
      partnerRate: toRateText(getUnsignedPartnerRate(slab)),
      partnerDirection: slab.partner_value < 0 ? 'charges' : 'pays',
    };
  }
  const type = isEnquiryService(service) ? 'flat' : 'percent';
  const boundText = isEnquiryService(service) ? '0' : '';
  return {
    service,
    operator: null,
    min_paise: boundText,
    max_paise: boundText,
    commission: {type, value: ''},
    share: {type, value: '0'},
    partnerRate: {type, value: '0'},
    partnerDirection: 'pays',
  };
}
