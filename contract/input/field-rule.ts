import {compilePartnerPattern} from './partner-pattern';
import {
  normalizeCode,
  normalizeLine,
  normalizeTyped,
  rawTextSchema,
} from './text';

export const MAX_FIELD_LENGTH = 100;

/** A partner's constraints on one customer identifier. `null` means not stated. */
export interface FieldRule {
  is_numeric: boolean | null;
  is_optional: boolean | null;
  min_length: number | null;
  max_length: number | null;
  /** A regular expression for the whole value, whether or not it is anchored. */
  pattern: string | null;
}

/** The lengths that `rule` allows. Zero, negative or contradictory limits count as not stated. */
export function getFieldLengthRange(rule: FieldRule): {
  min: number;
  max: number;
} {
  const min = Math.max(rule.min_length ?? 0, 1);
  const statedMax = Math.max(rule.max_length ?? 0, 0);
  const max = Math.min(statedMax || Infinity, MAX_FIELD_LENGTH);
  return min <= max ? {min, max} : {min: 1, max: MAX_FIELD_LENGTH};
}

function createValueSchema(rule: FieldRule) {
  const {min, max} = getFieldLengthRange(rule);
  const pattern =
    rule.pattern && compilePartnerPattern(rule.pattern, {min, max});
  return rawTextSchema
    .min(1, {error: 'required', abort: true})
    .refine(value => !rule.is_numeric || /^\d+$/.test(value), {
      error: 'field_digits',
      abort: true,
    })
    .min(min, {error: 'field_too_short', abort: true})
    .max(max, {error: 'too_long', abort: true})
    .refine(value => !pattern || pattern.matches(value), {
      error: 'field_pattern',
    });
}

/**
 * Typed text to the value that `rule` accepts; a blank optional field parses to `''`.
 * In a non-numeric field, case and separators change only if the text is invalid as typed.
 */
export function createFieldSchema(rule: FieldRule) {
  const valueSchema = createValueSchema(rule);
  return rawTextSchema.transform((text, context) => {
    const line = normalizeLine(normalizeTyped(text));
    if (line === '' && rule.is_optional) return '';

    const code = normalizeCode(line);
    const candidates = rule.is_numeric
      ? [code]
      : [...new Set([line, line.toUpperCase(), code])];
    const results = candidates.map(value => valueSchema.safeParse(value));
    const accepted = results.find(result => result.success);
    if (accepted) return accepted.data;
    context.addIssue({
      code: 'custom',
      message: results[0]?.error?.issues[0]?.message,
    });
    return line;
  });
}
