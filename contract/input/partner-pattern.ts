import {RE2JS} from 're2js';

/** A quantifier or a group's opening, captured; or else a class, escape or literal that matches one character. */
const SYNTAX_OR_CHARACTER =
  /(\{\d+,?\d*\}|\(\?[a-z]*:?|\\[bBAz])|\[(?:\\.|[^\]])*\]|\\p\{\w+\}|\\.|[^()|*+?^$]/g;

/** RE2 would read it as literal text, which no value has. */
const MALFORMED_QUANTIFIER = /(?<!\\p?)\{(?!\d+,?\d*\})/;

/** Whether `source` matches any text of `minLength` to `maxLength` characters. */
function matchesAnyLength(
  source: string,
  minLength: number,
  maxLength: number,
): boolean {
  const wildcards = RE2JS.compile(
    source.replace(
      SYNTAX_OR_CHARACTER,
      (_match, syntax?: string) => syntax ?? '.',
    ),
  );
  for (let length = minLength; length <= maxLength; length++) {
    if (wildcards.matches('x'.repeat(length))) return true;
  }
  return false;
}

/**
 * Compiles a partner's pattern for whole values, to run in linear time. It returns `null`, which
 * leaves the check to the partner, if the pattern is malformed, uses lookahead or fits no allowed length.
 */
export function compilePartnerPattern(
  pattern: string,
  {min, max}: {min: number; max: number},
): RE2JS | null {
  const source = pattern.trim().replace(/^\/(.*)\/$/, '$1');
  if (MALFORMED_QUANTIFIER.test(source)) return null;
  try {
    return matchesAnyLength(source, min, max) ? RE2JS.compile(source) : null;
  } catch {
    return null;
  }
}
