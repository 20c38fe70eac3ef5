import {z} from 'zod';

import {
  type CommissionSlab,
  isEnquiryService,
  normalizeTyped,
  rawTextSchema,
  rupeesOrZeroSchema,
  type Service,
  SERVICES,
  slabSchema,
  toRupeesText,
} from '@contract';

const percentTextSchema = rawTextSchema
  .overwrite(text => normalizeTyped(text).replace(/%$/, '').trim())
  .min(1, {error: 'required', abort: true})
  .regex(/^(\d+\.?\d*|\.\d+)$/, {error: 'slab_percent_range', abort: true})
  .transform(Number);

const rangeTextSchema = z.object({
  service: z.enum(SERVICES),
  min_paise: rupeesOrZeroSchema,
  max_paise: rupeesOrZeroSchema,
});

/** Typed rupees and percentages to a slab. */
export const slabFormSchema = z
  .discriminatedUnion('type', [
    rangeTextSchema.extend({
      type: z.literal('flat'),
      value: rupeesOrZeroSchema,
    }),
    rangeTextSchema.extend({
      type: z.literal('percent'),
      value: percentTextSchema,
    }),
  ])
  .pipe(slabSchema);
export type SlabFormValues = z.input<typeof slabFormSchema>;

export function getSlabFormDefaults(
  service: Service,
  slab?: CommissionSlab,
): SlabFormValues {
  if (slab) {
    return {
      service,
      type: slab.type,
      min_paise: toRupeesText(slab.min_paise),
      max_paise: toRupeesText(slab.max_paise),
      value:
        slab.type === 'flat' ? toRupeesText(slab.value) : String(slab.value),
    };
  }
  return isEnquiryService(service)
    ? {service, type: 'flat', min_paise: '0', max_paise: '0', value: ''}
    : {service, type: 'percent', min_paise: '', max_paise: '', value: ''};
}
