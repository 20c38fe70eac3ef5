import {z} from 'zod';

import {
  formatIst,
  HOUR_MS,
  IST_OFFSET_MS,
  type Language,
  rupeesOrZeroSchema,
  type SweepRule,
  sweepRuleSchema,
  toRupeesText,
} from '@contract';

const SUGGESTED_RULE: SweepRule = {hour: 20, keep_paise: 500_000};

export const sweepFormSchema = z.object({
  hour: z.string().transform(Number).pipe(sweepRuleSchema.shape.hour),
  keep_paise: rupeesOrZeroSchema.pipe(sweepRuleSchema.shape.keep_paise),
});

export function toSweepFormValues(
  rule: SweepRule | null,
): z.input<typeof sweepFormSchema> {
  const {hour, keep_paise} = rule ?? SUGGESTED_RULE;
  return {hour: String(hour), keep_paise: toRupeesText(keep_paise)};
}

export function formatSweepHour(hour: number, language: Language): string {
  return formatIst(hour * HOUR_MS - IST_OFFSET_MS, 'time', language);
}
